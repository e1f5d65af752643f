/* eslint-disable @typescript-eslint/no-require-imports -- an import would run these modules before the first screen */
import type * as Markdown from "@tenvotes/contract/markdown";

/** Runs the article screen's modules and has the parser compile its patterns, so that the first tap need not. */
export function warmUpReading(): void {
  require("@/components/article/article-screen");
  const { splitIntoBlocks }: typeof Markdown = require("@tenvotes/contract/markdown");
  splitIntoBlocks("# A\n\n- **Б** [c](https://example.org) www.example.org `d`\n\n> e\n\n|f|\n|-|");
}
