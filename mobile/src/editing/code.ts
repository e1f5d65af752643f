import { toggleInlineMark } from "./inline-marks";
import { isBlank, lineAt, selectedLines, type Line } from "./lines";
import { applySplices, caretAt, deletion, insertion, type SelectedText } from "./splices";

const OPENING_FENCE = /^`{3,}[^`]*$/;
const CLOSING_FENCE = /^`{3,}\s*$/;

/** A line between two blocks also has a fence on each side, so fences are counted from the top. */
export function isInCodeBlock(text: string, line: Line): boolean {
  let open = "";
  for (const [, fence = ""] of text.slice(0, line.start).matchAll(/^[ >]*(`{3,}(?=[^`\n]*$)|~{3,})/gm)) {
    if (open === "") open = fence;
    else if (fence.startsWith(open)) open = "";
  }
  return open !== "";
}

function opensBlock(text: string, line: Line): boolean {
  return OPENING_FENCE.test(line.text) && !isInCodeBlock(text, line);
}

function fencesAround(text: string, first: Line, last: Line): [Line, Line] | undefined {
  if (last.start > first.end + 1 && opensBlock(text, first) && CLOSING_FENCE.test(last.text)) return [first, last];
  if (first.start === 0 || last.end === text.length) return undefined;
  const [above, below] = [lineAt(text, first.start - 1), lineAt(text, last.end + 1)];
  return opensBlock(text, above) && CLOSING_FENCE.test(below.text) ? [above, below] : undefined;
}

/** Part of a line becomes inline code. Several lines, or an empty one, become a block. */
export function toggleCode(selected: SelectedText): SelectedText {
  const { text, selection } = selected;
  const lines = selectedLines(selected);
  const written = lines.filter((line) => !isBlank(line));
  const first = written[0] ?? lines[0];
  const last = written.at(-1) ?? first;
  const fences = fencesAround(text, first, last);
  if (fences) {
    const [above, below] = fences;
    return applySplices(selected, [deletion(above.start, above.end + 1), deletion(below.start - 1, below.end)]);
  }
  if (first === last && first.text !== "") return toggleInlineMark(selected, "`");
  const runs = text.slice(first.start, last.end).match(/`+/g) ?? [];
  const fence = "`".repeat(runs.reduce((longest, run) => Math.max(longest, run.length + 1), 3));
  const inside = { start: Math.max(selection.start, first.start), end: Math.min(selection.end, last.end) };
  const fenced = applySplices({ text, selection: inside }, [
    insertion(first.start, `${fence}\n`),
    insertion(last.end, `\n${fence}`),
  ]);
  return first.start === last.end ? { ...fenced, selection: caretAt(first.start + fence.length + 1) } : fenced;
}
