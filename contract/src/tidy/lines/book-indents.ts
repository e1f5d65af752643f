import { type Block, parseBlocks } from "../blocks";
import { applyEdits, type Edit } from "../edits";
import type { Report } from "../report";
import { endsSentence, widthOf } from "./line-shape";

const INDENT = /^(?:[ \u00A0]{2,}|[\t\u2003\u3000])[ \t\u00A0\u2003\u3000]*(?=\S)/;
const OPENS_SENTENCE = /^[*_"'«“„「(—–\s-]{0,4}[\p{Lu}\p{Lo}]/u;
const CODE_MARKS =
  /[{}<>=$\\|#@`]|\w[(_]\w|\(\)|\w\.\w+\(|\/\/|--\w|::|\S {3,}\S|^[A-Z]{3,}[ :].*[A-Z]{3,}|^\w*(?:Error|Exception|Warning):/;
/** The shortest text that is sure to be a paragraph, and not a line of verse or of a program's output. */
const PARAGRAPH_WIDTH = 55;

/** The lines from one indent to the next. */
type Piece = { start: number; indent: number; text: string; afterLine: boolean };

/** Makes plain paragraphs of those that begin with an indent, as in a book, which markdown would show as code. */
export function convertBookIndents(body: string, report: Report): string {
  const runs = findRuns(parseBlocks(body).blocks);
  const indented = runs
    .map((run) => ({
      pieces: piecesOf(run, body),
      before: body.slice(Math.max(0, run.start - 4), run.start).trimEnd(),
    }))
    .filter(({ pieces }) => pieces.some((piece) => piece.indent > 0) && isProse(pieces));
  // After a colon comes what the text quotes, unless that text is indented as well.
  const candidates = indented.filter(
    ({ before }, index) => !before.endsWith(":") || indented[index - 1]?.pieces.at(-1)?.text.endsWith(":"),
  );
  const pieces = candidates.flatMap((run) => run.pieces).filter((piece) => piece.indent > 0);
  const isBook =
    pieces.length >= runs.length - candidates.length && pieces.some((piece) => widthOf(piece.text) >= PARAGRAPH_WIDTH);
  if (!isBook && !(pieces.length > 1 && pieces.every((piece) => widthOf(piece.text) >= PARAGRAPH_WIDTH * 2)))
    return body;

  report.change("indented_paragraphs", pieces.length);
  const edits = pieces.map(({ start, indent, afterLine }): Edit => ({
    start,
    end: start + indent,
    text: afterLine ? "\n" : "",
  }));
  return applyEdits(body, edits);
}

/** Stretches of paragraphs and indented blocks at the top level with no other block or empty line between them. */
function findRuns(blocks: Block[]): { start: number; end: number }[] {
  const runs: { start: number; end: number }[] = [];
  for (const { type, nested, start, end } of blocks) {
    if (nested || (type !== "paragraph" && type !== "indented")) continue;
    const last = runs.at(-1);
    if (last?.end === start - 1) last.end = end;
    else runs.push({ start, end });
  }
  return runs;
}

function piecesOf({ start, end }: { start: number; end: number }, body: string): Piece[] {
  const pieces: Piece[] = [];
  let [at, afterLine] = [start, false];
  for (const line of body.slice(start, end).split("\n")) {
    const indent = INDENT.exec(line)?.[0].length ?? 0;
    const last = pieces.at(-1);
    if (last && indent === 0) last.text += line.trim() && ` ${line.trim()}`;
    else pieces.push({ start: at, indent, text: line.trim(), afterLine });
    at += line.length + 1;
    afterLine = line.trim() !== "";
  }
  return pieces;
}

/** Whole sentences and nothing that only code has. Indented verse has lines that end in the middle of one. */
function isProse(pieces: Piece[]): boolean {
  return pieces.every(({ text }) => {
    const words = text.replace(/`[^`]*`|\]\([^()]*\)/g, "");
    return OPENS_SENTENCE.test(text) && (endsSentence(text) || text.endsWith(":")) && !CODE_MARKS.test(words);
  });
}
