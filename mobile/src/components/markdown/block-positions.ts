import type { Block } from "@tenvotes/contract/markdown";
import type { View } from "react-native";

import { rowAt } from "@/components/ui/anchored-list/row-range";
import type { Scroller } from "@/components/ui/scroller";
import { placeIn } from "@/markdown/block-place";
import type { ReadingPlace } from "@/storage/reading-log";

/** The views of the blocks that are drawn, by their indexes. */
export type BlockViews = Map<number, View>;

/** Where the reader is: not yet far in, halfway, with the text's end on the screen, or wholly below the text. */
export type Position = "start" | ReadingPlace | "end" | "below";

function heightOf(view: View): number {
  return view.getBoundingClientRect().height;
}

/** Measures only a few blocks. `isWhole` says that `blocks` is the whole text. */
export function positionIn(blocks: Block[], isWhole: boolean, views: BlockViews, scroller: Scroller): Position {
  const lastOfText = views.get(blocks.findLastIndex(({ footnote }) => footnote === undefined));
  const toEnd = isWhole && lastOfText ? scroller.distanceTo(lastOfText) + heightOf(lastOfText) : Infinity;
  if (toEnd <= scroller.height()) return toEnd > 0 ? "end" : "below";

  function topOf(index: number): number {
    const view = views.get(index);
    return view ? scroller.distanceTo(view) : 0;
  }

  const block = rowAt(views.size, topOf, 0);
  const view = views.get(block);
  if (!view || topOf(0) > -scroller.height() / 2) return "start";
  const depth = -topOf(block) / heightOf(view);
  // In the gap under a block, the next one is being read.
  return depth < 1 ? placeIn(blocks, block, depth) : placeIn(blocks, Math.min(block + 1, views.size - 1), 0);
}

export function showBlock({ block, depth }: ReadingPlace, views: BlockViews, scroller: Scroller): void {
  const view = views.get(block);
  if (view) scroller.show(view, -depth * heightOf(view));
}
