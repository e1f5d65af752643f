import { useEffectEvent, useLayoutEffect, type RefObject } from "react";
import type { View } from "react-native";

import type { ScrollAnchor } from "./scroll-anchor";

export interface ListPlace {
  /** Without it, the first row. */
  id?: string;
  /** How much of what is before the row shows. */
  above: number;
  /** A part of the row that must be on the screen, even if the row's top then is not. */
  part?: RefObject<View | null>;
}

export function showPlace(anchor: ScrollAnchor, row: View, { above, part }: ListPlace): void {
  const depth = part?.current ? anchor.topOf(part.current) - anchor.topOf(row) : 0;
  if (part?.current && above + depth > anchor.height() * 0.8) anchor.show(part.current, anchor.height() / 2);
  else anchor.show(row, above);
}

/** Calls `move` once the views of a new place are mounted, and `reveal` once that has taken effect. */
export function usePlacing<Place>(
  anchor: ScrollAnchor,
  place: Place | null,
  move: (place: Place) => void,
  reveal: (place: Place) => void,
): void {
  const moveNow = useEffectEvent(move);
  useLayoutEffect(() => {
    if (!place) return;
    let cancelReveal: (() => void) | undefined;
    const cancelMove = anchor.afterMount(() => {
      moveNow(place);
      cancelReveal = anchor.afterMount(() => reveal(place));
    });
    return () => [cancelMove, cancelReveal].forEach((cancel) => cancel?.());
  }, [anchor, place, reveal]);
}
