import { useSyncExternalStore } from "react";

import type { OpenDraft } from "./open-draft";

/** Follows one part of an open draft, so that a key press draws only what it changed. */
export function useDraftValue<Value>(open: OpenDraft, select: (open: OpenDraft) => Value): Value {
  return useSyncExternalStore(open.subscribe, () => select(open));
}
