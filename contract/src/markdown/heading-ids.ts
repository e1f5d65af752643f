import GithubSlugger from "github-slugger";
import type MarkdownIt from "markdown-it";

import { inlineText } from "./tokens";

/** Gives each heading the `id` that GitHub would. */
export function headingIds({ core }: MarkdownIt): void {
  core.ruler.push("heading_ids", ({ tokens }) => {
    const slugger = new GithubSlugger();
    tokens.forEach((token, index) => {
      const id = token.type === "heading_open" && slugger.slug(inlineText(tokens[index + 1]?.children));
      if (id) token.attrSet("id", id);
    });
  });
}
