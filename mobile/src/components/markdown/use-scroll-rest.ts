import { useEffectEvent, useLayoutEffect } from "react";

import type { Scroller } from "@/components/ui/scroller";
import { watchAppExits } from "@/drafts/app-exits";

const REST_MS = 200;

/** Calls `onRest` once scrolling has stopped, or when the screen or the app is left before that. Never while it goes on. */
export function useScrollRest(scroller: Scroller | null, onRest: () => void): void {
  const report = useEffectEvent(onRest);
  // A layout effect ends while the views can still be measured.
  useLayoutEffect(() => {
    let pause: ReturnType<typeof setTimeout> | undefined;

    function rest(): void {
      if (pause === undefined) return;
      clearTimeout(pause);
      pause = undefined;
      report();
    }

    const stopFollowing = scroller?.onScroll?.(() => {
      clearTimeout(pause);
      pause = setTimeout(rest, REST_MS);
    });
    const stopWatching = watchAppExits({ onExit: rest, wouldLoseText: () => false });
    return () => [rest, stopFollowing, stopWatching].forEach((end) => end?.());
  }, [scroller]);
}
