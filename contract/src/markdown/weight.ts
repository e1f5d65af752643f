import { UNPARSED_REST } from "./bounds";
import type { Token } from "./tokens";

// A weight is about the number of views that drawing takes. An ordinary 50,000 characters weigh under 2,000.
export const HEAVIEST_BLOCK = 6_000;
export const HEAVIEST_ARTICLE = 15_000;
/** A list level counts twice. Deeper than this, no room is left for text on a phone. */
const DEEPEST_NESTING = 20;
/** Colours are spans, which are much cheaper than views. */
const CODE_CHARACTERS_A_WEIGHT = 100;

const LEAVES_WITH_A_VIEW = new Set(["code_inline", "image", "fence", "code_block", "hr"]);

export function weigh(tokens: Token[], outerDepth = 0): number {
  let weight = 0;
  let depth = outerDepth;
  for (const token of tokens) {
    depth += token.nesting;
    if (depth > DEEPEST_NESTING || token.type === UNPARSED_REST) return Infinity;
    if (token.nesting === 1 || LEAVES_WITH_A_VIEW.has(token.type)) weight++;
    if (token.type === "fence") weight += Math.floor(token.content.length / CODE_CHARACTERS_A_WEIGHT);
    if (token.children) weight += weigh(token.children, token.type === "image" ? depth + 1 : 0);
  }
  return weight;
}
