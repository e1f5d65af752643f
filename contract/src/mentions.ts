import { LIMITS } from "./limits";
import { findUrls } from "./links";

/** `start` is at the `@`, and `end` is just past the name. */
export interface MentionSpan {
  start: number;
  end: number;
  name: string;
}

const AT_RUN = /@([A-Za-z0-9_]*)/g;
const ENDS_IN_WORD_OR_SIGN = /[\p{L}\p{N}_@/!#$%&*]\p{M}*$/u;
const ENDS_IN_SPACELESS_SCRIPT = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}ー]\p{M}*$/u;
const CONTINUES_THE_RUN = /^(?:@|:\/\/|[\p{Script=Latin}\p{Script=Cyrillic}\u0300-\u036F])/u;
/** Enough UTF-16 units to hold a letter with its accents, or `://`. */
const CONTEXT = 6;

function standsAlone(text: string, { start, end }: MentionSpan): boolean {
  const before = text.slice(Math.max(0, start - CONTEXT), start);
  if (ENDS_IN_WORD_OR_SIGN.test(before) && !ENDS_IN_SPACELESS_SCRIPT.test(before)) return false;
  return !CONTINUES_THE_RUN.test(text.slice(end, end + CONTEXT));
}

/** Every `@` that could begin a mention, with its run of name characters, however short. */
function findCandidates(text: string): MentionSpan[] {
  const urls = findUrls(text);
  const candidates: MentionSpan[] = [];
  let nextUrl = 0;
  for (const match of text.matchAll(AT_RUN)) {
    const span = { start: match.index, end: match.index + match[0].length, name: match[1] ?? "" };
    while ((urls[nextUrl]?.end ?? Infinity) <= span.start) nextUrl++;
    const insideUrl = (urls[nextUrl]?.start ?? Infinity) < span.end;
    if (!insideUrl && span.name.length <= LIMITS.usernameMax && standsAlone(text, span)) {
      candidates.push(span);
    }
  }
  return candidates;
}

export function findMentions(text: string): MentionSpan[] {
  return findCandidates(text).filter((span) => span.name.length >= LIMITS.usernameMin);
}

/** The different names that a text mentions, in lower case and in order of first use. */
export function mentionedNames(text: string): string[] {
  return [...new Set(findMentions(text).map((span) => span.name.toLowerCase()))];
}

/** The mention that is being typed at the caret; a bare `@` has an empty name. */
export function mentionAtCaret(text: string, caret: number): MentionSpan | null {
  return findCandidates(text).find((span) => span.start < caret && caret <= span.end) ?? null;
}
