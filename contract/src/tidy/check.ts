import { cleanText } from "../text";
import { endsSentence, INDENT, NARROWEST, startsWithCapital, widthOf } from "./lines/line-shape";
import { mayBeginWithHeading, mayHaveMarkup } from "./signs";

const FRONT_MATTER = /^\s*(?:---|\+\+\+)/;
const LIST_ITEM = /^(?:[-*+]|\d+\.) /;

/** False when `tidy` is sure to change nothing. It loads no parser, so an editor can ask at every pause. */
export function mayNeedTidying(body: string): boolean {
  const text = cleanText(body);
  if (FRONT_MATTER.test(text) || mayBeginWithHeading(text) || mayHaveMarkup(text)) return true;
  const lines = text.split("\n");
  return lines.some(
    (line, number) => isIndented(line) || runsOn(line, lines[number + 1]?.replace(/^[\s>]+/, "") ?? ""),
  );
}

function isIndented(line: string): boolean {
  return INDENT.test(line) && !LIST_ITEM.test(line.trimStart());
}

function runsOn(line: string, next: string): boolean {
  if (next === "" || LIST_ITEM.test(next) || widthOf(line) < NARROWEST) return false;
  return !endsSentence(line.trimEnd()) && !startsWithCapital(next);
}
