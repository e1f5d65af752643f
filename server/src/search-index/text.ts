import { findUrls } from "@tenvotes/contract";

import { giveWay } from "../give-way";
import { termsOfWord } from "./terms";
import { wordsIn } from "./words";

/** A few milliseconds of cutting and stemming, after which other calls get their turn. */
const CHARACTERS_A_TURN = 5000;

/** What a reader sees of a body, ready for the index. */
export interface SearchText {
  text: string;
  /** Like ` tea:0 cold:11`: each term, and where it first occurs. A snippet then needs no parsing and no stemming. */
  offsets: string;
}

/** Keeps every other character in its place. */
function withoutAddresses(text: string): string {
  if (!/:\/\/|www\.|mailto:/i.test(text)) return text;
  let kept = "";
  for (const { start, end, href } of findUrls(text)) {
    // Without a scheme it may be words, as Node.js/Deno is.
    if (href || text.slice(start, end).includes("://"))
      kept += text.slice(kept.length, start).padEnd(end - kept.length);
  }
  return kept + text.slice(kept.length);
}

export async function analyseText(text: string): Promise<SearchText & { wordCount: number }> {
  const seen = new Set<string>();
  const firstOffsets = new Map<string, number>();
  let wordCount = 0;
  let turnStart = 0;
  for (const { word, start } of wordsIn(withoutAddresses(text))) {
    if (start - turnStart > CHARACTERS_A_TURN) {
      turnStart = start;
      await giveWay();
    }
    wordCount++;
    if (seen.has(word)) continue;
    seen.add(word);
    for (const term of termsOfWord(word)) if (!firstOffsets.has(term)) firstOffsets.set(term, start);
  }
  return { text, offsets: Array.from(firstOffsets, ([term, start]) => ` ${term}:${start}`).join(""), wordCount };
}

export function termsOfText({ offsets }: SearchText): string[] {
  return offsets.match(/(?<= )[^:]+/g) ?? [];
}

/** Where a term first occurs, or -1. */
export function offsetOf({ offsets }: SearchText, term: string): number {
  const found = offsets.indexOf(` ${term}:`);
  return found < 0 ? -1 : parseInt(offsets.slice(found + term.length + 2));
}
