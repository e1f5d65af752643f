import { useEffect, useMemo, useSyncExternalStore } from "react";

import { KeptText } from "./kept-text";

export interface KeptTextControls {
  /** False until the stored text has been read. */
  ready: boolean;
  text: string;
  setText(text: string): void;
  saveFailed: boolean;
  /** Stores and returns the idempotency key, which stays the same until `clear` or `renewKey`. */
  beginSending(): Promise<string>;
  renewKey(): Promise<string>;
  clear(): Promise<void>;
}

/** A text box whose content outlives the screen and the app. `slot` names the box, as in `comment:<article id>`. */
export function useKeptText(ownerId: string, slot: string): KeptTextControls {
  const kept = useMemo(() => KeptText.of(ownerId, slot), [ownerId, slot]);

  useEffect(() => {
    const release = kept.hold();
    void kept.load();
    return () => void release();
  }, [kept]);

  const ready = useSyncExternalStore(kept.subscribe, () => kept.ready);
  const text = useSyncExternalStore(kept.subscribe, () => kept.text);
  const saveFailed = useSyncExternalStore(kept.subscribe, () => kept.status.phase === "failed");
  const { setText, beginSending, renewKey, clear } = kept;
  return { ready, text, setText, saveFailed, beginSending, renewKey, clear };
}
