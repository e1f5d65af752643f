import { MEDIA_PATH } from "../schemas/images";
import type { Block } from "./blocks";
import { inlineText, type Token } from "./tokens";

/** An upload shows no words, while any other image is a link with its description. */
function shownWords(token: Token): Token[] {
  if (token.type !== "image") return [token];
  return token.attrGet("src")?.startsWith(MEDIA_PATH) ? [] : (token.children ?? []);
}

function linesOf(block: Block): string[] {
  if ("source" in block) return [block.source];
  return block.tokens.map(({ children, content }) => (children ? inlineText(children.flatMap(shownWords)) : content));
}

/** The text that a reader sees, without markup and links' addresses: a line for each paragraph, item and cell. */
export function plainText(blocks: readonly Block[]): string {
  return blocks
    .flatMap(linesOf)
    .map((line) => line.trim())
    .filter(Boolean)
    .join("\n");
}
