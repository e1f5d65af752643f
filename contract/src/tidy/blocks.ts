import { articleParser, UNPARSED_REST } from "../markdown";
import { findRule } from "../markdown/find-rule";
import { rememberLast } from "./remember-last";

export type Range = { start: number; end: number };

/** A block that holds no other, as whole lines of the source without the last line end. */
export type Block = Range & {
  /** `unparsed` is the rest of a text that is past the parser's bounds. */
  type: "paragraph" | "heading" | "row" | "fence" | "indented" | "unparsed";
  /** Whether it lies in a list, a quote or a footnote. */
  nested: boolean;
  /** Its text without the marks of what it lies in. */
  content: string;
  /** `h1` to `h6` for a heading. */
  tag: string;
};

const TYPES: Record<string, Block["type"]> = {
  paragraph_open: "paragraph",
  heading_open: "heading",
  tr_open: "row",
  fence: "fence",
  code_block: "indented",
  [UNPARSED_REST]: "unparsed",
};

/** The first stage of the display parser, with its bounds. */
const readBlocks = findRule(articleParser.core.ruler, "block");

/** Where the display parser sees each block of a text with LF line ends, and the links that the text defines. */
export const parseBlocks = rememberLast((text): { blocks: readonly Block[]; labels: ReadonlySet<string> } => {
  const starts = [0];
  for (let at = text.indexOf("\n"); at >= 0; at = text.indexOf("\n", at + 1)) starts.push(at + 1);
  const env: { references?: object } = {};
  const state = new articleParser.core.State(text, articleParser, env);
  readBlocks(state);
  const { tokens } = state;

  const blocks: Block[] = [];
  tokens.forEach(({ type: name, map, level, content, tag, nesting }, index) => {
    const type = TYPES[name];
    if (!type || !map) return;
    blocks.push({
      type,
      start: starts[map[0]] ?? text.length,
      end: (starts[map[1]] ?? text.length + 1) - 1,
      nested: level > 0,
      content: nesting === 1 ? (tokens[index + 1]?.content ?? "") : content,
      tag,
    });
  });
  return { blocks, labels: new Set(Object.keys(env.references ?? {})) };
});

export function isCode(block: Block): boolean {
  return block.type === "fence" || block.type === "indented";
}
