import {
  endsSentence,
  endsWithPunctuation,
  firstWordWidth,
  NARROWEST,
  startsWithCapital,
  UNSPACED,
} from "./line-shape";

/** `text` is without the marks of a list or quote and the spaces around it; `width` counts those marks. */
export type Line = { text: string; width: number; explicitBreak: boolean };

/** Editors mostly wrap between these widths. Most verse is narrower, and a paragraph typed on a phone is wider. */
const USUAL = 60;
const WIDEST = 125;

const PICTURE_LINE = /^\[?!\[.*[)\]]$/;
const LABELLED = /^(?:\*\*|__)[^*_]{1,40}(?::(?:\*\*|__)|(?:\*\*|__):)|^: /;
const BOLD_LINE = /^(\*\*|__)[^*_]+\1:?$/;
const TYPED_ITEM = /^(?:[•·▪◦|]|\p{Extended_Pictographic}|\d{1,3}[.)] |[a-zа-я]\) |\$\$|\\(?:begin|end)\{)/u;

type Break = { line: Line; next: Line };

function breaksOf(lines: Line[]): Break[] {
  return lines.flatMap((line, index) => {
    const next = lines[index + 1];
    return next ? [{ line, next }] : [];
  });
}

/** A break that no width explains. */
function isMeant({ line, next }: Break): boolean {
  if (line.explicitBreak || line.text.endsWith("$$") || BOLD_LINE.test(line.text)) return true;
  if (PICTURE_LINE.test(line.text) || PICTURE_LINE.test(next.text)) return true;
  if (/^[—–] \p{Lu}/u.test(next.text)) return true;
  return LABELLED.test(next.text) || TYPED_ITEM.test(next.text);
}

function isFull({ line, next }: Break, width: number): boolean {
  return line.width + 1 + firstWordWidth(next.text) > width;
}

function isMidSentence({ line, next }: Break): boolean {
  return !endsSentence(line.text) && !startsWithCapital(next.text);
}

function share<T>(items: T[], test: (item: T) => boolean): number {
  return items.filter(test).length / items.length;
}

/** The width at which a paragraph was wrapped, if its shape leaves no doubt that it was. */
export function wrappedWidth(lines: Line[]): number | undefined {
  if (lines.every((line) => line.width < NARROWEST)) return undefined;
  const breaks = breaksOf(lines).filter((found) => !isMeant(found));
  // A long address overflows any width.
  const measured = breaks.map(({ line }) => line).filter(({ text }) => !text.includes("://") || text.length < USUAL);
  const width = measured.reduce((most, line) => Math.max(most, line.width), 0);
  if (width < NARROWEST || width > WIDEST || (lines.at(-1)?.width ?? 0) > WIDEST * 2) return undefined;
  if (share(breaks, (found) => isFull(found, width * 0.9)) < 0.8 || share(breaks, isMidSentence) < 0.5)
    return undefined;

  // Verse in lower case has even lines too, but they end where its phrases do, and it seldom reads as sentences.
  const text = lines.map((line) => line.text).join(" ");
  const punctuated = share(breaks, ({ line }) => endsWithPunctuation(line.text));
  const sentences = !/^\p{Ll}/u.test(text) && endsWithPunctuation(text);
  if (width < USUAL) {
    const exact = breaks.every((found) => isFull(found, width));
    return exact && sentences && breaks.length >= (UNSPACED.test(text) ? 2 : 4) && punctuated <= 0.25
      ? width
      : undefined;
  }
  if (breaks.length === 1)
    return sentences && punctuated === 0 && (lines.at(-1)?.width ?? 0) <= width + 10 ? width : undefined;
  return punctuated <= 0.5 && (sentences || width >= 70) ? width : undefined;
}

/** Short lines, or lines that all begin with a capital although their sentences run on. */
function isVerse(lines: Line[], breaks: Break[], generated: boolean): boolean {
  const runOn = breaks.some(({ line }) => !endsSentence(line.text) && !line.text.endsWith(":"));
  const sentences = generated && lines.every((line) => endsSentence(line.text) || line.text.endsWith(":"));
  const short = !sentences && lines.every((line) => line.width < USUAL - 5);
  const capitals = lines.every((line) => startsWithCapital(line.text) && line.width < WIDEST);
  return short || (runOn && capitals && lines.length > 2);
}

/**
 * For each line but the last, whether it goes on in the next. `usualWidth` is the width at which the rest of the text
 * is wrapped. A generator would have joined every line, so in its files only verse and the like keep theirs.
 */
export function findSoftBreaks(lines: Line[], usualWidth: number | undefined, generated: boolean): boolean[] {
  const own = wrappedWidth(lines);
  const width = own ?? usualWidth;
  if (width === undefined && !generated) return [];
  const breaks = breaksOf(lines);
  const fillsUsualWidth =
    usualWidth && usualWidth >= USUAL && breaks.every((found) => isFull(found, usualWidth * 0.95));
  const verse = !own && !fillsUsualWidth && isVerse(lines, breaks, generated);
  return breaks.map((found) => {
    const { line, next } = found;

    if (splitsLink(found) && !line.explicitBreak) return true;
    if (verse || isMeant(found)) return false;
    if (generated) return line.width >= NARROWEST ? !isListed(found) : endsSentence(line.text) || isMidSentence(found);
    if (line.width > WIDEST && !line.text.includes("://")) return false;
    return isFull(found, (width ?? WIDEST) * 0.85) || (isMidSentence(found) && !/^\[|^https?:/.test(next.text));
  });
}

function splitsLink({ line, next }: Break): boolean {
  return line.text.lastIndexOf("[") > line.text.lastIndexOf("]") && /^[^[\]]*\][([]/.test(next.text);
}

/** One link a line. */
function isListed({ line, next }: Break): boolean {
  return [line, next].every(({ text }) => /^(?:\[[^[\]]*\]\([^\s]*\)|<?https?:\S+)$/.test(text));
}
