export interface Word {
  word: string;
  start: number;
}

/** The scripts that put no spaces between words, with the marks of length and voicing that kana share. */
const UNSPACED = String.raw`[[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Thai}\p{sc=Laoo}\p{sc=Khmr}\p{sc=Mymr}ーｰﾞﾟ]&&[\p{L}\p{M}\p{N}]]`;
const LETTER = String.raw`[[\p{L}\p{N}]--${UNSPACED}]`;
/** Marks, soft hyphens and joiners do not end a word. */
const RUN = String.raw`${LETTER}[${LETTER}\p{M}\u00AD\u200C\u200D\u2060]*`;
/** The segmenter slows down with the length of its text, so it gets a sentence's worth at a time. */
const UNSPACED_RUN = String.raw`${UNSPACED}[${UNSPACED}\p{M}]{0,199}`;
// C#, then don't and C++.
const WORD = new RegExp(String.raw`(${UNSPACED_RUN})|${LETTER}#|${RUN}(?:['’]${RUN})*(?:\+\+)?`, "gv");

let segmenter: Intl.Segmenter | undefined;

/** Cuts articles and queries alike. Any other sign parts words, so `node.js` and `e-mail` are two each. */
export function* wordsIn(text: string): Generator<Word> {
  for (const { 0: word, 1: unspaced, index: start } of text.matchAll(WORD)) {
    if (!unspaced) {
      yield { word, start };
      continue;
    }
    segmenter ??= new Intl.Segmenter("en", { granularity: "word" });
    for (const { segment, index } of segmenter.segment(unspaced)) yield { word: segment, start: start + index };
  }
}
