export interface UrlSpan {
  start: number;
  end: number;
  /** Null for a URL that is shown but never opened. */
  href: string | null;
}

// The lookbehind lets a match start only where a run starts, which keeps the search linear.
const URL_IN_TEXT = /(?<![a-z0-9.+-])(?:[a-z0-9.+-]+:\/\/|mailto:|www\.|(?:[a-z0-9-]+\.)+[a-z]{2,}\/)[^\s<>«»"]+/gi;
const SCHEME_START = /https?:\/\//i;
const SENTENCE_PUNCTUATION = ".,;:!?'…]}";

export function isOpenableLink(href: string): boolean {
  return /^(?:https?:\/\/|mailto:)/i.test(href);
}

/** Leaves out the punctuation of the sentence around a URL, but not brackets that the URL opened. */
function withoutTrailingPunctuation(url: string): string {
  let unopened = url.split(")").length - url.split("(").length;
  let end = url.length;
  for (; end > 0; end--) {
    const last = url.charAt(end - 1);
    if (last === ")" && unopened > 0) unopened--;
    else if (!SENTENCE_PUNCTUATION.includes(last)) break;
  }
  return url.slice(0, end);
}

function hrefOf(url: string): string | null {
  if (isOpenableLink(url)) return url;
  return /^www\./i.test(url) ? `https://${url}` : null;
}

export function findUrls(text: string): UrlSpan[] {
  return Array.from(text.matchAll(URL_IN_TEXT), (match) => {
    // "see...https://example.org" has no space before its scheme.
    const glued = hrefOf(match[0]) ? 0 : Math.max(0, match[0].search(SCHEME_START));
    const url = withoutTrailingPunctuation(match[0].slice(glued));
    const start = match.index + glued;
    return { start, end: start + url.length, href: hrefOf(url) };
  });
}
