import { Parser } from "htmlparser2";

import type { Edit } from "../edits";
import { type Context, reportMarkup } from "./context";
import { REMOVED } from "./mask";
import { RAW_TAG } from "./raw-sections";

/** `indent` is what comes before the opening tag on its line, where that is only the marks of a list or quote. */
type Found = { opening: string; inner: string; indent: string };
type Rule = { opening: RegExp; closing: RegExp; convert: (found: Found, context: Context) => string };

const RAW_LINE = /^[ \t]*\{%-?\s*(?:end)?raw\s*-?%\}[ \t]*(?:\n|$)/gm;

function element(name: string, convert: Rule["convert"]): Rule {
  // "The <script> tag", between two words, is prose.
  const opening = new RegExp(`(?!(?<=\\p{L} )<${name}> \\p{L})<${name}(?:\\s[^<>]*)?(?<!/)>`, "giu");
  return { opening, closing: new RegExp(`</${name}\\s*>`, "gi"), convert };
}

function liquid(names: string, convert: Rule["convert"]): Rule {
  const opening = new RegExp(`\\{%-?\\s*(?:${names})(?:\\s[^{}%]*)?-?%\\}`, "gi");
  return { opening, closing: new RegExp(`\\{%-?\\s*end(?:${names})\\s*-?%\\}`, "gi"), convert };
}

const RULES: Rule[] = [
  { opening: /<!--/g, closing: /-->/g, convert: hidden },
  { opening: /\{\/\*/g, closing: /\*\/\}/g, convert: hidden },
  { opening: /^\{#-?\s/gm, closing: /#\}/g, convert: hidden },
  liquid("comment", hidden),
  element("style", hidden),
  element("script", script),
  { ...element("svg", drawing), closing: /(?<nested><svg(?:\s[^<>]*)?(?<!\/)>)|<\/svg\s*>/gi },
  element("pre", (found, context) => htmlCode(found, true, context)),
  element("code", (found, context) => htmlCode(found, /^\s*\n|\n\s*\n/.test(found.inner), context)),
  liquid("highlight|codeblock|code|katex|mermaid", templateCode),
  {
    opening: /\{\{[<%]\s*(?:highlight|code|mermaid)(?:\s[^{}]*)?(?<!\/)[>%]\}\}/gi,
    closing: /\{\{[<%]\s*\/\s*(?:highlight|code|mermaid)\s*[>%]\}\}/gi,
    convert: templateCode,
  },
  { opening: /\{\{[<%]?\/\*|\{%\/\*/g, closing: /\*\/(?:[>%]?\}\}|%\})/g, convert: escapedShortcode },
];

/**
 * Converts the markup whose content is not markdown. `forStarts` and `forEnds` are the body with the places
 * blanked out where such markup cannot start or end.
 */
export function findVerbatim(texts: { body: string; forStarts: string; forEnds: string }, context: Context): Edit[] {
  const { body, forStarts, forEnds } = texts;
  const openings = RULES.flatMap((rule) => [...forStarts.matchAll(rule.opening)].map((match) => ({ rule, match })));
  const unclosed = new Set<Rule>();
  const edits: Edit[] = [];
  for (const { rule, match } of openings.sort((one, other) => one.match.index - other.match.index)) {
    if (match.index < (edits.at(-1)?.end ?? 0) || unclosed.has(rule)) continue;
    const innerStart = match.index + match[0].length;
    const closing = findClosing(rule, forEnds, innerStart);
    if (!closing) {
      unclosed.add(rule);
      continue;
    }
    const indent = /(?:^|\n)([ \t>]*)$/.exec(body.slice(Math.max(0, match.index - 40), match.index))?.[1] ?? "";
    const found = { opening: match[0], inner: body.slice(innerStart, closing.index), indent };
    edits.push({ start: match.index, end: closing.index + closing[0].length, text: rule.convert(found, context) });
  }
  return edits;
}

function findClosing({ closing }: Rule, text: string, from: number): RegExpExecArray | null {
  closing.lastIndex = from;
  for (let depth = 1; ;) {
    const match = closing.exec(text);
    depth += match?.groups?.nested ? 1 : -1;
    if (!match || depth === 0) return match;
  }
}

function hidden(_: Found, { report }: Context): string {
  report.change("hidden");
  return REMOVED;
}

/** Gists and casts are embedded by a script. */
function script(found: Found, context: Context): string {
  const page = /src=["']?((?:https?:)?\/\/(?:gist\.github\.com|asciinema\.org)\/[\w/-]+)/.exec(found.opening)?.[1];
  return page ? `<embed src="${page}">` : hidden(found, context);
}

function drawing(found: Found, context: Context): string {
  reportMarkup(context, "dropped_markup", found.opening);
  return hidden(found, context);
}

function htmlCode({ opening, inner, indent }: Found, block: boolean, { mask, report }: Context): string {
  report.change("html");
  const code = textOfHtml(inner.replace(RAW_TAG, ""));
  if (!block) return mask.codeSpan(code);
  const language = /(?:lang(?:uage)?(?:-|=["']?)|brush: ?)([\w+#-]+)/.exec(
    opening + (/^\s*<code[^<>]*>/.exec(inner)?.[0] ?? ""),
  );
  return mask.codeBlock(codeLines(code, indent), language?.[1] ?? "");
}

function templateCode({ opening, inner, indent }: Found, { mask, report }: Context): string {
  report.change("template_tags");
  const [name = "", first = ""] = opening.match(/[a-z][\w+#]*/gi) ?? [];
  const named = /\blang(?:uage)?[:=]["']?([\w+#-]+)/.exec(opening)?.[1];
  const language = named ?? { mermaid: "mermaid", katex: "latex", codeblock: "" }[name.toLowerCase()] ?? first;
  const code = inner.replace(RAW_LINE, "").replace(RAW_TAG, "");
  return inner.includes("\n") ? mask.codeBlock(codeLines(code, indent), language) : mask.codeSpan(code.trim());
}

/** Hugo and Zola show a shortcode that is written as a comment, without the comment's marks. */
function escapedShortcode({ opening, inner }: Found, { mask, report }: Context): string {
  report.change("template_tags");
  const start = opening.slice(0, -2);
  return mask.codeSpan(start + inner + ({ "{{<": ">}}", "{{%": "%}}", "{%": "%}" }[start] ?? "}}"));
}

/** Without the empty lines next to the tags, and without the marks of a list or quote that all lines lie in. */
function codeLines(code: string, indent: string): string {
  const [first = "", ...rest] = code.split("\n");
  const inside = rest.every((line) => line.startsWith(indent) || line.trim() === indent.trim());
  const lines = [first, ...(inside ? rest.map((line) => line.slice(indent.length)) : rest)];
  const filled = lines.map((line) => line.trim() !== "");
  return lines.slice(Math.max(0, filled.indexOf(true)), filled.lastIndexOf(true) + 1).join("\n");
}

/** Only the tags that highlighters write are taken out: `Vec<T>` and `#include <stdio.h>` are code. */
function textOfHtml(html: string): string {
  const bare = html
    .replace(/<br\s*\/?>/gi, "\n")
    .replace(/<\/?(?:code|span|a|b|i|em|strong|font|mark|samp|kbd|var|div)(?:\s[^<>]*)?>/g, "");
  if (!bare.includes("&")) return bare;
  let text = "";
  new Parser({ ontext: (part) => (text += part) }).end(bare.replace(/</g, "&lt;"));
  return text;
}
