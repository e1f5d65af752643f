export type Direction = "ltr" | "rtl";

/** The blocks of Hebrew, Arabic and the other right-to-left scripts, and the right-to-left mark. */
const RIGHT_TO_LEFT = /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC]|[\uD802\uD803\uD83A\uD83B][\uDC00-\uDFFF]/;
/** A reply begins with a Latin name, and many texts with an address. Neither says what language follows. */
const NAME_OR_ADDRESS = /@\w+|https?:\/\/\S*/g;
const LETTER = /[\p{L}\u061C\u200E\u200F]/u;
const DIRECTION_CONTROL = /[\u202A-\u202E\u2066-\u2069]/;
const ISOLATE_MARK = /[\u2066-\u2069]/g;
/** What ends a paragraph ends every isolate in it. */
const PARAGRAPH = /[^\n\r\u001C-\u001E\u0085\u2029]+/g;

const FIRST_STRONG_ISOLATE = "\u2068";
const END_OF_ISOLATE = "\u2069";

export function hasRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT.test(text);
}

/** The direction of a text's first letter, if it has one. */
export function firstDirection(text: string): Direction | undefined {
  const letter = LETTER.exec(text.replace(NAME_OR_ADDRESS, ""))?.[0];
  if (!letter) return undefined;
  return hasRightToLeft(letter) ? "rtl" : "ltr";
}

/** The direction of a title, comment or excerpt that stands on its own lines. */
export function directionOf(text: string): Direction {
  return (hasRightToLeft(text) && firstDirection(text)) || "ltr";
}

function isolateParagraph(text: string): string {
  let open = 0;
  const balanced = text.replace(ISOLATE_MARK, (mark) => {
    if (mark === END_OF_ISOLATE && open === 0) return "";
    open += mark === END_OF_ISOLATE ? -1 : 1;
    return mark;
  });
  return FIRST_STRONG_ISOLATE + balanced + END_OF_ISOLATE.repeat(open + 1);
}

/** Makes a user's text safe inside a sentence: nothing in it, unbalanced marks included, can turn the words around it. */
export function isolateDirection(text: string): string {
  return hasRightToLeft(text) || DIRECTION_CONTROL.test(text) ? text.replace(PARAGRAPH, isolateParagraph) : text;
}
