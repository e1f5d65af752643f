/** Further than this from the start of its line, a place is in the middle of it. */
const REACH = 80;

/** The marks of the quotes, list items and footnote that a line lies in. */
export const LINE_PREFIX = /^(?:[ \t]*(?:>|(?:[-*+]|\d{1,9}[.)]|\[\^[^\s\]]+\]:)(?=[ \t]))){0,20}[ \t]*/;

/** What comes before a place on its line, if that is only such marks. */
export function prefixBefore(text: string, at: number): string | undefined {
  if (at > 0 && !" \t\n>".includes(text.charAt(at - 1))) return undefined;
  const before = text.slice(Math.max(0, at - REACH), at);
  const lineStart = before.lastIndexOf("\n") + 1;
  if (lineStart === 0 && at > REACH) return undefined;
  const line = before.slice(lineStart);
  return LINE_PREFIX.exec(line)?.[0] === line ? line : undefined;
}

/** The prefix of the lines that go on with the same list item or quote. */
export function continuation(prefix: string): string {
  return prefix && prefix.replace(/\[\^.*\]:[ \t]*/, "    ").replace(/[^>\t]/g, " ");
}

/** Empty, apart from the marks of a quote. */
export function isBlank(line: string): boolean {
  return /^[ \t>]*$/.test(line);
}
