import type { Direction } from "@tenvotes/contract";
import { Platform, type ViewStyle } from "react-native";
import type { ASTNode } from "react-native-markdown-display";

export function textOf(node: ASTNode): string {
  if (node.type === "softbreak" || node.type === "hardbreak") return "\n";
  return node.children.length > 0 ? node.children.map(textOf).join("") : node.content;
}

/** The direction of the first of these nodes that has one. Only an article with right-to-left text has any. */
export function directionIn(nodes: ASTNode[]): Direction | undefined {
  return nodes.find(({ attributes }) => attributes.dir)?.attributes.dir;
}

/** Props for a view whose children start from the side that its text does. */
export function laidOutFrom(direction: Direction | undefined, style: ViewStyle): { style: ViewStyle[] | ViewStyle } {
  if (!direction) return { style };
  return Platform.OS === "web" ? { style, ...{ dir: direction } } : { style: [style, { direction }] };
}
