import type { ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { sizes } from "@/theme/tokens";

export interface TapProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: large enough for a thumb, with a role, and dimmed under the finger. */
export function Tap({ style, role = "button", ...props }: TapProps): ReactElement {
  return (
    <Pressable role={role} style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: "center" },
  pressed: { opacity: 0.65 },
});
