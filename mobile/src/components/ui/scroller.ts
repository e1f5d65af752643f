import { createContext } from "react";
import type { View } from "react-native";

/** What content may ask of the list that it scrolls in. */
export interface Scroller {
  /** Puts a mounted view at the top of the screen, `above` points down, without animation. */
  show: (view: View, above?: number) => void;
  /** How far a mounted view's top is below the top of the screen. Negative once it has scrolled past. */
  distanceTo: (view: View) => number;
  height: () => number;
  /** Paints nothing until `move` has taken effect. Call it from a layout effect. */
  moveUnseen?: (move: () => void) => void;
  /** Gives the function that stops listening. */
  onScroll?: (listener: () => void) => () => void;
}

/** Null outside such a list, as in the editor's preview. */
export const ScrollerContext = createContext<Scroller | null>(null);
