import { parseBlocks } from "../blocks";
import { applyEdits } from "../edits";
import type { Report } from "../report";
import { endsSentence, INDENT, widthOf } from "./line-shape";

const OPENS_SENTENCE = /^[*_"'«“„「(—–\s-]{0,4}[\p{Lu}\p{Lo}]/u;
const CODE_MARKS =
  /[{}<>=$\\|#@`]|\w[(_]\w|\(\)|\/\/|--\w|::|\S {3,}\S|^[A-Z]{3,}[ :]|^\w*(?:Error|Exception|Warning):/g;
/** The shortest text that is sure to be a paragraph, and not a line of verse or of a program's output. */
const PARAGRAPH_WIDTH = 55;
/** Shorter ones count where they are most of the text. */
const SENTENCE_WIDTH = 20;

/** The lines from one indent to the next. */
type Piece = { start: number; indent: number; text: string; afterLine: boolean };

/** Makes plain paragraphs of those that begin with an indent, as in a book, which markdown would show as code. */
export function convertBookIndents(body: string, report: Report): string {
  if (!INDENT.test(body)) return body;
  const groups = findGroups(body);
  const candidates: Piece[][] = [];
  groups.forEach((group, index) => {
    // After a colon comes what the text quotes, unless that text is indented as well.
    const before = groups[index - 1];
    const quoted =
      before?.at(-1)?.text.endsWith(":") && before !== candidates.at(-1) && !/^[—–"«“]/.test(group[0]?.text ?? "");
    // Indented verse has lines that end in the middle of a sentence.
    const whole = group.length === 1 || group.every(isWhole);
    if (!quoted && whole && group.some((piece) => piece.indent > 0) && group.every(isProse)) candidates.push(group);
  });

  const pieces = candidates.flat().filter((piece) => piece.indent > 0);
  const widths = pieces.filter(isWhole).map((piece) => widthOf(piece.text));
  const others = groups.length - candidates.length;
  const isBook =
    (others === 0 && widths.length > 1) ||
    widths.filter((width) => width >= SENTENCE_WIDTH).length > Math.max(1, others) ||
    (widths.length >= others && widths.some((width) => width >= PARAGRAPH_WIDTH)) ||
    widths.filter((width) => width >= PARAGRAPH_WIDTH * 2).length > 1;
  if (!isBook) return body;
  report.change("indented_paragraphs", pieces.length);
  return applyEdits(
    body,
    pieces.map(({ start, indent, afterLine }) => ({ start, end: start + indent, text: afterLine ? "\n" : "" })),
  );
}

/** The pieces of the paragraphs and indented blocks at the top level, grouped from one empty line to the next. */
function findGroups(body: string): Piece[][] {
  const groups: Piece[][] = [];
  let lastEnd = -Infinity;
  for (const { type, nested, start, end } of parseBlocks(body).blocks) {
    if (nested || (type !== "paragraph" && type !== "indented")) continue;
    for (const { 0: line, index } of body.slice(start, end).matchAll(/.+/g)) {
      if (line.trim() === "") continue;
      const afterLine = start + index === lastEnd + 1;
      if (!afterLine) groups.push([]);
      const indent = INDENT.exec(line)?.[0].length ?? 0;
      const last = groups.at(-1)?.at(-1);
      if (last && indent === 0) last.text += ` ${line.trim()}`;
      else groups.at(-1)?.push({ start: start + index, indent, text: line.trim(), afterLine });
      lastEnd = start + index + line.length;
    }
  }
  return groups;
}

function isWhole({ text }: Piece): boolean {
  return endsSentence(text) || text.endsWith(":") || widthOf(text) >= PARAGRAPH_WIDTH * 2;
}

/** A long paragraph may have a price or a #tag in it, but code has such marks all over. */
function isProse({ text }: Piece): boolean {
  const marks = text.replace(/`[^`]*`|\]\([^()]*\)/g, "").match(CODE_MARKS)?.length ?? 0;
  return OPENS_SENTENCE.test(text) && marks <= Math.floor(text.length / (PARAGRAPH_WIDTH * 2));
}
