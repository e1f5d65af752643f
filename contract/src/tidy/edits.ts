import type { Range } from "./blocks";

export type Edit = Range & { text: string };

/** Replaces ranges of a text and leaves every other byte. An edit that lies inside an earlier one is left out. */
export function applyEdits(source: string, edits: Edit[]): string {
  let result = "";
  let at = 0;
  for (const { start, end, text } of [...edits].sort((one, other) => one.start - other.start)) {
    if (start < at) continue;
    result += source.slice(at, start) + text;
    at = end;
  }
  return result + source.slice(at);
}
