import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactElement } from "react";

/** Longer than the slowest double tap (500 ms), and shorter than reading a question. */
const GUARD_MS = 600;

const Guarded = createContext(false);

interface TapGuardProps {
  /** For a list that shifts under the finger: the number of shifts so far. Each guards anew, and 0 not at all. */
  shifts?: number;
}

/** For what appears under the finger: its controls are disabled at first, so that a second tap does nothing. */
export function TapGuard({ shifts = 1, children }: PropsWithChildren<TapGuardProps>): ReactElement {
  const [waitedOut, setWaitedOut] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setWaitedOut(shifts), GUARD_MS);
    return () => clearTimeout(timer);
  }, [shifts]);
  return <Guarded value={waitedOut !== shifts}>{children}</Guarded>;
}

export function useTapGuarded(): boolean {
  return use(Guarded);
}
