import { findMentions } from "@tenvotes/contract";

export interface TextWithCaret {
  text: string;
  caret: number;
}

/** Writes `@username` over a stretch of text, set apart by spaces, with the caret after it. */
export function insertMention(
  text: string,
  { start, end }: { start: number; end: number },
  username: string,
): TextWithCaret {
  const before = text.slice(0, start);
  const gap = before === "" || text[start] === "@" || /\s/.test(before.slice(-1)) ? "" : " ";
  const head = `${before}${gap}@${username} `;
  return { text: head + text.slice(end).replace(/^ /, ""), caret: head.length };
}

/** Adds `@username` at the end, unless the text names that person already. Nothing typed is replaced but a bare `@`. */
export function appendMention(text: string, username: string): TextWithCaret {
  const named = findMentions(text).some(({ name }) => name.toLowerCase() === username.toLowerCase());
  if (named) return { text, caret: text.length };
  const start = /(^|\s)@$/.test(text) ? text.length - 1 : text.length;
  return insertMention(text, { start, end: text.length }, username);
}
