import { LIMITS } from "./limits";
import { countCodePoints } from "./text";

/** No letter is composed of more than four code points, each of at most two units. */
const LONGEST_DECOMPOSED_TAG = LIMITS.tagMax * 8;
/** Persian and Indic scripts shape letters with these. */
const JOINER_BETWEEN_LETTERS = /(?<=[\p{L}\p{M}])[\u200C\u200D](?=[\p{L}\p{M}])/gu;

export function normalizeTag(typed: string): string {
  const tag = typed
    .trim()
    .replace(/^[#\s]+/, "")
    .replace(/\s+/g, "-")
    .toLowerCase();
  // `normalize` is quadratic on a run of combining marks, and cannot make such a tag short enough anyway.
  return tag.length > LONGEST_DECOMPOSED_TAG ? tag : tag.normalize("NFC");
}

export function normalizeTags(typed: readonly string[]): string[] {
  return [...new Set(typed.map(normalizeTag))];
}

export function hasTagLength(tag: string): boolean {
  const length = countCodePoints(tag);
  return length >= LIMITS.tagMin && length <= LIMITS.tagMax;
}

export function hasTagCharacters(tag: string): boolean {
  return !/[^\p{L}\p{M}\p{N}\-_.+#]/u.test(tag.replace(JOINER_BETWEEN_LETTERS, "")) && /[\p{L}\p{N}]/u.test(tag);
}

/** In the editor's tags field, a comma or a spaced `#` begins a tag. */
export const TAG_SEPARATOR = /[,،，]|\s(?=#\S)/;

/** A spare comma means nothing. */
export function splitTagsField(field: string): string[] {
  return normalizeTags(field.split(TAG_SEPARATOR).filter((part) => part.trim() !== ""));
}
