import { LIMITS, normalizeTag, splitTagsField, TAG_SEPARATOR } from "@tenvotes/contract";

/** The tags that can finish what is being typed, each with what the field becomes when it is chosen. */
export function suggestTags(field: string, popular: string[]): { tag: string; field: string }[] {
  const typing = field.split(TAG_SEPARATOR).at(-1) ?? "";
  const chosen = splitTagsField(field.slice(0, field.length - typing.length));
  if (chosen.length >= LIMITS.tags) return [];
  const prefix = normalizeTag(typing);
  return popular
    .filter((tag) => tag.startsWith(prefix) && !chosen.includes(tag))
    .map((tag) => ({ tag, field: `${[...chosen, tag].join(", ")}, ` }));
}
