import { getTokenValue, stylePropsText, type Token } from "@tamagui/core";
import type { TextStyle, ViewStyle } from "react-native";

type StyleName = Exclude<keyof TextStyle & keyof typeof stylePropsText, "pointerEvents">;

/** Styles as props, with the theme's tokens, as on a Tamagui component. */
export type StyleProps = { [Name in StyleName]?: TextStyle[Name] | Token };

export type Styled<Props> = Omit<Props, "style" | keyof StyleProps> & StyleProps;

const STYLES = new Set([...Object.keys(stylePropsText), "fieldSizing"]);
STYLES.delete("pointerEvents");

/** Lets a React Native component take style props: gives its `style`, and its other props. */
export function splitStyleProps<Props extends StyleProps>(
  props: Props,
): [TextStyle & ViewStyle, Omit<Props, keyof StyleProps>] {
  const style: Record<string, unknown> = {};
  const others: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(props)) {
    if (!STYLES.has(name)) others[name] = value;
    else if (value !== undefined)
      style[name] = typeof value === "string" && value.startsWith("$") ? getTokenValue(value as Token) : value;
  }
  return [style, others as Omit<Props, keyof StyleProps>];
}
