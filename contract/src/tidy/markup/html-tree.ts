import { Parser } from "htmlparser2";

import type { Context } from "./context";
import { BLOCK_ELEMENTS, isHtmlElement, OPTIONAL_END } from "./element-names";
import { findTags, type Tag } from "./find-tags";
import { continuation, prefixBefore } from "./line-start";
import { REMOVED } from "./mask";

/** Text is markdown, as it was written. */
export type HtmlNode = string | HtmlElement;

export type HtmlElement = {
  name: string;
  attributes: Record<string, string | undefined>;
  children: HtmlNode[];
  /** The marks of the markdown list or quote that its lines lie in. */
  prefix: string;
  /** The characters on either side of it. */
  before: string;
  after: string;
};

/** Deeper elements keep only their text, so that nesting costs bounded time and stack. */
const DEEPEST = 24;

/** Only the tags go through the HTML parser, which closes what they leave open. The text between them stays as it is. */
export function parseHtml(text: string, { report, hasHtml }: Context): HtmlNode[] {
  const root: HtmlNode[] = [];
  const open: HtmlElement[] = [];
  const add = (node: HtmlNode): number => (open.at(-1)?.children ?? root).push(node);
  let [start, end] = [0, 0];

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        const own = BLOCK_ELEMENTS.has(name) ? prefixBefore(text, start) : undefined;
        const prefix = own === undefined ? (open.at(-1)?.prefix ?? "") : continuation(own);
        const element = { name, attributes, children: [], prefix, before: text.charAt(start - 1), after: "" };
        if (/^(?:iframe|embed|video|audio)$/.test(name)) report.change("embeds");
        else if (hasHtml) report.change("html");
        add(element);
        open.push(element);
      },
      onclosetag() {
        const element = open.pop();
        if (element) element.after = text.charAt(end);
      },
    },
    { recognizeSelfClosing: true },
  );

  for (const tag of findTags(text)) {
    if (!isMarkup(tag, text, end)) continue;
    if (tag.start > end) add(text.slice(end, tag.start));
    ({ start, end } = tag);
    const name = tag.name.toLowerCase();
    if (tag.closing ? !open.some((element) => element.name === name) && name !== "br" : open.length >= DEEPEST) {
      if (!tag.paired) report.change("html");
      add(REMOVED);
    } else if (tag.closing) parser.write(`</${name}>`);
    else
      parser.write(
        `<${name}${tag.attributes} ${tag.paired || (OPTIONAL_END.has(name) && !tag.selfClosing) ? "" : "/"}>`,
      );
  }
  add(text.slice(end));
  return root;
}

/** A tag without its partner is prose ("the <div> element", `Box<B>`), unless it has values or stands where markup does. */
function isMarkup(
  { name, attributes, paired, selfClosing, closing, start, end }: Tag,
  text: string,
  lastEnd: number,
): boolean {
  const lowerCase = name.toLowerCase();
  if (!isHtmlElement(lowerCase)) return false;
  if (paired || selfClosing || attributes.includes("=") || /^(?:br|hr|wbr)$/.test(lowerCase)) return true;
  const followsMarkup = (lastEnd > 0 && start === lastEnd) || prefixBefore(text, start) !== undefined;
  const endsLine = /^[ \t]*(?:\n|$)/.test(text.slice(end, end + 10));
  if (closing) return followsMarkup || text[end] === "<" || (endsLine && text[start - 1] !== " ");
  if (attributes !== "" || !BLOCK_ELEMENTS.has(lowerCase)) return false;
  return (followsMarkup && endsLine) || (text[end] !== " " && (followsMarkup || /^(?:p|li|t[dhr])$/.test(name)));
}
