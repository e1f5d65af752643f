import { isOpenableLink } from "@tenvotes/contract";

import { lineAt, trimmedSpan } from "./lines";
import { applySplices, caretAt, type SelectedText, type Span } from "./splices";

const ADDRESS_START = "https://";
const LINK = /(!?)\[([^[\]]*)\]\(((?:[^()\s]|\([^()\s]*\))*)\)/g;

function replace({ text }: SelectedText, span: Span, insert: string, selection: Span): SelectedText {
  return { ...applySplices({ text, selection }, [{ ...span, insert }]), selection };
}

function withoutLink(selected: SelectedText): SelectedText | undefined {
  const { text, selection } = selected;
  const line = lineAt(text, selection.start);
  for (const { index, 0: link, 1: picture, 2: label, 3: address = "" } of line.text.matchAll(LINK)) {
    const span = { start: line.start + index, end: line.start + index + link.length };
    const within = span.start <= selection.start && selection.end <= span.end;
    if (!within || selection.start === span.end || selection.end === span.start) continue;
    if (picture) return selected;
    const words = label || (address === ADDRESS_START ? "" : address);
    return replace(selected, span, words, { start: span.start, end: span.start + words.length });
  }
  return undefined;
}

/** Makes a link and selects the part that is still to be typed. Inside a link, leaves only its words. */
export function toggleLink(selected: SelectedText): SelectedText {
  const unlinked = withoutLink(selected);
  if (unlinked) return unlinked;
  const { text, selection } = selected;
  const { start } = trimmedSpan(text, selection);
  const span = trimmedSpan(text, { start, end: Math.min(selection.end, lineAt(text, start).end) });
  const words = text.slice(span.start, span.end);
  if (words === "") return replace(selected, span, `[](${ADDRESS_START})`, caretAt(span.start + 1));
  if (isOpenableLink(words) && !/\s/.test(words))
    return replace(selected, span, `[](${words})`, caretAt(span.start + 1));
  const addressStart = span.end + "[](".length;
  const address = { start: addressStart, end: addressStart + ADDRESS_START.length };
  return replace(selected, span, `[${words}](${ADDRESS_START})`, address);
}
