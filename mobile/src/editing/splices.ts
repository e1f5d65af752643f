/** Offsets in UTF-16 units, as text inputs report them. */
export interface Span {
  start: number;
  end: number;
}

export interface SelectedText {
  text: string;
  selection: Span;
}

/** Replaces a span of the text. An empty span inserts, and an empty `insert` deletes. */
export interface Splice extends Span {
  insert: string;
}

export function caretAt(offset: number): Span {
  return { start: offset, end: offset };
}

export function insertion(offset: number, insert: string): Splice {
  return { ...caretAt(offset), insert };
}

export function deletion(start: number, end: number): Splice {
  return { start, end, insert: "" };
}

/** Android reports a selection that was dragged backwards with its ends swapped. */
export function spanWithin(text: string, { start, end }: Span): Span {
  return { start: Math.min(start, end, text.length), end: Math.min(Math.max(start, end), text.length) };
}

function movedOffset(offset: number, splices: Splice[], passesInsertion: boolean): number {
  let shift = 0;
  for (const { start, end, insert } of splices) {
    if (start > offset || (start === offset && !(start === end && passesInsertion))) break;
    shift += insert.length - (Math.min(end, offset) - start);
  }
  return offset + shift;
}

/** Applies splices, given in the order of the text, and keeps the selection on the same characters. */
export function applySplices({ text, selection }: SelectedText, splices: Splice[]): SelectedText {
  let result = "";
  let copied = 0;
  for (const { start, end, insert } of splices) {
    result += text.slice(copied, start) + insert;
    copied = end;
  }
  const start = movedOffset(selection.start, splices, true);
  const end = Math.max(start, movedOffset(selection.end, splices, false));
  return { text: result + text.slice(copied), selection: { start, end } };
}

function isLowSurrogate(text: string, offset: number): boolean {
  return (text.charCodeAt(offset) & 0xfc00) === 0xdc00;
}

/** The one smallest splice that turns `before` into `after` without cutting a character in two. */
export function spliceBetween(before: string, after: string): Splice {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before.charCodeAt(head) === after.charCodeAt(head)) head++;
  if (head > 0 && isLowSurrogate(before, head)) head--;
  let tail = 0;
  while (
    tail < shorter - head &&
    before.charCodeAt(before.length - 1 - tail) === after.charCodeAt(after.length - 1 - tail)
  )
    tail++;
  if (tail > 0 && isLowSurrogate(before, before.length - tail)) tail--;
  return { start: head, end: before.length - tail, insert: after.slice(head, after.length - tail) };
}
