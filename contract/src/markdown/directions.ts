import type MarkdownIt from "markdown-it";

import { firstDirection, hasRightToLeft } from "../text-direction";
import { inlineText, type Token } from "./tokens";

/**
 * In an article with right-to-left text, gives each paragraph, heading, list, item, quote, table and cell the `dir`
 * of its first letter. One with no letter gets none, and follows what holds it.
 */
export function directions({ core }: MarkdownIt): void {
  core.ruler.push("directions", ({ src, tokens }) => {
    if (!hasRightToLeft(src)) return;
    let waiting: Token[] = [];
    for (const token of tokens) {
      if (token.nesting === 1) waiting.push(token);
      if (token.nesting === -1) waiting.pop();
      const direction = token.children && firstDirection(inlineText(token.children));
      if (!direction) continue;
      for (const holder of waiting) holder.attrSet("dir", direction);
      waiting = [];
    }
  });
}
