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
