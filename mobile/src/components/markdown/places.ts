import type { View } from "react-native";

import type { Scroller } from "@/components/ui/scroller";

import { moveFocusTo } from "./move-focus";

const ABOVE_BLOCK = 12;
/** Leaves the start of the sentence in view. */
const ABOVE_LINE = 112;

/** An id, and how far down its view it stands, from 0 to 1, if it is a word in a text. */
export type Place = [id: string, depth?: number];

/** The views of a body's headings, footnotes and references to them. */
export interface Places {
  /** The `ref` for the view that holds these. */
  refFor: (places: Place[]) => ((view: unknown) => void) | undefined;
  show: (id: string, scroller: Scroller | null) => void;
}

export function createPlaces(): Places {
  const mounted = new Map<string, { view: View; depth?: number }>();
  return {
    refFor(places) {
      if (places.length === 0) return undefined;
      return (view) =>
        places.forEach(([id, depth]) => (view ? mounted.set(id, { view: view as View, depth }) : mounted.delete(id)));
    },
    show(id, scroller) {
      const { view, depth } = mounted.get(id) ?? {};
      if (!view) return;
      const above = depth === undefined ? ABOVE_BLOCK : ABOVE_LINE - depth * view.getBoundingClientRect().height;
      scroller?.show(view, above);
      moveFocusTo(view);
    },
  };
}
