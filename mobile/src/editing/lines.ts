import type { SelectedText, Span } from "./splices";

export interface Line extends Span {
  text: string;
}

export function lineAt(text: string, offset: number): Line {
  const start = offset === 0 ? 0 : text.lastIndexOf("\n", offset - 1) + 1;
  const lineBreak = text.indexOf("\n", offset);
  const end = lineBreak === -1 ? text.length : lineBreak;
  return { start, end, text: text.slice(start, end) };
}

/** A selection that ends just after a line break, as a triple click makes, does not take in the next line. */
export function selectedLines({ text, selection }: SelectedText): [Line, ...Line[]] {
  let line = lineAt(text, selection.start);
  const lines: [Line, ...Line[]] = [line];
  while (line.end + 1 < selection.end) {
    line = lineAt(text, line.end + 1);
    lines.push(line);
  }
  return lines;
}

export function isBlank(line: Line): boolean {
  return line.text.trim() === "";
}

/** The span without the white space at its ends. */
export function trimmedSpan(text: string, { start, end }: Span): Span {
  const inside = text.slice(start, end);
  const trimmedStart = end - inside.trimStart().length;
  return { start: trimmedStart, end: trimmedStart + inside.trim().length };
}
