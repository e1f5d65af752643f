import MarkdownIt from "markdown-it";

import { MEDIA_PATH } from "./schemas/images";

/** CommonMark with tables, strikethrough and bare links. Raw HTML stays text. */
export const articleParser = new MarkdownIt({ html: false, linkify: true });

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
