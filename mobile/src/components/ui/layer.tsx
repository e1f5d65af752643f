import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";

/** Fills its parent. While hidden it stays laid out, where `display: "none"` would cost a list its place. */
export function Layer({ hidden, children }: { hidden: boolean; children: ReactNode }): ReactElement {
  return (
    <View aria-hidden={hidden} style={[StyleSheet.absoluteFill, hidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: Platform.select({
    web: { visibility: "hidden" } as ViewStyle,
    default: { opacity: 0, pointerEvents: "none" },
  }),
});
