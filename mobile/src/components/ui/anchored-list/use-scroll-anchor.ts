// A phone's scroll view anchors by itself: it corrects its offset in the transaction that moves a direct child.
import { useCallback, useMemo, useRef, type RefObject } from "react";
import { Dimensions, type ScrollView, type View } from "react-native";

import type { AnchoredScroll, ScrollAnchor } from "./scroll-anchor";

/** Android runs a scroll command before the views of the same frame are mounted, so the two need frames of their own. */
function afterMount(work: () => void): () => void {
  let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(work)));
  return () => cancelAnimationFrame(frame);
}

/** Children before `firstAnchor` are never held still. */
export function useScrollAnchor(firstAnchor: number, onScroll: () => void): AnchoredScroll {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  // Never cleared: React detaches it before the children, which still measure themselves as they leave.
  const keepContent = useCallback((view: View | null) => void (content.current = view ?? content.current), []);
  const viewport = useRef({ offset: 0, height: Dimensions.get("window").height });

  const anchor = useMemo((): ScrollAnchor => {
    function topOf(view: View): number {
      let top = 0;
      // The callback is called at once, from the layout that React last committed.
      if (content.current) view.measureLayout(content.current, (_left, measured) => (top = measured));
      return top;
    }
    return {
      offset: () => viewport.current.offset,
      height: () => viewport.current.height,
      topOf,
      show: (view, above = 0) => scroll.current?.scrollTo({ y: Math.max(0, topOf(view) - above), animated: false }),
      afterMount,
    };
  }, []);

  return {
    anchor,
    scrollProps: {
      ref: scroll,
      innerViewRef: keepContent as unknown as RefObject<View>,
      maintainVisibleContentPosition: { minIndexForVisible: firstAnchor },
      onLayout({ nativeEvent }) {
        viewport.current.height = nativeEvent.layout.height;
      },
      onScroll({ nativeEvent }) {
        viewport.current.offset = nativeEvent.contentOffset.y;
        onScroll();
      },
    },
  };
}
