import type { Context } from "./context";
import { REMOVED } from "./mask";

export const RAW_TAG = /\{%-?\s*(?:end)?raw\s*-?%\}/g;
const TEMPLATE_TAG = /\{\{[^{}\n]*\}\}|\{%[^{}\n]*%\}/g;

/** Between `{% raw %}` tags, a template tag is meant to be read, so it becomes code. */
export function convertRawSections(text: string, { mask, report }: Context): string {
  const marks = text.match(RAW_TAG) ?? [];
  report.change("template_tags", marks.length);
  const quoted = (part: string): string => part.replace(TEMPLATE_TAG, (tag) => mask.codeSpan(mask.restore(tag)));
  return text
    .split(RAW_TAG)
    .map((part, index) => (marks[index - 1]?.includes("end") === false ? quoted(part) : part))
    .join(REMOVED);
}
