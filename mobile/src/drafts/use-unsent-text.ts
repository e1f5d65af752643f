import { useEffect, useMemo, useSyncExternalStore } from "react";

import { UnsentText } from "./unsent-text";

export interface UnsentTextControls {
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
export function useUnsentText(ownerId: string, slot: string): UnsentTextControls {
  const unsent = useMemo(() => UnsentText.of(ownerId, slot), [ownerId, slot]);

  useEffect(() => {
    const release = unsent.hold();
    void unsent.load();
    return () => void release();
  }, [unsent]);

  const ready = useSyncExternalStore(unsent.subscribe, () => unsent.ready);
  const text = useSyncExternalStore(unsent.subscribe, () => unsent.text);
  const saveFailed = useSyncExternalStore(unsent.subscribe, () => unsent.status.phase === "failed");
  const { setText, beginSending, renewKey, clear } = unsent;
  return { ready, text, setText, saveFailed, beginSending, renewKey, clear };
}
