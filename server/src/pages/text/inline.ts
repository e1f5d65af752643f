import { classifyLink } from "@tenvotes/contract";
import { findPicture, inlineText, type Token } from "@tenvotes/contract/markdown";

import { attributes, markup, type Content, type Markup } from "../markup";
import { TEXTS } from "../texts";
import type { TextContext } from "./context";
import { pictureHtml } from "./picture";
import type { TextNode } from "./tree";

const BREAK = markup`<br>`;
/** Keeps a footnote's mark on the line of the word before it. */
const WORD_JOINER = "\u2060";

/** Undefined where the address must not open. */
function linkTo(href: string, { publicUrl, origin, articleUrl }: TextContext): Markup | undefined {
  const target = classifyLink(href, publicUrl);
  if (target.kind === "none") return undefined;
  if (target.kind === "heading") return markup`href="${articleUrl}#${target.id}"`;
  return markup`href="${target.kind === "page" ? origin + target.path : target.url}" rel="nofollow ugc"`;
}

function linkHtml({ token, children }: TextNode, context: TextContext): Content {
  const href = token.attrGet("href") ?? "";
  const role = token.attrGet("role");
  const words = children.map((child) => wordsHtml(child, context, true));
  const target = linkTo(href, context);
  if (!target) return words;
  if (!role) return markup`<a ${target}>${words.some(Boolean) ? words : href}</a>`;
  const texts = TEXTS[context.language];
  const number = children[0]?.token.content.replace(/\D/g, "");
  const label = `${role === "doc-backlink" ? texts.backToText : texts.footnote} ${number}`.trim();
  return markup`<a ${target}${attributes({ id: token.attrGet("id"), role, "aria-label": label })}>${WORD_JOINER}${words}</a>`;
}

/** Any image but an upload is a link: it could be a tracker. */
function imageHtml(token: Token, context: TextContext, isInLink: boolean): Content {
  const source = token.attrGet("src") ?? "";
  if (findPicture(context.pictures, source)) return null;
  const target = linkTo(source, context);
  const label = inlineText(token.children) || (target ? source : TEXTS[context.language].picture);
  return target && !isInLink ? markup`<a ${target}>${label}</a>` : label;
}

function wordsHtml(node: TextNode, context: TextContext, isInLink = false): Content {
  const { type, tag, nesting, content } = node.token;
  if (type === "softbreak" || type === "hardbreak") return BREAK;
  if (type === "code_inline") return markup`<code>${content}</code>`;
  if (type === "link_open") return linkHtml(node, context);
  if (type === "image") return imageHtml(node.token, context, isInLink);
  if (nesting === 0) return content;
  return markup`<${tag}>${node.children.map((child) => wordsHtml(child, context, isInLink))}</${tag}>`;
}

function picturesIn({ token, children }: TextNode, context: TextContext): Markup[] {
  if (token.type !== "image") return children.flatMap((child) => picturesIn(child, context));
  const picture = findPicture(context.pictures, token.attrGet("src") ?? "");
  return picture ? [pictureHtml(picture, inlineText(token.children).trim(), context)] : [];
}

function withoutOuterBreaks(run: Content[]): Content[] {
  const words = run.map((part) => part !== BREAK && Boolean(typeof part === "string" ? part.trim() : part));
  return run.slice(words.indexOf(true), words.lastIndexOf(true) + 1);
}

/** As in the app, a picture ends one run of text and the next begins after it. `enclose` makes a run an element. */
export function inlineHtml(nodes: TextNode[], context: TextContext, enclose: (run: Content) => Markup): Markup[] {
  const parts: Markup[] = [];
  let run: Content[] = [];
  nodes.forEach((node, index) => {
    run.push(wordsHtml(node, context));
    const pictures = picturesIn(node, context);
    if (pictures.length === 0 && index < nodes.length - 1) return;
    const words = withoutOuterBreaks(run);
    if (words.length > 0) parts.push(enclose(words));
    parts.push(...pictures);
    run = [];
  });
  return parts;
}
