import { useCallback, useSyncExternalStore } from "react";

const TICK_MS = 250;

/** Whole seconds until a moment on the device's clock; 0 once it has passed. */
export function useCountdown(until = 0): number {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(() => {
        if (Date.now() >= until) clearInterval(timer);
        onTick();
      }, TICK_MS);
      return () => clearInterval(timer);
    },
    [until],
  );
  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil((until - Date.now()) / 1000)));
}
