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

/** What an element lies in. Markdown has no link within a link, and no emphasis within the same. */
type Around = { indents: number; marks: string[] };

/** Quotes and lists nested deeper are read as plain blocks. */
const DEEPEST_INDENT = 4;

/** One that begins a line makes a task of the label after it. */
const LONE_CHECKBOX = /^(\[[ x]\])\uFDD0[\s\uFDD0]*/gm;

export function convertHtml(text: string, context: Context): string {
  // Markdown cannot end an emphasis and start the same again, and reads "!" before a link as a picture.
  const joined = text.replace(/<\/(b|strong|i|em)><\1>/gi, "").replace(/(?<!\\)!(?=<a\s)/gi, "\\!");
  return renderNodes(parseHtml(joined, context), context, { indents: 0, marks: [] }).replace(LONE_CHECKBOX, "- $1 ");
}

function renderNodes(nodes: HtmlNode[], context: Context, around: Around): string {
  return nodes.map((node) => (typeof node === "string" ? node : renderElement(node, context, around))).join("");
}

function renderElement(element: HtmlElement, context: Context, around: Around): string {
  const { name, children } = element;
  const { mask } = context;
  const nested = { blockquote: quote, ul: list, ol: list, table }[name];
  if (nested && around.indents < DEEPEST_INDENT)
    return nested(element, (nodes) => renderNodes(nodes, context, { ...around, indents: around.indents + 1 }), mask);

  const own = name === "a" && element.attributes.href ? "[" : EMPHASIS[name];
  const repeated = own !== undefined && around.marks.includes(own);
  const text = renderNodes(children, context, own && !repeated ? { ...around, marks: [...around.marks, own] } : around);
  if (repeated && !BLOCK_ELEMENTS.has(name)) return REMOVED + text;
  const mark = repeated ? undefined : EMPHASIS[name];
  if (!BLOCK_ELEMENTS.has(name)) return mark ? emphasize(text, mark, element) : renderInline(element, text, context);
  if (name === "hr") return mask.block("---");
  if (/^(?:h\d|title)$/.test(name) && !mask.openBlocks(text).includes(CODE_LINE)) {
    const heading = oneLine(text, mask);
    return mask.block(heading && `${"#".repeat(Number(name[1]) || 1)} ${heading}`);
  }
  const flowed = mark || name === "p" ? joinFirstLines(text) : text;
  // A label that is markdown already may have emphasis of its own, which would come apart.
  const marked =
    mark && !children.some((child) => typeof child === "string" && child.includes("*"))
      ? emphasize(flowed, mark, { before: "", after: "" })
      : flowed;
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
      if (attributes.type === "checkbox") return ("checked" in attributes ? "[x]" : "[ ]") + REMOVED;
      reportMarkup(context, "dropped_markup", `<${name}>`);
  }
  return REMOVED + text + REMOVED;
}

/** In HTML a line end is a space, and "1." starts no list. After an empty line, or at a fence or a list, markdown takes over again. */
function joinFirstLines(text: string): string {
  const end = text.search(/\n[ \t>]*(?:[\n\uFDD4]|[-*+] |$)|\uFDD3/);
  const first = end < 0 ? text : text.slice(0, end);
  const lines = first.split(/\n[ \t>]*/).map((line, index, all) => (index < all.length - 1 ? line.trimEnd() : line));
  const joined = lines.join(" ").replace(/^(\d*)((?<=\d)[.)]|(?<!\d)[#*+-])(?=#* )/, "$1\\$2");
  return joined + text.slice(first.length);
}
