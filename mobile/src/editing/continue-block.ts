import { isInCodeBlock } from "./code";
import { lineAt } from "./lines";
import { applySplices, caretAt, insertion, type SelectedText } from "./splices";

/** Quote marks, then a list item's indent, bullet or number, and task box. */
const MARKS = /^((?: {0,3}>\s?)*)(?:(\s*)(?:([-*+])|(\d{1,9})([.)]))\s+(\[[ xX]\](?:\s|$))?)?/;
const RULE = /^[\s>]*([-*])(?:\s*\1){2,}\s*$/;

/** Whether `after` is `before` with one line break typed just ahead of the caret. */
export function isEnter(before: string, after: string, caret: number): boolean {
  return after[caret - 1] === "\n" && after.slice(0, caret - 1) + after.slice(caret) === before;
}

/** Takes the text just after an Enter. Carries a list or a quote on to the new line, or ends it at an empty one. */
export function continueBlock(selected: SelectedText): SelectedText {
  const { text, selection } = selected;
  const caret = selection.end;
  const line = lineAt(text, caret - 1);
  const [marks = "", quote = "", indent = "", bullet, number, dot, box] = MARKS.exec(line.text) ?? [];
  if (marks === "" || RULE.test(line.text) || isInCodeBlock(text, line)) return selected;

  const marker = number ? `${Number(number) + 1}${dot}` : bullet;
  if (line.text.slice(marks.length).trim() !== "" || lineAt(text, caret).text.trim() !== "") {
    const item = marker ? `${indent}${marker} ${box ? "[ ] " : ""}` : "";
    return applySplices(selected, [insertion(caret, quote + item)]);
  }
  // The blank line that stays keeps the next words out of the block. A list that ends inside a quote leaves the quote.
  const insert = marker ? `${quote.trimEnd()}\n${quote}` : "\n";
  const ended = applySplices(selected, [{ start: line.start, end: caret, insert }]);
  return { ...ended, selection: caretAt(line.start + insert.length) };
}
