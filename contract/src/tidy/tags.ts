import { LIMITS } from "../limits";
import { hasTagCharacters, hasTagLength, normalizeTag, normalizeTags } from "../tags";
import type { Report } from "./report";

/** Normalising is slow on a long run of marks, and nothing this long can become a tag. */
const LONGEST_WRITTEN_TAG = LIMITS.tagMax * 8;

/** The typed tags as they are, then the usable ones of the front matter while there is room. */
export function addTags(typed: readonly string[], written: string[], report: Report): string[] {
  const tags = [...typed];
  const known = new Set(normalizeTags(typed));
  for (const text of written) {
    const tag = text.length > LONGEST_WRITTEN_TAG ? text : normalizeTag(text);
    if (known.has(tag)) continue;
    known.add(tag);
    if (tags.length < LIMITS.tags && hasTagLength(tag) && hasTagCharacters(tag)) tags.push(tag);
    else report.problem("tags_left_out", text.trim());
  }
  report.change("tags", tags.length - typed.length);
  return tags;
}
