import type { FrontMatter } from "./front-matter";

function field(table: unknown, key: string): unknown {
  if (typeof table !== "object" || table === null) return undefined;
  return Object.entries(table).find(([name]) => name.toLowerCase() === key.toLowerCase())?.[1];
}

function asText(value: unknown): string[] {
  // A TOML date gives back its own form: with or without a time, with or without an offset.
  if (value instanceof Date) return [value.toISOString()];
  return value === undefined || typeof value === "object" || value === "" ? [] : [String(value)];
}

function valueAt(frontMatter: FrontMatter, path: string): unknown {
  return frontMatter.status === "read" ? path.split(".").reduce(field, frontMatter.fields) : undefined;
}

/** The value or the list at a path such as `extra.date`, as text. Keys match in any letter case. */
export function fieldValues(frontMatter: FrontMatter, path: string): string[] {
  return [valueAt(frontMatter, path)].flat().flatMap(asText);
}

/** Categories stand in only where a post has no tags. */
const TAG_FIELDS = ["tags", "tag", "taxonomies.tags", "extra.tags", "categories", "category", "taxonomies.categories"];

/** The tags as they were written. One text is split at its commas as on dev.to, or else at its spaces as in Jekyll. */
export function writtenTags(frontMatter: FrontMatter): string[] {
  const path = TAG_FIELDS.find((name) => fieldValues(frontMatter, name).length > 0);
  if (!path) return [];
  const values = fieldValues(frontMatter, path);
  const isList = Array.isArray(valueAt(frontMatter, path)) || path === "tag" || path === "category";
  return values
    .flatMap((value) => value.split(isList || value.includes(",") ? "," : /\s/))
    .filter((tag) => tag.trim() !== "");
}
