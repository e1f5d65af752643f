import { cleanText } from "../text";
import { endsSentence, startsWithCapital, widthOf } from "./lines/line-shape";
import { NARROWEST } from "./lines/wrapping";

const SIGNS = [
  // Front matter, or a heading that may be the title.
  /^\s*(?:---|\+\+\+|#{1,6}\s|\[?!\[|\[.*\]:|.+(?:\n.+)*\n {0,3}[=-]+[ \t]*(?:\n|$))/,
  // HTML and components. A bare `<T>` is neither.
  /<\/[a-z]|\/>|<!|<(?:[bh]r|wbr|p|li|t[dhr])\b|<[a-z][^<>]*=|^[ \t>*+\-\d.)]*<[a-z]/im,
  // Template tags, attributes, Zola's links.
  /\{[{%:/]|\{ ?(?:[.#]|[\w-]+=)|[( "]@\//,
  // Imports, admonitions, tables of contents.
  /^(?:import |[ \t]*(?::::|!!! |\?\?\?\+? |>[ \t]*\[!)|\[\[?_?toc)/im,
  // A paragraph with an indent.
  /^(?:[ \u00A0]{2}|[\t\u2003\u3000])[^\n\p{L}]{0,40}[\p{Lu}\p{Lo}]/mu,
];

/** False when `tidy` is sure to change nothing. It loads no parser, so an editor can ask at every pause. */
export function mayNeedTidying(body: string): boolean {
  const text = cleanText(body);
  return SIGNS.some((sign) => sign.test(text)) || hasLongLineThatRunsOn(text.split("\n"));
}

function hasLongLineThatRunsOn(lines: string[]): boolean {
  return lines.some((line, number) => {
    const next = lines[number + 1]?.replace(/^[\s>]+/, "") ?? "";
    return (
      next !== "" &&
      widthOf(line) >= NARROWEST &&
      !/^(?:[-*+]|\d+\.) /.test(next) &&
      !endsSentence(line.trimEnd()) &&
      !startsWithCapital(next)
    );
  });
}
