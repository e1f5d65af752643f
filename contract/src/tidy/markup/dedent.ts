import { isCode, parseBlocks } from "../blocks";
import { findTags } from "./find-tags";

/** Lines that begin with `indent` belong to one element, and get `base` in its place. */
type Level = { indent: string; base: string; component: boolean };

const FENCE = /^[ \t]*(`{3,}(?=[^`]*$)|~{3,})/;
const VERBATIM_START = /<pre\b|\{[{%][<%-]?\s*(?:highlight|codeblock)\b/i;
const VERBATIM_END = /<\/pre>|\bend(?:highlight|codeblock)\b|\/\s*highlight\b/i;
export const INDENTED_ADMONITION =
  /^([ \t]*)(?:!!!|\?\?\?\+?) (note|abstract|info|tip|hint|important|success|question|warning|caution|failure|danger|bug|example|quote)(?: "(.*)")?[ \t]*$/gm;

/**
 * Takes away the indentation by which HTML and MDX show their nesting, since markdown would read it as code.
 * What is indented further, such as a nested list, stays so.
 */
export function dedentElements(body: string): string {
  const openings = findOpenings(body);
  if (openings.size === 0) return body;
  const code = parseBlocks(body).blocks.filter((block) => isCode(block) || block.type === "unparsed");
  const lines = body.split("\n");
  const levels: Level[] = [];
  let [end, nextCode] = [-1, 0];
  let fence = "";
  let verbatim = false;

  return lines
    .map((line, number) => {
      const start = end + 1;
      end = start + line.length;
      while ((code[nextCode]?.end ?? Infinity) < start) nextCode++;
      const inCode = (code[nextCode]?.start ?? Infinity) <= start;
      if (verbatim) verbatim = !VERBATIM_END.test(line);
      else if (line.trim() !== "") return dedent(line, number, end, inCode);
      return line;
    })
    .join("\n");

  function dedent(line: string, number: number, end: number, inCode: boolean): string {
    while (!fence && !line.startsWith(levels.at(-1)?.indent ?? "")) levels.pop();
    const level = levels.at(-1);
    if (inCode && !fence && isRealCode(line, level)) return line;
    const result = level && line.startsWith(level.indent) ? level.base + line.slice(level.indent.length) : line;

    const marker = FENCE.exec(line)?.[1];
    if (fence) fence = marker?.startsWith(fence) ? "" : fence;
    else if (marker) fence = marker;
    else if (VERBATIM_START.test(line.replace(/`[^`]*`/g, ""))) verbatim = !VERBATIM_END.test(line);
    else if (openings.has(end)) enter(line, result, number, openings.get(end) === "component");
    return result;
  }

  function enter(line: string, result: string, number: number, component: boolean): void {
    const afterBlank = lines[number + 1]?.trim() === "";
    const first = lines[number + (afterBlank ? 2 : 1)] ?? "";
    // After an empty line, CommonMark means code, unless a tag follows.
    if (afterBlank && !component && !first.trimStart().startsWith("<")) return;
    const indent = indentOf(first);
    const own = line.search(/[^ \t*+-]/);
    if (indent.length > own)
      levels.push({ indent, base: indentOf(result) + " ".repeat(own - indentOf(line).length), component });
  }
}

/** The ends of the lines that begin with an opening tag, or with the last line of one, and what it opens. */
function findOpenings(body: string): Map<number, "element" | "component"> {
  const openings = new Map<number, "element" | "component">();
  const lineEnd = (from: number): number => body.indexOf("\n", from);
  for (const { start, end, name, paired, closing } of findTags(body)) {
    const startsLine = /(?:^|\n)[ \t]*(?:[-*+] )?$/.test(body.slice(Math.max(0, start - 60), start));
    if (paired && !closing && startsLine)
      openings.set(lineEnd(end), /^[A-Z][a-z]/.test(name) ? "component" : "element");
  }
  for (const { index } of body.matchAll(INDENTED_ADMONITION)) openings.set(lineEnd(index), "component");
  return openings;
}

/** In an element that is itself indented too little to be code, a deeper block that is no tag was meant as code. */
function isRealCode(line: string, level: Level | undefined): boolean {
  return !level || (!level.component && /^ {1,3}$/.test(level.indent) && /^ {4,}[^ <`~]/.test(line));
}

function indentOf(line: string): string {
  return line.slice(0, Math.max(0, line.search(/[^ \t]/)));
}
