import { useLayoutEffect, useRef, useState } from "react";
import type { ScrollView } from "react-native";

import { DomAnchor } from "./dom-anchor";
import type { AnchoredScroll } from "./scroll-anchor";

export function useScrollAnchor(firstAnchor: number, onScroll: () => void): AnchoredScroll {
  const scroll = useRef<ScrollView>(null);
  const [anchor] = useState(() => new DomAnchor());
  useLayoutEffect(() => anchor.attach(scroll.current?.getScrollableNode()), [anchor]);
  useLayoutEffect(() => anchor.settle(firstAnchor));
  return {
    anchor,
    scrollProps: {
      ref: scroll,
      onScroll() {
        anchor.settle();
        onScroll();
      },
    },
  };
}
