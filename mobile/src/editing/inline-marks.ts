import { lineAt, selectedLines, trimmedSpan } from "./lines";
import { applySplices, caretAt, deletion, insertion, type SelectedText, type Span, type Splice } from "./splices";

export type InlineMark = "**" | "*" | "`";

/** The marks of a quote, list item or heading, which must stay outside an inline mark. */
const LINE_MARKS = /^(?:\s*(?:>|(?:[-*+]|\d{1,9}[.)]|#{1,6})(?= )))*/;

function runLength(text: string, from: number, step: 1 | -1, sign: string): number {
  let length = 0;
  while (text[from + length * step] === sign) length++;
  return length;
}

/** Stars are shared: one means italic, two bold, and three both. */
function hasMark(text: string, { start, end }: Span, mark: InlineMark): boolean {
  const sign = mark.charAt(0);
  const run = Math.min(runLength(text, start - 1, -1, sign), runLength(text, end, 1, sign));
  return mark === "*" ? run % 2 === 1 : run >= mark.length;
}

/** Selecting a marked word together with its marks means the word. */
function insideOwnMarks(text: string, span: Span, sign: string): Span {
  const start = span.start - runLength(text, span.start - 1, -1, sign);
  const end = span.end + runLength(text, span.end, 1, sign);
  const selected = text.slice(start, end);
  const run = Math.min(runLength(selected, 0, 1, sign), runLength(selected, selected.length - 1, -1, sign));
  const inside = selected.slice(run, selected.length - run);
  if (inside === "" || inside.includes(sign.repeat(run))) return span;
  return { start: start + run, end: end - run };
}

/** An inline mark cannot cross a paragraph or touch white space, so each line gets its own. */
function spansToMark(selected: SelectedText, mark: InlineMark): Span[] {
  const { text, selection } = selected;
  return selectedLines(selected)
    .map((line) => {
      const start = Math.max(selection.start, line.start + (LINE_MARKS.exec(line.text)?.[0].length ?? 0));
      return trimmedSpan(text, { start, end: Math.max(start, Math.min(selection.end, line.end)) });
    })
    .filter(({ start, end }) => start < end)
    .map((span) => insideOwnMarks(text, span, mark.charAt(0)));
}

function unmarking({ start, end }: Span, mark: InlineMark): Splice[] {
  return [deletion(start - mark.length, start), deletion(end, end + mark.length)];
}

function markedSpanAround(text: string, caret: number, mark: InlineMark): Span | undefined {
  const line = lineAt(text, caret);
  const pairs = line.text.matchAll(mark === "`" ? /(`)([^`]+)`/g : /(\*{1,3})([^*\s][^*]*)\1/g);
  return Array.from(pairs, ({ index, 1: run = "", 2: inside = "" }) => {
    const start = line.start + index + run.length;
    return { start, end: start + inside.length };
  }).find((span) => span.start <= caret && caret <= span.end && hasMark(text, span, mark));
}

function toggleAtCaret(text: string, caret: number, mark: InlineMark): SelectedText {
  const atCaret = { text, selection: caretAt(caret) };
  if (hasMark(text, atCaret.selection, mark)) return applySplices(atCaret, unmarking(atCaret.selection, mark));
  const around = markedSpanAround(text, caret, mark);
  if (!around)
    return { ...applySplices(atCaret, [insertion(caret, mark + mark)]), selection: caretAt(caret + mark.length) };
  if (caret < around.end) return applySplices(atCaret, unmarking(around, mark));
  // Bold, a few words, Bold again: the writer wants to go on in plain text.
  const wordsEnd = trimmedSpan(text, around).end;
  const closed = applySplices(atCaret, [insertion(wordsEnd, mark), deletion(caret, caret + mark.length)]);
  return { ...closed, selection: caretAt(caret + mark.length) };
}

export function toggleInlineMark(selected: SelectedText, mark: InlineMark): SelectedText {
  const { text, selection } = selected;
  const spans = spansToMark(selected, mark);
  if (spans.length === 0) return toggleAtCaret(text, selection.end, mark);
  const unmarked = spans.filter((span) => !hasMark(text, span, mark));
  const splices =
    unmarked.length > 0
      ? unmarked.flatMap(({ start, end }) => [insertion(start, mark), insertion(end, mark)])
      : spans.flatMap((span) => unmarking(span, mark));
  return applySplices({ text, selection: { start: spans[0]!.start, end: spans.at(-1)!.end } }, splices);
}
