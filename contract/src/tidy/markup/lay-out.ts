import { continuation, LINE_PREFIX } from "./line-start";
import { LINE_BREAK, type Mask, PARAGRAPH_BREAK, REMOVED, TABLE_ROW } from "./mask";

const MARKS = new RegExp(`[${REMOVED}${LINE_BREAK}${PARAGRAPH_BREAK}]`);
const BREAKS = new RegExp(`[\\s${LINE_BREAK}${PARAGRAPH_BREAK}]+`, "g");
const REMOVALS = new RegExp(`( ?)${REMOVED}[${REMOVED} ]*`, "g");
const PARAGRAPH_END = new RegExp(`${PARAGRAPH_BREAK}|${LINE_BREAK} *${LINE_BREAK}`);
/** Two spaces are a break in any markdown, and tell the next step to leave the line alone. */
const HARD_BREAK = "  ";

/** For the places that cannot hold a line end: a heading, a cell, a link's text. */
export function oneLine(text: string, mask: Mask): string {
  return closeUp(mask.openBlocks(text))
    .replace(BREAKS, (gap) => (gap === "\u00A0" ? gap : " "))
    .trim();
}

function closeUp(text: string): string {
  return text.replace(REMOVALS, (gap, before: string) => before || (gap.includes(" ") ? " " : ""));
}

/** Turns the marks that conversion left into lines, each within the list or quote that it was in. Other lines stay. */
export function layOut(text: string, mask: Mask): string {
  if (!MARKS.test(text)) return text;
  const lines: string[] = [];
  let inList = false;
  /** What the next line of text has to follow: an empty line, or a line that went away. */
  let pending: "gap" | "removal" | undefined;
  const afterGap = (): boolean => isBlank(lines.at(-1) ?? "");

  function push(line: string, prefix: string): void {
    if (pending === "gap" && !afterGap()) lines.push(continuation(prefix).trimEnd());
    lines.push(line);
    pending = undefined;
  }

  for (const line of text.split("\n")) {
    if (isBlank(line)) {
      if (!pending || !afterGap()) lines.push(line);
      continue;
    }
    const written = LINE_PREFIX.exec(line)?.[0] ?? "";
    const startsItem = /[^\s>]/.test(written);
    inList = startsItem || (inList && written !== "");
    const prefix = inList || written.includes(">") ? written : "";
    const rest = line.slice(written.length);
    if (startsItem && lines.length > 0 && pending === "gap" && LINE_PREFIX.exec(lines.at(-1) ?? "")?.[0])
      pending = undefined;

    if (!MARKS.test(line)) push(pending ? prefix + rest : line, prefix);
    else if (rest.endsWith(TABLE_ROW) || /^#{1,6} /.test(rest)) push(prefix + oneLine(rest, mask), prefix);
    else {
      let lead = prefix;
      closeUp(rest)
        .split(PARAGRAPH_END)
        .forEach((part, index) => {
          if (index > 0 && !(startsItem && lead === prefix)) pending = "gap";
          for (const partLine of linesOf(part, mask)) {
            push(partLine === "" ? lead.trimEnd() : lead + partLine, prefix);
            lead = continuation(prefix);
          }
        });
      if (lead === prefix && closeUp(rest).trim() === LINE_BREAK) pending = "gap";
      else if (rest.replace(BREAKS, "").replaceAll(REMOVED, "") === "") pending ??= "removal";
    }
  }
  return lines.join("\n");
}

function linesOf(part: string, mask: Mask): string[] {
  const pieces = part.split(LINE_BREAK).map((piece) => piece.trim());
  const text = pieces.filter(Boolean).join(`${HARD_BREAK}\n`);
  if (text === "") return [];
  const broken = pieces.at(-1) === "" || part.endsWith(HARD_BREAK);
  return (mask.openBlocks(text) + (broken ? HARD_BREAK : "")).split("\n");
}

function isBlank(line: string): boolean {
  return /^[ \t>]*$/.test(line);
}
