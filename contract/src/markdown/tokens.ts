import type MarkdownIt from "markdown-it";

export type Token = ReturnType<MarkdownIt["parse"]>[number];

/** The `markup` of the tokens that a footnote adds to the author's words. */
export const FOOTNOTE_MARKUP = "footnote";

function textOf({ type, markup, content }: Token): string {
  if (type === "softbreak" || type === "hardbreak") return "\n";
  return type === "image" || markup === FOOTNOTE_MARKUP ? "" : content;
}

/** The words of inline tokens, such as a heading's or an image's children, without images and footnote marks. */
export function inlineText(tokens: readonly Token[] | null | undefined): string {
  return (tokens ?? []).map(textOf).join("");
}
