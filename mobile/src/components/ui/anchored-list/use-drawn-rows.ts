import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { rowsAround } from "./row-range";

/** A phone may report an offset from before its last correction. The rows that are truly in view stay drawn. */
const PIVOTS_KEPT = 2;

interface DrawnRows {
  isDrawn: (index: number) => boolean;
  lastDrawn: number;
  /** Names the row at the top of the screen. */
  moveTo: (id: string) => void;
}

/** Which rows are near the screen. It goes by ids, so rows that are added above draw in the render that adds them. */
export function useDrawnRows(
  ids: string[],
  heights: number[],
  placing: { id?: string } | null,
  painted: boolean,
): DrawnRows {
  const screen = useWindowDimensions().height;
  const [pivots, setPivots] = useState<string[]>([]);
  const reach = painted ? { above: screen, below: screen * 1.5 } : { above: 1, below: screen };

  const found = (placing ? [placing.id ?? ""] : pivots).map((id) => ids.indexOf(id)).filter((index) => index >= 0);
  const ranges = (found.length > 0 ? found : [0]).map((pivot) => rowsAround(heights, pivot, reach, screen));
  return {
    isDrawn: (index) => ranges.some(({ first, last }) => index >= first && index <= last),
    lastDrawn: ranges[0]?.last ?? 0,
    moveTo: (id) => setPivots((before) => (before[0] === id ? before : [id, ...before].slice(0, PIVOTS_KEPT))),
  };
}
