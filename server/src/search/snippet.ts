import type { SearchResult } from "@tenvotes/contract";

import { excerptOf } from "../articles/excerpt";
import { termsOfWord } from "../search-index/terms";
import { offsetOf, type SearchText } from "../search-index/text";
import { wordsIn } from "../search-index/words";

/** Few enough for the match to show in two lines of a narrow phone. */
const BEFORE = 30;

/** From the start of the match's paragraph if that is near, and otherwise from a word or two before it. */
function textFrom(text: string, offset: number): string {
  const lineStart = text.lastIndexOf("\n", offset) + 1;
  if (offset - lineStart <= BEFORE) return text.slice(lineStart);
  return `…${text.slice(offset - BEFORE, offset).replace(/^\S*\s+|^[\uDC00-\uDFFF]/, "")}${text.slice(offset)}`;
}

/** The opening stands in where only the title or tags match. */
export function snippetOf(searchText: SearchText, terms: string[]): Pick<SearchResult, "snippet" | "highlights"> {
  // The term that first occurs latest is likely the rarest, and so says the most.
  const offset = Math.max(0, ...terms.map((term) => offsetOf(searchText, term)));
  const snippet = excerptOf(textFrom(searchText.text, offset));
  const highlights = Array.from(wordsIn(snippet))
    .filter(({ word }) => termsOfWord(word).some((term) => terms.includes(term)))
    .map(({ word, start }) => ({ start, end: start + word.length }));
  return { snippet, highlights };
}
