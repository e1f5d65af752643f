import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";

import { draftKey } from "@/storage/device-store-keys";

import { saveOpenDrafts } from ".";
import { readDeletedDrafts, type DeletedDraft } from "./deleted-drafts";
import { watchOtherWindows } from "./other-windows";
import { readSavedDrafts, type SavedDrafts } from "./saved-drafts";

export interface SavedDraftsState {
  saved?: SavedDrafts & { deleted: DeletedDraft[] };
  failed?: boolean;
  refresh: () => Promise<void>;
}

/** An account's drafts, read anew whenever the screen comes to the front or another tab changes one. */
export function useSavedDrafts(ownerId: string): SavedDraftsState {
  const [state, setState] = useState<Omit<SavedDraftsState, "refresh">>({});
  const latestRead = useRef(0);

  const refresh = useCallback(async () => {
    const read = ++latestRead.current;
    await saveOpenDrafts();
    const saved = await Promise.all([readSavedDrafts(ownerId), readDeletedDrafts(ownerId)]).then(
      ([live, deleted]) => ({ ...live, deleted }),
      () => undefined,
    );
    if (read === latestRead.current) setState({ saved, failed: !saved });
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
