import { type Context, reportMarkup } from "./context";
import { BLOCK_ELEMENTS } from "./element-names";
import { list, quote, table } from "./html-blocks";
import { embed, emphasize, link, picture, shifted } from "./html-inline";
import { type HtmlElement, type HtmlNode, parseHtml } from "./html-tree";
import { oneLine } from "./lay-out";
import { CODE_LINE, LINE_BREAK, PARAGRAPH_BREAK, REMOVED } from "./mask";

const EMPHASIS: Record<string, string> = {
  ...{ b: "**", strong: "**", mark: "**", summary: "**", dt: "**", legend: "**" },
  ...{ i: "*", em: "*", cite: "*", dfn: "*", var: "*", figcaption: "*", caption: "*" },
  ...{ s: "~~", del: "~~", strike: "~~" },
};

/** Quotes and lists nested deeper are read as plain blocks. */
const DEEPEST_INDENT = 6;

export function convertHtml(text: string, context: Context): string {
  // Markdown cannot end an emphasis and start the same again.
  const joined = text.replace(/<\/(b|strong|i|em)><\1>/gi, "");
  return renderNodes(parseHtml(joined, context), context, 0);
}

function renderNodes(nodes: HtmlNode[], context: Context, indents: number): string {
  return nodes.map((node) => (typeof node === "string" ? node : renderElement(node, context, indents))).join("");
}

function renderElement(element: HtmlElement, context: Context, indents: number): string {
  const { name, children } = element;
  const { mask } = context;
  const nested = { blockquote: quote, ul: list, ol: list, table }[name];
  if (nested && indents < DEEPEST_INDENT)
    return nested(element, (nodes) => renderNodes(nodes, context, indents + 1), mask);

  const text = renderNodes(children, context, indents);
  const mark = EMPHASIS[name];
  if (!BLOCK_ELEMENTS.has(name))
    return mark ? emphasize(text, mark, element) || REMOVED : renderInline(element, text, context);
  if (name === "hr") return mask.block("---");
  if (/^h\d$/.test(name) && !mask.openBlocks(text).includes(CODE_LINE)) {
    const heading = oneLine(text, mask);
    return mask.block(heading && `${"#".repeat(Number(name[1]))} ${heading}`);
  }
  const flowed = mark || name === "p" ? joinFirstLines(text) : text;
  // Emphasis inside the same emphasis would come apart.
  const marked = mark && !flowed.includes("*") ? emphasize(flowed, mark, { before: "", after: "" }) : flowed;
  return PARAGRAPH_BREAK + marked + PARAGRAPH_BREAK;
}

function renderInline(element: HtmlElement, text: string, context: Context): string {
  const { name, attributes } = element;
  switch (name) {
    case "br":
      return LINE_BREAK;
    case "a":
      return link(element, text, context.mask);
    case "img":
      return picture(element, context);
    case "iframe":
    case "embed":
    case "object":
    case "video":
    case "audio":
      return embed(element, text, context);
    case "kbd":
    case "samp":
    case "tt":
      return /^[^\n&*[\uFDD0-\uFDD7]+$/.test(text) ? context.mask.codeSpan(text) : text || REMOVED;
    case "q":
      return `“${text}”`;
    case "rt":
      return `(${text})`;
    case "rp":
      return REMOVED;
    case "sup":
      return shifted(text, "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾", "^") || REMOVED;
    case "sub":
      return shifted(text, "₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎", "_") || REMOVED;
    case "progress":
    case "meter":
      return text.trim() || [attributes.value, attributes.max].filter(Boolean).join("/") || REMOVED;
    case "input":
    case "canvas":
      if (attributes.type === "checkbox") return "checked" in attributes ? "[x]" : "[ ]";
      reportMarkup(context, "dropped_markup", `<${name}>`);
  }
  return REMOVED + text + REMOVED;
}

/** In HTML a line end is a space. After an empty line, or at a fence or a list, markdown takes over again. */
function joinFirstLines(text: string): string {
  const end = text.search(/\n[ \t>]*(?:[\n\uFDD4]|[-*+] |$)|\uFDD3/);
  const first = end < 0 ? text : text.slice(0, end);
  const lines = first.split(/\n[ \t>]*/).map((line, index, all) => (index < all.length - 1 ? line.trimEnd() : line));
  return lines.join(" ") + text.slice(first.length);
}
