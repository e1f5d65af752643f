import { writeDestination } from "../rewrite-links";
import type { Context } from "./context";
import { INDENTED_ADMONITION } from "./dedent";
import { LINE_BREAK, REMOVED } from "./mask";

const PAIR = `[\\w-]+=(?:"[^"{}\\n]*"|'[^'{}\\n]*'|[^\\s"'{}]+)`;
const ATTRIBUTES = `(?:[.#][\\p{L}_][\\p{L}\\p{N}_.:-]*|${PAIR})`;
const ATTRIBUTE_LIST = `\\{ ?${ATTRIBUTES}(?: ${ATTRIBUTES}){0,20} ?\\}`;

const LITTER = [
  // Tables of contents, in kramdown and elsewhere.
  /^(?:[*-]|1\.) .*\n\{: ?toc ?\}|^\[\[?_?toc_?\]\]?$/gim,
  // kramdown's attributes and options.
  /\{:(?::?\/?[a-z]{3}| ?[.#][a-z]| [a-z-]+=)[^{}\n]*\}|\{:\/\}/gi,
  // Attributes of a heading, or of a link or picture, or on a line of their own.
  new RegExp(`${ATTRIBUTE_LIST}(?=[ \\t]*$)(?<=#{1,6} .{1,300})`, "gmu"),
  new RegExp(`${ATTRIBUTE_LIST}(?<=\\)\\{[^{]*)`, "gu"),
  new RegExp(`^(?=\\{ ?[.#])${ATTRIBUTE_LIST}$`, "gmu"),
  /<!doctype html[^<>]*>/gi,
];

const FENCED_ADMONITION = /^([ \t>*+-]*):{3,}(?: ?\{?\.?([a-z]+)\}?(?:\[(.*)\]| (.*))?)?[ \t]*$/gim;
const DEEPEST_ADMONITION = 8;
/** Obsidian's way to show a picture. */
const WIKI_PICTURE = /!\[\[([^[\]|"\n]{1,200}\.(?:png|jpe?g|gif|webp|svg))(?:\|([^[\]\n]{0,200}))?\]\]/gi;
const ALERT = /^([ \t]*>[ \t]*)\[!([a-z]+)\][+-]?(.*)/gim;

/** Converts what other kinds of markdown add: attributes, tables of contents, pictures and admonitions. */
export function convertExtensions(text: string, { report }: Context): string {
  function converted(result: string): string {
    report.change("template_tags");
    return result;
  }
  let open = 0;
  return LITTER.reduce((rest, pattern) => rest.replace(pattern, () => converted(REMOVED)), text)
    .replace(WIKI_PICTURE, (_, file: string, sizeOrAlt = "") =>
      converted(`![${sizeOrAlt.replace(/^\d+(?:x\d+)?$/, "")}](${writeDestination(file)})`),
    )
    .replace(INDENTED_ADMONITION, (_, indent: string, kind: string, title?: string) =>
      converted(`${indent}<summary>${label(kind, title)}</summary>`),
    )
    .replace(FENCED_ADMONITION, (source, indent: string, kind?: string, inBrackets?: string, after?: string) => {
      if (kind ? open >= DEEPEST_ADMONITION : open === 0) return source;
      open += kind ? 1 : -1;
      if (!kind) return `${indent}</blockquote>`;
      return converted(`${indent}<blockquote><summary>${label(kind, inBrackets ?? after)}</summary>`);
    })
    .replace(ALERT, (_, prefix: string, kind: string, title: string) =>
      converted(`${prefix}**${label(kind, title)}**${LINE_BREAK}`),
    );
}

/** The writer's own words, since the text may be in any language. */
function label(kind: string, title: string | undefined): string {
  return title?.trim() || kind.charAt(0).toUpperCase() + kind.slice(1).toLowerCase();
}
