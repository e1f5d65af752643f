import { articleParser } from "../markdown";
import { isCode, parseBlocks, type Range } from "./blocks";
import { codeSpanEnds } from "./code-spans";

/** A link or picture where it shows. `target` is its destination in the source, which several may share. */
export type FoundLink = Range & { picture: boolean; label: Range; target: Range };

const { helpers, utils } = articleParser;
const DEFINITION = /^[ \t>*+\-\d.)]*\[((?:[^[\]\\]|\\.){1,999})\]:[ \t]*(?:\n[ \t>]*)?/gm;
const GAP = /[ \t]*(?:\n[ \t>]*)?/y;
const REFERENCE = /\[((?:[^[\]\\]|\\.){0,999})\]/y;
const LONGEST_LABEL = 999;

export function findLinks(body: string): FoundLink[] {
  const { blocks, labels } = parseBlocks(body);
  const definitions = new Map<string, Range>();
  // Definitions are the only text that lies between the blocks.
  [0, ...blocks.map((block) => block.end)].forEach((from, index) => {
    const between = body.slice(from, blocks[index]?.start);
    for (const match of between.matchAll(DEFINITION)) {
      const label = utils.normalizeReference(match[1] ?? "");
      if (!labels.has(label) || definitions.has(label)) continue;
      const start = match.index + match[0].length;
      const { pos } = helpers.parseLinkDestination(between, start, between.length);
      definitions.set(label, { start: from + start, end: from + pos });
    }
  });
  return blocks
    .filter((block) => !isCode(block))
    .flatMap(({ start, end }) => linksIn(body.slice(start, end), start, definitions));
}

function linksIn(text: string, offset: number, definitions: Map<string, Range>): FoundLink[] {
  if (!text.includes("[")) return [];
  const links: FoundLink[] = [];
  const opened: { start: number; picture: boolean }[] = [];
  const codeEnd = codeSpanEnds(text);
  const marks = /\\.|`+|<[a-z][a-z\d+.-]{1,31}:[^\s<>]*>|!?\[|\]/gi;
  const placed = (start: number, end: number): Range => ({ start: offset + start, end: offset + end });
  let lastLinkStart = -1;

  for (let mark = marks.exec(text); mark; mark = marks.exec(text)) {
    if (mark[0].startsWith("`")) marks.lastIndex = codeEnd(mark.index) ?? marks.lastIndex;
    if (mark[0] === "[" || mark[0] === "![") opened.push({ start: mark.index, picture: mark[0] === "![" });
    const opening = mark[0] === "]" ? opened.pop() : undefined;
    // A link cannot hold another link.
    if (!opening || (!opening.picture && opening.start < lastLinkStart)) continue;

    const labelStart = opening.start + (opening.picture ? 2 : 1);
    const inline = inlineTarget(text, mark.index + 1);
    REFERENCE.lastIndex = mark.index + 1;
    const reference = inline ? null : REFERENCE.exec(text);
    const name = reference?.[1] || (mark.index - labelStart <= LONGEST_LABEL ? text.slice(labelStart, mark.index) : "");
    const defined = inline || name.includes("[") ? undefined : definitions.get(utils.normalizeReference(name));
    const target = inline ? placed(inline.start, inline.end) : defined;
    if (!target) continue;

    marks.lastIndex = inline?.after ?? mark.index + 1 + (reference?.[0].length ?? 0);
    const label = placed(labelStart, mark.index);
    links.push({ ...placed(opening.start, marks.lastIndex), picture: opening.picture, label, target });
    if (!opening.picture) lastLinkStart = opening.start;
  }
  return links;
}

/** Reads `(destination "title")`. */
function inlineTarget(text: string, at: number): (Range & { after: number }) | undefined {
  if (text[at] !== "(") return undefined;
  const start = afterGap(text, at + 1);
  const destination = helpers.parseLinkDestination(text, start, text.length);
  const end = destination.ok ? destination.pos : start;
  let next = afterGap(text, end);
  const title = next > end ? helpers.parseLinkTitle(text, next, text.length) : undefined;
  if (title?.ok) next = afterGap(text, title.pos);
  return text[next] === ")" ? { start, end, after: next + 1 } : undefined;
}

function afterGap(text: string, at: number): number {
  GAP.lastIndex = at;
  return at + (GAP.exec(text)?.[0].length ?? 0);
}
