import { writeDestination } from "../rewrite-links";
import { type Context, reportMarkup } from "./context";
import { pageOfFrame } from "./embeds";
import type { HtmlElement } from "./html-tree";
import { oneLine } from "./lay-out";
import { LINE_PREFIX } from "./line-start";
import { CODE_LINE, type Mask, PARAGRAPH_BREAK, REMOVED } from "./mask";

const WORD = /[\p{L}\p{N}]/u;
/** What lies between breaks, without the spaces around it. */
const PHRASE = /[^\s\uFDD0-\uFDD3](?:[^\uFDD1-\uFDD3]*[^\s\uFDD0-\uFDD3])?/g;

/** Marks each line by itself, since emphasis can neither start at a space nor cross a paragraph. */
export function emphasize(text: string, mark: string, { before, after }: { before: string; after: string }): string {
  // Nor can it start or end between a letter and punctuation.
  const [afterWord, beforeWord] = [WORD.test(before), WORD.test(after)];
  function marked(phrase: string): string {
    if (/^[\uFDD4\uFDD6]/.test(phrase)) return phrase;
    const head = afterWord ? (/^[.,:;!?"'«“(—-]* ?/.exec(phrase)?.[0] ?? "") : "";
    const tail = beforeWord ? (/ ?[.,:;!?"'»”：。，—-]{0,5}$/.exec(phrase.slice(head.length))?.[0] ?? "") : "";
    const middle = phrase.slice(head.length, phrase.length - tail.length);
    return middle === "" ? phrase : head + mark + middle + mark + tail;
  }
  const lines = text.split("\n").map((line, number) => {
    const prefix = number === 0 ? "" : (LINE_PREFIX.exec(line)?.[0] ?? "");
    return prefix + line.slice(prefix.length).replace(PHRASE, marked);
  });
  return REMOVED + lines.join("\n");
}

function address(written: string | undefined): string {
  const source = (written ?? "").replaceAll(REMOVED, "").trim();
  return /^(?:javascript|data):/i.test(source) ? "" : source.replace(/^\/\//, "https://");
}

/** Parentheses that pair up need no encoding, and many addresses have them. */
function destination(source: string): string {
  return /^[^\s()<>\\`|]*\([^\s()<>\\`|]*\)[^\s()<>\\`|]*$/.test(source) ? source : writeDestination(source);
}

function plainLabel(text: string | undefined, mask: Mask): string {
  return oneLine(text ?? "", mask).replace(/[[\]<\\]/g, "\\$&");
}

export function link({ attributes }: HtmlElement, text: string, mask: Mask): string {
  const href = address(attributes.href);
  if (href === "" || mask.openBlocks(text).includes(CODE_LINE)) return REMOVED + text + REMOVED;
  const label = oneLine(text.replace(/\n[ \t>]*/g, " "), mask);
  // An empty link to a heading is the anchor that sites put beside it.
  if (label === "") return href.startsWith("#") ? REMOVED : bareLink(href);
  const balanced = label.split("[").length === label.split("]").length;
  const markdown = `[${balanced ? label : label.replace(/(?<!\\)[[\]]/g, "\\$&")}](${destination(href)})`;
  const edge = (character: string): string =>
    /\s/.test(character) ? `${REMOVED} ` : character === PARAGRAPH_BREAK ? character : "";
  return edge(text.charAt(0)) + markdown + edge(text.slice(-1));
}

function bareLink(href: string): string {
  return /^https?:/.test(href)
    ? `<${destination(href)}>`
    : `[${href.replace(/[[\]<\\]/g, "\\$&")}](${destination(href)})`;
}

export function picture({ attributes }: HtmlElement, context: Context): string {
  const source = address(attributes["data-src"] ?? attributes.src ?? attributes.srcset?.trim().split(/\s/)[0]);
  const alt = plainLabel(attributes.alt ?? attributes.title, context.mask);
  if (source !== "") return `![${alt}](${destination(source)})`;
  reportMarkup(context, "dropped_markup", `<img alt="${alt}">`);
  return alt || REMOVED;
}

/** What an embed shows in its place for old browsers is left out. */
export function embed({ name, attributes, children }: HtmlElement, text: string, context: Context): string {
  const inner = children.flatMap((child) =>
    typeof child !== "string" && /source|embed/.test(child.name) ? [child] : [],
  );
  const source = address(attributes.src ?? attributes["data-src"] ?? attributes.data ?? inner[0]?.attributes.src);
  if (source === "") {
    reportMarkup(context, "dropped_markup", `<${name}>`);
    return REMOVED + text;
  }
  const page = pageOfFrame(source);
  const title = plainLabel(attributes.title, context.mask);
  return title === "" ? bareLink(page) : `[${title}](${destination(page)})`;
}

/** Digits have raised and lowered forms. Without them, 10<sup>3</sup> would read as 103. */
export function shifted(text: string, forms: string, fallback: string): string {
  if (/^[\d+\-=()]+$/.test(text)) return text.replace(/./g, (mark) => forms.charAt("0123456789+-=()".indexOf(mark)));
  return /^(?:[a-z]|[a-z\d]+[+-][a-z\d]+)$/i.test(text) ? fallback + (text.length > 1 ? `(${text})` : text) : text;
}
