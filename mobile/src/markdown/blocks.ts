import { cleanText } from "@tenvotes/contract";
import { articleParser, UNPARSED_REST } from "@tenvotes/contract/markdown";

type Token = ReturnType<typeof articleParser.parse>[number];

/** One top-level piece of an article: formatted from its tokens, or shown as typed. */
export type Block = { weight: number } & ({ tokens: Token[] } | { source: string });

// A weight is about the number of views that drawing takes. An ordinary 50,000 characters weigh under 2,000.
export const HEAVIEST_BLOCK = 6_000;
export const HEAVIEST_ARTICLE = 15_000;
/** A list level counts twice. Deeper than this, no room is left for text on a phone. */
const DEEPEST_NESTING = 20;

const LEAVES_WITH_A_VIEW = new Set(["code_inline", "image", "fence", "code_block", "hr"]);

function weigh(tokens: Token[]): number {
  let weight = 0;
  let depth = 0;
  for (const token of tokens) {
    depth += token.nesting;
    if (depth > DEEPEST_NESTING || token.type === UNPARSED_REST) return Infinity;
    if (token.nesting === 1 || LEAVES_WITH_A_VIEW.has(token.type)) weight++;
    if (token.children) weight += weigh(token.children);
  }
  return weight;
}

function* topLevelRuns(tokens: Token[]): Generator<Token[]> {
  let start = 0;
  for (const [index, token] of tokens.entries()) {
    if (token.level > 0 || token.nesting === 1) continue;
    yield tokens.slice(start, index + 1);
    start = index + 1;
  }
}

/** Parses a body into blocks whose drawing is bounded. What is past the bounds keeps its text and loses its format. */
export function splitIntoBlocks(body: string): Block[] {
  const text = cleanText(body);
  const lines = text.split("\n");
  const blocks: Block[] = [];
  let total = 0;
  for (const tokens of topLevelRuns(articleParser.parse(text, {}))) {
    const [firstLine, endLine] = tokens[0]?.map ?? [];
    if (total >= HEAVIEST_ARTICLE) return [...blocks, { source: lines.slice(firstLine).join("\n"), weight: 1 }];
    const weight = weigh(tokens);
    const block =
      weight > HEAVIEST_BLOCK ? { source: lines.slice(firstLine, endLine).join("\n"), weight: 1 } : { tokens, weight };
    blocks.push(block);
    total += block.weight;
  }
  return blocks;
}

/** Enough characters for a first screen. */
export const OPENING_LENGTH = 2000;

/** The first blocks, without the cost of parsing the rest. The last one may have been cut, and is left out. */
export function openingBlocks(body: string): Block[] {
  return splitIntoBlocks(body.slice(0, OPENING_LENGTH)).slice(0, -1);
}

/** How many blocks are shown once about `weight` more is drawn after the first `shown`. At least one more. */
export function showMoreBlocks(blocks: Block[], shown: number, weight: number): number {
  let added = 0;
  let count = shown;
  while (count < blocks.length && added < weight) added += blocks[count++]?.weight ?? 0;
  return count;
}
