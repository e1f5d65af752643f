/** Upper bounds in ems on the letters of Inter Bold, of code and of the system's fallbacks. The first match counts. */
const LETTER_WIDTHS: [RegExp, number][] = [
  [/[ !'(),.:;Iijlfrt]/, 0.62],
  [/[\u0633-\u0638\u0641\u0900-\u1CFF\u2600-\u{10FFFF}]/u, 1.3],
  [/[MWmwÆŒæœЖМФШЩЫЮЉЊжмфшщыюљњ@%№…—←-⇿]/, 1.1],
  [/[a-zà-ÿа-яё\d]/, 0.7],
];
const OTHER_LETTER = 0.84;
/** Real text is this much narrower than its upper bound. */
const USUAL_SHARE = 0.85;
/** In ems. A longer word, such as an address, may break. */
const COLUMN = { longestWord: 22, widest: 16, narrowestForSentences: 6.5 };
const SHARE_WHEN_SCROLLING = 0.5;
/** A line may break at a space, and between any two Chinese or Japanese letters. */
const BREAK = /[ \n]|(?<=[\u3000-\u9FFF])/;

function widthOf(text: string): number {
  let width = 0;
  for (const letter of text) width += LETTER_WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? OTHER_LETTER;
  return width;
}

function sum(widths: number[]): number {
  return widths.reduce((total, width) => total + width, 0);
}

interface Room {
  width: number;
  fontSize: number;
  /** Of a cell, on both sides together. */
  padding: number;
}

/**
 * Rows are laid out one by one, so the columns get their widths beforehand. They give way to fit the room, but never
 * below their longest word: then the table scrolls.
 */
export function columnWidths(rows: string[][], { width, fontSize, padding }: Room): number[] {
  const columns = (rows[0] ?? []).map((_, column) => {
    let [word, line] = [1, 1];
    for (const { [column]: text = "" } of rows) {
      const words = text.split(BREAK).map(widthOf);
      word = words.reduce((longest, next) => Math.max(longest, Math.min(next, COLUMN.longestWord)), word);
      line = Math.max(line, (sum(words) + (words.length - 1) / 3) * USUAL_SHARE);
    }
    const upTo = (most: number): number => Math.max(word, Math.min(line, most)) * fontSize + padding;
    return { least: upTo(COLUMN.narrowestForSentences), wanted: upTo(COLUMN.widest) };
  });
  const spare = width - sum(columns.map(({ least }) => least));
  const asked = sum(columns.map(({ least, wanted }) => wanted - least));
  const granted = spare < 0 ? SHARE_WHEN_SCROLLING : spare >= asked ? 1 : spare / asked;
  return columns.map(({ least, wanted }) => Math.floor(least + (wanted - least) * granted));
}
