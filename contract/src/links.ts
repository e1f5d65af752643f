export interface UrlSpan {
  start: number;
  end: number;
  /** Null for a URL that is shown but never opened. */
  href: string | null;
}

// The lookbehind lets a match start only where a run starts, which keeps the search linear.
const URL_IN_TEXT = /(?<![a-z0-9.+-])(?:[a-z0-9.+-]+:\/\/|mailto:|www\.|(?:[a-z0-9-]+\.)+[a-z]{2,}\/)[^\s<>«»"]+/gi;
// "see...https://example.org" has no space before its scheme.
const GLUED_TO_SCHEME = /^[a-z0-9.+-]+?(?=https?:\/\/)/i;
const SENTENCE_PUNCTUATION = ".,;:!?'…";
const BRACKETS = ["()", "[]", "{}"];

export function isOpenableLink(href: string): boolean {
  return /^(?:https?:\/\/|mailto:)/i.test(href);
}

/** Leaves out the punctuation of the sentence around a URL, but not brackets that the URL opened. */
function withoutTrailingPunctuation(url: string): string {
  const unopened = new Map(
    BRACKETS.map((pair) => [pair.charAt(1), url.split(pair.charAt(1)).length - url.split(pair.charAt(0)).length]),
  );
  let end = url.length;
  for (; end > 0; end--) {
    const last = url.charAt(end - 1);
    const spare = unopened.get(last) ?? 0;
    if (spare > 0) unopened.set(last, spare - 1);
    else if (!SENTENCE_PUNCTUATION.includes(last)) break;
  }
  return url.slice(0, end);
}

function hrefOf(url: string): string | null {
  if (/^(?:https?:\/\/|mailto:)$/i.test(url)) return null;
  if (isOpenableLink(url)) return url;
  return /^www\./i.test(url) ? `https://${url}` : null;
}

export function findUrls(text: string): UrlSpan[] {
  return Array.from(text.matchAll(URL_IN_TEXT), (match) => {
    const glued = GLUED_TO_SCHEME.exec(match[0])?.[0].length ?? 0;
    const url = withoutTrailingPunctuation(match[0].slice(glued));
    const start = match.index + glued;
    return { start, end: start + url.length, href: hrefOf(url) };
  });
}
