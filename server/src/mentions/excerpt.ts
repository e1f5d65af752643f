import type { MentionSpan } from "@tenvotes/contract";

const BEFORE = 60;
const AFTER = 120;

function charactersOf(text: string): string[] {
  return Array.from(text.replace(/\s+/g, " "));
}

/** The words around a mention, on one line. A cut falls between words where there are any. */
export function excerptAround(text: string, { start, end }: MentionSpan): string {
  const before = charactersOf(text.slice(0, start));
  const after = charactersOf(text.slice(end));
  const lead = before.slice(-BEFORE).join("");
  const tail = after.slice(0, AFTER).join("");
  return [
    before.length > BEFORE ? `…${lead.replace(/^\S* (?=\S)/, "")}` : lead,
    text.slice(start, end),
    after.length > AFTER ? `${tail.replace(/(?<=\S) \S*$/, "")}…` : tail,
  ].join("");
}
