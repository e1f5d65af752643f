import { continuation, isBlank, LINE_PREFIX } from "./line-start";
import { LINE_BREAK, type Mask, PARAGRAPH_BREAK, REMOVED, TABLE_ROW } from "./mask";
import { Page } from "./page";

const MARKS = new RegExp(`[${REMOVED}${LINE_BREAK}${PARAGRAPH_BREAK}]`);
const BREAKS = new RegExp(`[ \\t\\n${LINE_BREAK}${PARAGRAPH_BREAK}]+`, "g");
const REMOVALS = new RegExp(` ?${REMOVED}[${REMOVED} ]*`, "g");
const EMPTY_EMPHASIS = new RegExp(`(?<!\\S)([*_]{1,2})${REMOVED}+\\1(?!\\S)`, "g");
const PARAGRAPH_END = new RegExp(`${PARAGRAPH_BREAK}+|${LINE_BREAK} *${LINE_BREAK}`);
/** Two spaces are a break in any markdown, and tell the step that joins lines to leave this one. */
const HARD_BREAK = "  ";

/** For the places that cannot hold a line end: a heading, a cell, a link's text. */
export function oneLine(text: string, mask: Mask): string {
  return closeUp(mask.openBlocks(text)).replace(BREAKS, " ").trim();
}

function closeUp(text: string): string {
  if (!text.includes(REMOVED)) return text;
  return text.replace(EMPTY_EMPHASIS, REMOVED).replace(REMOVALS, (gap) => (gap.includes(" ") ? " " : ""));
}

/** Turns the marks that conversion left into lines, each within the list or quote that it was in. Other lines stay. */
export function layOut(text: string, mask: Mask): string {
  if (!MARKS.test(text)) return text;
  const page = new Page();
  let inList = false;
  for (const line of text.split("\n")) {
    if (isBlank(line)) {
      page.addBlank(line);
      continue;
    }
    const written = LINE_PREFIX.exec(line)?.[0] ?? "";
    const startsItem = written !== "" && !isBlank(written);
    inList = startsItem || (inList && written !== "");
    // Outside a list, an indent before converted text would make it code.
    const prefix = inList || written.includes(">") ? written : "";
    const rest = line.slice(written.length);
    if (startsItem) page.startItem();

    if (!MARKS.test(rest)) page.add(page.pending ? prefix : written, rest);
    else if (rest.endsWith(TABLE_ROW) || /^#{1,6} /.test(rest)) page.add(prefix, oneLine(rest, mask));
    else addParagraphs(page, prefix, startsItem, closeUp(rest), mask);
  }
  return page.lines.join("\n");
}

function addParagraphs(page: Page, prefix: string, startsItem: boolean, text: string, mask: Mask): void {
  const following = continuation(prefix);
  let empty = true;
  text.split(PARAGRAPH_END).forEach((part, index) => {
    if (index > 0 && !(startsItem && empty)) page.pending = "gap";
    for (const line of linesOf(part, mask)) {
      page.add(empty ? prefix : following, line);
      empty = false;
    }
  });
  if (!empty) return;
  if (startsItem) page.keepMarker(prefix);
  page.pending = text.includes(LINE_BREAK) ? "gap" : (page.pending ?? "removal");
}

function linesOf(part: string, mask: Mask): string[] {
  if (part === "") return [];
  const pieces = part.split(LINE_BREAK).map((piece) => piece.trim());
  const text = pieces.filter(Boolean).join(`${HARD_BREAK}\n`);
  const broken = pieces.at(-1) === "" || part.endsWith(HARD_BREAK);
  return text === "" ? [] : (mask.openBlocks(text) + (broken ? HARD_BREAK : "")).split("\n");
}
