import { LIMITS } from "@tenvotes/contract";

const WORDS_A_MINUTE = 200;
/** Enough to show whether the text goes on. */
const OPENING = new RegExp(`^(?:\\s*\\S){0,${LIMITS.excerpt + 1}}`, "u");

/** The start of a plain text, on one line. A cut falls between words where there are any near it. */
export function excerptOf(text: string): string {
  const line = (OPENING.exec(text)?.[0] ?? "").replace(/\s+/g, " ").trim();
  if (line.length <= LIMITS.excerpt) return line;
  const start = line.slice(0, LIMITS.excerpt);
  return `${start.replace(/ \S{0,30}$|.$/u, "")}…`;
}

export function minutesOf(wordCount: number): number {
  return Math.max(1, Math.round(wordCount / WORDS_A_MINUTE));
}
