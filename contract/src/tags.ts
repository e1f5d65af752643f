import { LIMITS } from "./limits";
import { countCodePoints } from "./text";

export function normalizeTag(typed: string): string {
  return typed
    .trim()
    .replace(/^[#\s]+/, "")
    .replace(/\s+/g, "-")
    .toLowerCase()
    .normalize("NFC");
}

export function normalizeTags(typed: readonly string[]): string[] {
  return [...new Set(typed.map(normalizeTag))];
}

export function hasTagLength(tag: string): boolean {
  const length = countCodePoints(tag);
  return length >= LIMITS.tagMin && length <= LIMITS.tagMax;
}

export function hasTagCharacters(tag: string): boolean {
  return !/[^\p{L}\p{M}\p{N}\-_.+#]/u.test(tag) && /[\p{L}\p{N}]/u.test(tag);
}

/** Reads the editor's tags field, where a trailing or doubled comma means nothing. */
export function splitTagsField(field: string): string[] {
  return normalizeTags(field.split(",").filter((part) => part.trim() !== ""));
}
