import { useState, type PropsWithChildren, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { sizes } from "@/theme/tokens";

/** Notices that scroll rather than push the text off a small screen. Without any, it takes no room. */
export function NoticeStack({ children }: PropsWithChildren): ReactElement {
  const [empty, setEmpty] = useState(true);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.stack, !empty && styles.spaced]}
      contentContainerStyle={styles.notices}
      onContentSizeChange={(_width, height) => setEmpty(height === 0)}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 0, flexShrink: 0, maxHeight: "45%", paddingHorizontal: sizes.gutter },
  spaced: { marginVertical: 8 },
  notices: { gap: 8 },
});
