import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactElement } from "react";

/** Longer than the slowest double tap (500 ms), and shorter than reading a question. */
const GUARD_MS = 600;

const Guarded = createContext(false);

/** For what appears under the finger: its controls are disabled at first, so that a second tap does nothing. */
export function TapGuard({ children }: PropsWithChildren): ReactElement {
  const [guarded, setGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setGuarded(false), GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Guarded value={guarded}>{children}</Guarded>;
}

export function useTapGuarded(): boolean {
  return use(Guarded);
}
