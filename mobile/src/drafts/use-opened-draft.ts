import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";

import { OpenDraft } from "./open-draft";
import { watchOtherWindows } from "./other-windows";
import { reopenDraft, reopenEditOf } from "./saved-drafts";

/** The editor's address: a draft, the article to edit, or neither for a new text. */
export type EditorParams = { draft?: string; article?: string };

export interface OpenedDraft {
  open?: OpenDraft;
  /** Changes with `open`, to key the screen by. */
  opening: number;
  /** Set when the store could not be read. */
  error?: unknown;
  /** Reads the draft from the store again. */
  reload: () => void;
}

async function openFor(ownerId: string, { draft, article }: EditorParams): Promise<OpenDraft> {
  const reopened = draft ? await reopenDraft(ownerId, draft) : undefined;
  if (reopened || !article) return reopened ?? new OpenDraft(ownerId);
  return (await reopenEditOf(ownerId, article)) ?? OpenDraft.editing(ownerId, article);
}

/** Opens what the address names, and puts a draft's id in the address as soon as it has text, for a reload to find. */
export function useOpenedDraft(ownerId: string, { draft, article }: EditorParams): OpenedDraft {
  const navigation = useNavigation<{ setParams: (params: EditorParams) => void }>();
  const [state, setState] = useState<Omit<OpenedDraft, "reload">>({ opening: 0 });
  const shown = useRef<{ open: OpenDraft; names: Set<string | undefined> }>(undefined);
  const latestLoad = useRef(0);
  const { open } = state;

  const load = useCallback(
    async (params: EditorParams, afresh = false) => {
      const opening = ++latestLoad.current;
      try {
        if (afresh) await shown.current?.open.end();
        const loaded = await openFor(ownerId, params);
        if (opening !== latestLoad.current) return;
        shown.current = { open: loaded, names: new Set([params.draft]) };
        setState({ open: loaded, opening });
      } catch (error) {
        setState({ error, opening });
      }
    },
    [ownerId],
  );

  // On focus, because the draft may have been deleted in the list that lay on top.
  useFocusEffect(
    useCallback(() => {
      if (!shown.current?.names.has(draft) || shown.current.open.finished) void load({ draft, article });
    }, [load, draft, article]),
  );

  useEffect(() => {
    if (!open) return;
    function nameInAddress(): void {
      if (!open || shown.current?.open !== open) return;
      const { id } = open.draft;
      if (open.status.phase === "empty" || open.finished || shown.current.names.has(id)) return;
      shown.current.names = new Set([id]);
      navigation.setParams({ draft: id });
    }
    nameInAddress();
    const unsubscribe = open.subscribe(nameInAddress);
    const unwatch = watchOtherWindows((key) => {
      if (key === null || key === open.storageKey) void open.checkOtherWindows();
    });
    return () => {
      unsubscribe();
      unwatch();
    };
  }, [open, navigation]);

  return { ...state, reload: () => void load({ draft, article }, true) };
}
