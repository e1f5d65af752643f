import type { Direction } from "@tenvotes/contract";
import { Platform, type StyleProp, type TextProps, type TextStyle } from "react-native";
import type { ASTNode } from "react-native-markdown-display";

import { textStyleFor } from "@/components/ui/text-direction";

import { articleStyles as styles } from "./article-styles";

const HEADING_SIZES = [styles.heading1, styles.heading2, styles.heading3];
const MIRRORED: Record<string, TextStyle["textAlign"]> = { left: "right", right: "left", center: "center" };

function cellStyle({ type, attributes }: ASTNode, direction: Direction | undefined): StyleProp<TextStyle> {
  const side = attributes["data-align"];
  const textAlign = direction === "rtl" && Platform.OS !== "web" ? MIRRORED[side] : side;
  return [styles.cellText, type === "th" && styles.bold, textAlign && { textAlign }];
}

/** How a run of text looks in the block that holds it. */
export function runProps(holder: ASTNode | undefined, dir: Direction | undefined): TextProps & { dir?: Direction } {
  const text = dir ? [styles.text, textStyleFor(dir)] : styles.text;
  if (holder?.type === "th" || holder?.type === "td") return { dir, style: [text, cellStyle(holder, dir)] };
  if (!holder?.type.startsWith("heading")) return { dir, style: text };
  const level = Number(holder.type.slice(-1));
  const heading = { role: "heading", "aria-level": Math.min(level + 1, 6) } as const;
  return { ...heading, dir, style: [text, styles.heading, HEADING_SIZES[level - 1]] };
}
