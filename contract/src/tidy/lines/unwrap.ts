import { type Block, parseBlocks } from "../blocks";
import { findCodeSpans } from "../code-spans";
import { applyEdits, type Edit } from "../edits";
import type { Report } from "../report";
import { UNSPACED, widthOf } from "./line-shape";
import { findSoftBreaks, type Line, wrappedWidth } from "./wrapping";

/** `start` and `end` are those of its text in the body. */
type PlacedLine = Line & { start: number; end: number };

/** Joins the lines of prose that was wrapped, also in lists and quotes. */
export function unwrapLines(body: string, generated: boolean, report: Report): string {
  const paragraphs = parseBlocks(body)
    .blocks.filter((block) => block.type === "paragraph" && block.content.includes("\n"))
    .map((block) => linesOf(block, body));
  const widths = paragraphs.flatMap((lines) => wrappedWidth(lines) ?? []).sort((one, other) => one - other);
  const usualWidth = widths[Math.floor(widths.length / 2)];

  const joins = paragraphs.map((lines) =>
    findSoftBreaks(lines, usualWidth, generated).flatMap((soft, index): Edit[] => {
      const [line, next] = [lines[index], lines[index + 1]];
      if (!soft || !line || !next || line.end < 0) return [];
      const unspaced = UNSPACED.test(line.text.slice(-1)) && UNSPACED.test(next.text.charAt(0));
      return [{ start: line.end, end: next.start, text: unspaced ? "" : " " }];
    }),
  );
  report.change("wrapped_lines", joins.filter((edits) => edits.length > 0).length);
  return applyEdits(body, joins.flat());
}

/** A line that ends inside a code span gets no end: its break is part of the code, and shows as a space. */
function linesOf({ start, end, content }: Block, body: string): PlacedLine[] {
  const source = body.slice(start, end);
  const texts = content.split("\n");
  const spans = findCodeSpans(source);
  let [lineStart, span] = [0, 0];
  return source.split("\n").map((line, number) => {
    const text = texts[number]?.trim() ?? "";
    const filled = line.trimEnd();
    const textEnd = lineStart + filled.length;
    lineStart += line.length + 1;
    while ((spans[span]?.end ?? Infinity) < lineStart) span++;
    const inCode = (spans[span]?.start ?? Infinity) < lineStart;
    const explicitBreak = line.endsWith("  ") || line.endsWith("\\");
    return {
      text,
      width: widthOf(filled),
      explicitBreak,
      start: start + textEnd - text.length,
      end: inCode ? -1 : start + textEnd,
    };
  });
}
