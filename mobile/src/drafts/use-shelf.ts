import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";

import { draftKey } from "@/storage/device-store-keys";

import { saveOpenDrafts } from ".";
import { readShelf, type Shelf } from "./draft-shelf";
import { watchOtherWindows } from "./other-windows";

export interface ShelfState {
  shelf?: Shelf;
  failed?: boolean;
  refresh: () => void;
}

/** An account's drafts, read anew whenever the screen comes to the front or another tab changes one. */
export function useShelf(ownerId: string): ShelfState {
  const [state, setState] = useState<Omit<ShelfState, "refresh">>({});
  const latestRead = useRef(0);

  const refresh = useCallback(async () => {
    const read = ++latestRead.current;
    await saveOpenDrafts();
    const shelf = await readShelf(ownerId).catch(() => undefined);
    if (read === latestRead.current) setState({ shelf, failed: !shelf });
  }, [ownerId]);

  useFocusEffect(
    useCallback(() => {
      void refresh();
      return watchOtherWindows((key) => {
        if (key === null || key.startsWith(draftKey(ownerId))) void refresh();
      });
    }, [ownerId, refresh]),
  );

  return { ...state, refresh };
}
