import { applySplices, caretAt, insertion, type SelectedText, type Splice } from "./splices";

/** Until its upload ends, a picture stands in the body as `![](upload:<id>)`. */
export const UPLOAD_ID_LENGTH = 8;
const UPLOAD_ADDRESS = new RegExp(`\\]\\(upload:([a-z0-9]{${UPLOAD_ID_LENGTH}})(?=[)\\s])`, "g");

export function uploadIdsIn(body: string): string[] {
  return [...new Set(Array.from(body.matchAll(UPLOAD_ADDRESS), (match) => match[1] ?? ""))];
}

/** Puts a picture in a paragraph of its own, after any selected words, which stay in the text. */
export function insertPicture(selected: SelectedText, uploadId: string): SelectedText {
  const { text } = selected;
  const start = selected.selection.end;
  const before = text.slice(Math.max(0, start - 2), start);
  const breaksBefore = start === 0 || before === "\n\n" ? "" : before.endsWith("\n") ? "\n" : "\n\n";
  const insert = `${breaksBefore}![](upload:${uploadId})\n\n`;
  const inserted = applySplices(selected, [insertion(start, insert)]);
  return { ...inserted, selection: caretAt(start + insert.length) };
}

/** The splices that give each finished upload its real address. */
export function addressSplices(body: string, pathOf: (uploadId: string) => string | null | undefined): Splice[] {
  return Array.from(body.matchAll(UPLOAD_ADDRESS)).flatMap(({ index, 0: address, 1: uploadId = "" }) => {
    const path = pathOf(uploadId);
    return path ? { start: index + "](".length, end: index + address.length, insert: path } : [];
  });
}

/** Takes the mark away. Words of its description stay, as text. */
export function removePicture(selected: SelectedText, uploadId: string): SelectedText {
  // The opening is optional, so that a mark that was damaged by typing can be removed too.
  const marks = new RegExp(`(?:!?\\[([^[\\]\\n]*))?\\]\\(upload:${uploadId}(?: "[^"\\n]*")?\\)?(\\n{0,2})`, "g");
  const splices = Array.from(selected.text.matchAll(marks), ({ index, 0: mark, 1: words, 2: lineBreaks }) => ({
    start: index,
    end: index + mark.length,
    insert: words ? words + lineBreaks : "",
  }));
  return applySplices(selected, splices);
}
