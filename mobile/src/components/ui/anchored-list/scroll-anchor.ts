import type { Ref } from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";

/** A scroll view that keeps its first child in view still when anything above that changes height. */
export interface ScrollAnchor {
  offset: () => number;
  height: () => number;
  /** From the top of what scrolls. */
  topOf: (view: View) => number;
  show: (view: View, above?: number) => void;
  /** Runs `work` once the screen has caught up with React. Gives the function that calls it off. */
  afterMount: (work: () => void) => () => void;
}

export interface AnchoredScroll {
  /** The same between renders. */
  anchor: ScrollAnchor;
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
}
