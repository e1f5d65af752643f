import type MarkdownIt from "markdown-it";
import type StateCore from "markdown-it/lib/rules_core/state_core.mjs";

import { COST, finishesWithin, spend } from "./budget";
import { findRule } from "./find-rule";
import { metering } from "./metering";

/** The type of the token that stands for the lines which were left unparsed. */
export const UNPARSED_REST = "unparsed_rest";

// Prose of 50,000 characters spends a tenth of these. 4,000 cells, 4,000 paragraphs or 1,000 links still fit.
const BUDGETS = { blocks: 140_000, inlines: 220_000, wwwLinks: 120_000 };
/** markdown-it's own limit on the characters of addresses that references repeat. */
const REFERENCE_CHARACTERS = 100_000;

/** Replaces the top-level block that holds this token, and all that follows it, with one token for their lines. */
function cutAt(state: StateCore, tokenIndex: number): void {
  let start = Math.max(tokenIndex, 0);
  while (start > 0 && (state.tokens[start]?.level !== 0 || state.tokens[start]?.nesting === -1)) start--;
  const rest = new state.Token(UNPARSED_REST, "", 0);
  // A footnote learns its lines only once it is finished.
  const line = state.tokens[start]?.map?.[0] ?? state.tokens.findLast(({ level, map }) => level === 0 && map)?.map?.[1];
  rest.map = [line ?? 0, Infinity];
  state.tokens.splice(start, Infinity, rest);
}

function parseInlines(state: StateCore): void {
  const { md, env, tokens } = state;
  env.referenceBudget = REFERENCE_CHARACTERS;
  let reached = 0;
  const finished = finishesWithin(BUDGETS.inlines, () => {
    for (const { type, content, children } of tokens) {
      if (type === "heading_open") spend(COST.slug);
      if (children) {
        spend(COST.run);
        md.inline.parse(content, md, env, children);
      }
      reached++;
    }
  });
  if (!finished) cutAt(state, reached);
}

/** Stops each stage of parsing when its budget is spent. */
export function bounds(parser: MarkdownIt): void {
  const { ruler } = parser.use(metering).core;
  const parseBlocks = findRule(ruler, "block");
  const linkify = findRule(ruler, "linkify");
  ruler.at("block", (state) => {
    if (!finishesWithin(BUDGETS.blocks, () => parseBlocks(state))) cutAt(state, state.tokens.length - 1);
  });
  ruler.at("inline", parseInlines);
  // The addresses that it does not reach simply stay text.
  ruler.at("linkify", (state) => finishesWithin(BUDGETS.wwwLinks, () => linkify(state)));
}
