import { codeLanguageOf, inlineText, type Block, type Token, type TypedBlock } from "@tenvotes/contract/markdown";

import { attributes, markup, type Content, type Markup } from "../markup";
import { TEXTS } from "../texts";
import type { TextContext } from "./context";
import { inlineHtml } from "./inline";
import { pictureHtml } from "./picture";
import { treeOf, type TextNode } from "./tree";

function attributesOf(token: Token): Markup[] {
  return attributes(Object.fromEntries(token.attrs ?? []));
}

function codeHtml({ content, info }: Token, { highlight }: TextContext): Markup {
  const code = content.replace(/\n$/, "");
  const language = codeLanguageOf(info);
  const spans = language && highlight?.(code, language);
  const words = spans?.map(({ text, kind }) => (kind ? markup`<span class="${kind}">${text}</span>` : text));
  return markup`<pre class="sideways" tabindex="0" dir="ltr"><code>${words ?? code}</code></pre>`;
}

/** A paragraph, heading or cell. The title is the page's `h1`, so headings stand one level lower. */
function runsHtml({ token, children: [inline] }: TextNode, context: TextContext): Markup[] {
  const level = token.type === "heading_open" ? Number(token.tag.slice(1)) : 0;
  const tag = level ? `h${Math.min(level + 1, 6)}` : token.hidden || token.tag !== "p" ? "div" : "p";
  let id = token.attrGet("id");
  return inlineHtml(inline?.children ?? [], context, (run) => {
    const element = markup`<${tag}${attributes({ id, dir: token.attrGet("dir") })}>${run}</${tag}>`;
    id = null;
    return element;
  });
}

function taskBox({ token, children }: TextNode): Content {
  const task = token.attrGet("data-task");
  if (!task) return null;
  const label = inlineText(children[0]?.children[0]?.token.children) || task;
  return markup`<input type="checkbox" disabled aria-label="${label}"${task === "done" && " checked"}>`;
}

function nodeHtml(node: TextNode, context: TextContext): Content {
  const { token } = node;
  const { type, tag } = token;
  if (type === "fence" || type === "code_block") return codeHtml(token, context);
  if (type === "hr") return markup`<hr>`;
  if (type === "paragraph_open" || type === "heading_open") return runsHtml(node, context);
  const inside =
    tag === "th" || tag === "td" ? runsHtml(node, context) : node.children.map((child) => nodeHtml(child, context));
  if (tag === "li") return markup`<li${attributesOf(token)}>${taskBox(node)}<div class="item">${inside}</div></li>`;
  const start = token.attrGet("start");
  const counter = start !== null && markup` style="counter-reset:item ${Number(start) - 1}"`;
  const element = markup`<${tag}${attributesOf(token)}${counter}>${inside}</${tag}>`;
  return tag === "table" ? markup`<div class="sideways" tabindex="0"${attributesOf(token)}>${element}</div>` : element;
}

function typedHtml({ source, picturePaths }: TypedBlock, context: TextContext): Markup {
  const pictures = context.pictures.filter(({ displayUrl }) => picturePaths.includes(displayUrl));
  const notice = markup`<p class="notice">${TEXTS[context.language].tooComplex}</p>`;
  return markup`${notice}<pre class="typed">${"\n"}${source}</pre>${pictures.map((picture) => pictureHtml(picture, "", context))}`;
}

/** Gives one element for each view that the app draws, which is how the app finds the reader's place. */
export function blockHtml(block: Block, context: TextContext): Markup {
  if ("source" in block) return typedHtml(block, context);
  return markup`${block.footnote === 1 && markup`<hr>`}${treeOf(block.tokens).map((node) => nodeHtml(node, context))}`;
}
