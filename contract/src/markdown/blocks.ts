import { MEDIA_PATH } from "../schemas/images";
import { cleanText } from "../text";
import { articleParser } from "./parser";
import type { Token } from "./tokens";
import { HEAVIEST_ARTICLE, HEAVIEST_BLOCK, weigh } from "./weight";

export interface FormattedBlock {
  tokens: Token[];
  weight: number;
  /** The number of the footnote that this block is. */
  footnote?: number;
}

/** Text past a bound. It is shown as typed, and then the pictures that it names. */
export interface TypedBlock {
  source: string;
  picturePaths: string[];
  weight: number;
  footnote?: undefined;
}

/** One top-level piece of an article. Its index is the same on the server and on every device. */
export type Block = FormattedBlock | TypedBlock;

const PICTURE_ADDRESS = new RegExp(`\\][(:]\\s*<?(${MEDIA_PATH}[\\w.-]+)`, "g");
const PICTURE_DEFINITION = new RegExp(`\\]:\\s*<?${MEDIA_PATH}[\\w.-]+`, "g");

function* topLevelRuns(tokens: Token[]): Generator<Token[]> {
  let start = 0;
  for (const [index, token] of tokens.entries()) {
    if (token.level > 0 || token.nesting === 1) continue;
    yield tokens.slice(start, index + 1);
    start = index + 1;
  }
}

/** Parses a body into blocks whose drawing is bounded, footnotes last. What is past the bounds keeps its text. */
export function splitIntoBlocks(body: string): Block[] {
  const text = cleanText(body);
  let lines: string[] | undefined;

  function asTyped(firstLine = 0, endLine = Infinity): TypedBlock {
    // It may refer to a picture that is defined anywhere. The first such block shows those.
    const definitions = lines ? "" : (text.match(PICTURE_DEFINITION) ?? []).join(" ");
    const source = (lines ??= text.split("\n")).slice(firstLine, endLine).join("\n");
    const named = text.includes("![") ? `${source} ${definitions}`.matchAll(PICTURE_ADDRESS) : [];
    const picturePaths = [...new Set(Array.from(named, ([, path = ""]) => path))];
    return { source, picturePaths, weight: 1 };
  }

  const blocks: Block[] = [];
  let total = 0;
  for (const tokens of topLevelRuns(articleParser.parse(text, {}))) {
    const [firstLine, endLine] = tokens[0]?.map ?? [];
    if (total >= HEAVIEST_ARTICLE) {
      blocks.push(asTyped(firstLine));
      break;
    }
    const weight = weigh(tokens);
    const footnote: number | undefined = tokens[0]?.meta?.footnote;
    const block = weight > HEAVIEST_BLOCK ? asTyped(firstLine, endLine) : { tokens, weight, footnote };
    blocks.push(block);
    total += block.weight;
  }
  return blocks.sort((a, b) => (a.footnote ?? 0) - (b.footnote ?? 0));
}

function hasId(tokens: Token[], id: string): boolean {
  return tokens.some((token) => token.attrGet("id") === id || hasId(token.children ?? [], id));
}

/** The index of the block with this heading, footnote or reference to one, or -1. */
export function findBlockWithId(blocks: readonly Block[], id: string): number {
  return blocks.findIndex((block) => "tokens" in block && hasId(block.tokens, id));
}
