import type { ReactElement, ReactNode } from "react";
import { Modal, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, sizes } from "@/theme/tokens";

import { AboveKeyboard } from "./keyboard";
import { Box, Column, Panel } from "./layout";
import { Heading } from "./words";

export interface DialogProps {
  title: string;
  /** Called by the back button, Escape and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

/** A panel at the bottom of the screen, within a thumb's reach. It is open while it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <AboveKeyboard>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scrim}
          contentContainerStyle={[
            styles.content,
            { paddingTop: top + sizes.gutter, paddingBottom: bottom + sizes.gutter },
          ]}
        >
          <Box aria-hidden position="absolute" inset={0} onPress={onClose} />
          <Column maxWidth={480}>
            <Panel borderColor="$violetBorder">
              <Heading>{title}</Heading>
              {children}
            </Panel>
          </Column>
        </ScrollView>
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, justifyContent: "flex-end", paddingHorizontal: sizes.gutter },
});
