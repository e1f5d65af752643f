import type { Token } from "@tenvotes/contract/markdown";

export interface TextNode {
  token: Token;
  /** What an opening token encloses, or an inline token holds. */
  children: TextNode[];
}

export function treeOf(tokens: readonly Token[]): TextNode[] {
  const levels: TextNode[][] = [[]];
  for (const token of tokens) {
    if (token.nesting === -1) {
      levels.pop();
      continue;
    }
    const children = token.type === "inline" ? treeOf(token.children ?? []) : [];
    levels.at(-1)?.push({ token, children });
    if (token.nesting === 1) levels.push(children);
  }
  return levels[0] ?? [];
}
