const WIDE = /[\u2E80-\u9FFF\uAC00-\uD7A3\uF900-\uFAFF\uFF00-\uFF60]/g;
/** Chinese and Japanese, which put no space between words. Korean does. */
export const UNSPACED = /[\u2E80-\u312F\u3190-\u9FFF\uF900-\uFAFF\uFF00-\uFF60]/;

/** No editor wraps at fewer columns. */
export const NARROWEST = 38;

/** The columns that a line takes in a text editor. */
export function widthOf(line: string): number {
  return line.length + (line.match(WIDE)?.length ?? 0);
}

export function endsSentence(line: string): boolean {
  return /[.!?…。！？؟।][)\]"'»”’」*_]*(?:\[\^\w+\])?$/.test(line.slice(-20));
}

export function endsWithPunctuation(line: string): boolean {
  return endsSentence(line) || /[,;:，、；：،]$/.test(line);
}

export function startsWithCapital(line: string): boolean {
  return /^[*_"'«“„—–\s-]{0,4}\p{Lu}/u.test(line);
}

/** The columns of what an editor would not have split at the start of a line. */
export function firstWordWidth(line: string): number {
  return UNSPACED.test(line.charAt(0)) ? 2 : widthOf(line.split(" ", 1)[0] ?? "");
}

/** What writers put before a paragraph: spaces, a tab, or the wide spaces of typography. */
export const INDENT = /^(?:[ \u00A0]{2}|[\t\u2003\u3000])[ \t\u00A0\u2003\u3000]*(?=\S)/m;
