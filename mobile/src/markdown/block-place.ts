import type { Block } from "@tenvotes/contract/markdown";

import type { ReadingPlace } from "@/storage/reading-log";

/** A block is known by its own mark, or else by that of the one before it, or else of the one after. */
const MARKED = [0, -1, 1];
const MARK_LENGTH = 20;

function markOf(block: Block | undefined): string {
  if (!block) return "";
  const text = "source" in block ? block.source : block.tokens.map(({ content }) => content).join("");
  return `${text.length}:${text.slice(0, MARK_LENGTH)}`;
}

export function placeIn(blocks: Block[], block: number, depth: number): ReadingPlace {
  return { block, depth, marks: MARKED.map((step) => markOf(blocks[block + step])) };
}

/** Where a place is in a text that may have been edited since. Null if the text no longer reaches it. */
export function findPlace(blocks: Block[], place: ReadingPlace): ReadingPlace | null {
  const marks = blocks.map(markOf);
  const distance = (block: number): number => Math.abs(block - place.block);
  for (const [rank, step] of MARKED.entries()) {
    const [block] = marks
      .flatMap((mark, index) => (mark === place.marks[rank] && blocks[index - step] ? index - step : []))
      .sort((one, other) => distance(one) - distance(other));
    if (block !== undefined) return placeIn(blocks, block, step === 0 ? place.depth : 0);
  }
  return place.block < blocks.length ? placeIn(blocks, place.block, 0) : null;
}
