import { useState, type PropsWithChildren, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Box } from "@/components/ui/layout";
import { sizes } from "@/theme/tokens";

/** Notices that scroll rather than push the text off a small screen. Without any, it takes no room. */
export function NoticeStack({ children }: PropsWithChildren): ReactElement {
  const [empty, setEmpty] = useState(true);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={[styles.stack, !empty && styles.spaced]}>
      <Box gap={8} onLayout={({ nativeEvent }) => setEmpty(nativeEvent.layout.height === 0)}>
        {children}
      </Box>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 0, flexShrink: 0, maxHeight: "45%", paddingHorizontal: sizes.gutter },
  spaced: { marginVertical: 8 },
});
