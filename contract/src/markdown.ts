import MarkdownIt from "markdown-it";

import { MEDIA_PATH } from "./schemas/images";

/** CommonMark with tables, strikethrough and bare links. Raw HTML stays text. */
export const articleParser = new MarkdownIt({ html: false, linkify: true });

/** Far more than 50,000 characters of real text make. Tables fill in missing cells, so a few kB can make millions. */
const MOST_BLOCK_TOKENS = 60_000;

/** The type of the token that stands for the lines which were left unparsed. */
export const UNPARSED_REST = "unparsed_rest";

articleParser.block.ruler.before("table", UNPARSED_REST, (state, startLine, endLine) => {
  if (state.tokens.length < MOST_BLOCK_TOKENS) return false;
  state.push(UNPARSED_REST, "", 0).map = [startLine, endLine];
  state.line = endLine;
  return true;
});

/** The different `/media/` addresses that a body shows as pictures, in order. Code does not count. */
export function picturePathsIn(body: string): string[] {
  if (!body.includes("![")) return [];
  const paths = articleParser
    .parse(body, {})
    .flatMap((token) => token.children ?? [])
    .filter((token) => token.type === "image")
    .map((token) => token.attrGet("src") ?? "")
    .filter((source) => source.startsWith(MEDIA_PATH));
  return [...new Set(paths)];
}
