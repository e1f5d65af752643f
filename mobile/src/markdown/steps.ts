import { splitIntoBlocks, type Block } from "@tenvotes/contract/markdown";

/** Enough characters for a first screen. */
export const OPENING_LENGTH = 2000;

const REFERENCE_OR_FOOTNOTE = /\](?!\()/;

/** Whether a body is long, and its opening reads the same without the definitions further down. */
export function hasSeparateOpening(body: string): boolean {
  if (body.length <= OPENING_LENGTH) return false;
  return !(REFERENCE_OR_FOOTNOTE.test(body.slice(0, OPENING_LENGTH)) && body.includes("]:"));
}

/** The first blocks, without the cost of parsing the rest. The last one may have been cut, and is left out. */
export function openingBlocks(body: string): Block[] {
  return splitIntoBlocks(body.slice(0, OPENING_LENGTH)).slice(0, -1);
}

/** How many blocks are shown once about `weight` more is drawn after the first `shown`. At least one more. */
export function showMoreBlocks(blocks: Block[], shown: number, weight: number): number {
  let added = 0;
  let count = shown;
  while (count < blocks.length && added < weight) added += blocks[count++]?.weight ?? 0;
  return count;
}
