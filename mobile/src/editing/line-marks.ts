import { isBlank, selectedLines } from "./lines";
import { applySplices, deletion, insertion, type SelectedText } from "./splices";

export interface LineMark {
  /** Matches every line: first what may stand before the mark, then the mark if it is there. */
  pattern: RegExp;
  mark: string;
  /** A blank line would end a quote, so it needs the mark too. */
  onBlankLines?: boolean;
}

export const HEADING: LineMark = { pattern: /^((?:> ?)*)(#{1,6} )?/, mark: "## " };
export const LIST: LineMark = { pattern: /^((?:> ?)* *)([-*+] |\d{1,9}[.)] )?/, mark: "- " };
export const QUOTE: LineMark = { pattern: /^()(> ?)?/, mark: "> ", onBlankLines: true };

/** Marks the selected lines that lack the mark, or takes it off when they all have it. */
export function toggleLineMark(selected: SelectedText, { pattern, mark, onBlankLines }: LineMark): SelectedText {
  const lines = selectedLines(selected);
  const places = (onBlankLines || lines.every(isBlank) ? lines : lines.filter((line) => !isBlank(line))).map((line) => {
    const [, lead = "", present = ""] = pattern.exec(line.text) ?? [];
    return { offset: line.start + lead.length, present };
  });
  const unmarked = places.filter(({ present }) => present === "");
  const splices =
    unmarked.length > 0
      ? unmarked.map(({ offset }) => insertion(offset, mark))
      : places.map(({ offset, present }) => deletion(offset, offset + present.length));
  return applySplices(selected, splices);
}
