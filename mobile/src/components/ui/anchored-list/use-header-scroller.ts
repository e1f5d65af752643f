import { useMemo, useState } from "react";

import type { Observable } from "@/utils/observable";

import type { Scroller } from "../scroller";
import { usePlacing } from "./list-place";
import type { ScrollAnchor } from "./scroll-anchor";

/** What a list offers its header, and whether it must hide for a move that the header has asked for. */
export function useHeaderScroller(anchor: ScrollAnchor, offsets: Observable<number>): [Scroller, moving: boolean] {
  const [asked, setAsked] = useState<{ move: () => void } | null>(null);
  const [made, setMade] = useState(asked);
  const pending = asked === made ? null : asked;
  usePlacing(anchor, pending, ({ move }) => move(), setMade);

  const scroller = useMemo(
    (): Scroller => ({
      show: anchor.show,
      distanceTo: (view) => anchor.topOf(view) - anchor.offset(),
      height: anchor.height,
      moveUnseen: (move) => setAsked({ move }),
      onScroll: offsets.subscribe,
    }),
    [anchor, offsets],
  );
  return [scroller, pending !== null];
}
