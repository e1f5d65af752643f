import type { Range } from "./blocks";

/**
 * For one block's text, a function from the place of a run of backticks to the end of the code span that it opens.
 * Runs are listed once, so that many unclosed ones cost no more than one.
 */
export function codeSpanEnds(text: string): (start: number) => number | undefined {
  const ends = new Map<number, number | undefined>();
  const nextOfLength = new Map<number, number>();
  for (const { index, 0: run } of [...text.matchAll(/`+/g)].reverse()) {
    ends.set(index, nextOfLength.get(run.length));
    // A backslash takes the first backtick of an opening run, but not of a closing one.
    if (run.length > 1) ends.set(index + 1, nextOfLength.get(run.length - 1));
    nextOfLength.set(run.length, index + run.length);
  }
  return (start) => ends.get(start);
}

export function findCodeSpans(text: string): Range[] {
  if (!text.includes("`")) return [];
  const endOf = codeSpanEnds(text);
  const spans: Range[] = [];
  const marks = /\\[\\`]|`+/g;
  for (let mark = marks.exec(text); mark; mark = marks.exec(text)) {
    const end = mark[0].startsWith("`") ? endOf(mark.index) : undefined;
    if (end === undefined) continue;
    spans.push({ start: mark.index, end });
    marks.lastIndex = end;
  }
  return spans;
}
