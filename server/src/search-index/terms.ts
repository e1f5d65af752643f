import { stemmer as stemRussian } from "@orama/stemmers/russian";
import { stem as stemEnglish } from "porter2";

import { wordsIn } from "./words";

// Stored entries hold what these functions gave, so a change here needs a migration that indexes every article anew.

/** Longer words are told apart by this many units. PostgreSQL refuses a term of 2 kB. */
const LONGEST_WORD = 64;
const ENGLISH = /^[a-z]+$/;
const RUSSIAN = /^[а-я]+$/;
/** Latin accents, marks of stress, and the dots of ё. The breve of й stays. */
const OPTIONAL_MARKS = /(?<=[a-zе])\p{M}+|(?<=\p{sc=Cyrillic})[\u0300\u0301]/gu;

function fold(word: string): string {
  const lower = word.slice(0, LONGEST_WORD).toLowerCase();
  if (ENGLISH.test(lower) || RUSSIAN.test(lower)) return lower;
  // By way of upper case, so that ß is ss.
  const decomposed = lower.normalize("NFKD").toUpperCase().toLowerCase().replace(OPTIONAL_MARKS, "");
  const letters = decomposed.replace(/['’ʼ]s$|ʼ|[^\p{L}\p{M}\p{N}+#]|\p{DI}/gu, "").normalize("NFC");
  return Array.from(letters).slice(0, LONGEST_WORD).join("");
}

/** What stands for every form of a word: letters, digits, `+` and `#` only, which neither engine reads as syntax. */
function termOf(word: string): string {
  const folded = fold(word);
  if (ENGLISH.test(folded)) return stemEnglish(folded);
  return (RUSSIAN.test(folded) && stemRussian(folded)) || folded;
}

/** The terms that find a written word. O'Reilly, Rust'а and Notepad++ are also found by their longer parts. */
export function termsOfWord(word: string): string[] {
  const parts = /['’+]/.test(word) && !/n['’]t$/i.test(word) ? word.split(/['’+]/) : [];
  return [word, ...parts.filter(({ length }) => length > 2)].map(termOf).filter(Boolean);
}

/** The terms that find a title or a tag. */
export function termsOfLine(line: string): Set<string> {
  return new Set(Array.from(wordsIn(line), ({ word }) => termsOfWord(word)).flat());
}

export function termsOfQuery(query: string): string[] {
  return [...new Set(Array.from(wordsIn(query), ({ word }) => termOf(word)))].filter(Boolean);
}
