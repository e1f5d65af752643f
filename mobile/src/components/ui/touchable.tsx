import type { ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps } from "react-native";

import { sizes } from "@/theme/tokens";

import { splitStyleProps, type Styled, type StyleProps } from "./style-props";
import { useTapGuarded } from "./tap-guard";

export interface TouchableProps extends Styled<PressableProps> {
  pressStyle?: StyleProps;
}

const DIMMED = { opacity: 0.65 };

/** Anything that can be pressed: large enough for a thumb, with a role, and dimmed under the finger. */
export function Touchable({ pressStyle = DIMMED, disabled, ...props }: TouchableProps): ReactElement {
  const [style, others] = splitStyleProps(props);
  return (
    <Pressable
      role="button"
      disabled={useTapGuarded() || disabled}
      style={({ pressed }) => [styles.target, style, pressed && splitStyleProps(pressStyle)[0]]}
      {...others}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: "center" },
});
