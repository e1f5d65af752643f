const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const PAIR_OR_LONE_SURROGATE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

export function countCodePoints(text: string): number {
  return text.replace(SURROGATE_PAIR, "_").length;
}

/** Text as it is stored: no byte order mark, LF line ends, and nothing that UTF-8 cannot hold. */
export function cleanText(text: string): string {
  return text
    .replace(/^\uFEFF+/, "")
    .replace(/\r\n?/g, "\n")
    .replace(PAIR_OR_LONE_SURROGATE, (match) => (match.length === 2 ? match : "\uFFFD"));
}

export function cleanTrimmedText(text: string): string {
  return cleanText(text).trim();
}

export function cleanSingleLine(text: string): string {
  return cleanTrimmedText(text).replace(/\n+/g, " ");
}

/** Anything but white space, control codes, Unicode's default-ignorables, and the blanks of Braille and of music. */
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\u0001-\u001F\u007F-\u009F\u2800\uFFF9-\uFFFC\u{1D159}]/u;

export function isBlankText(text: string): boolean {
  return !VISIBLE.test(text);
}
