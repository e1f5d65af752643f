import Sheet, { BottomSheetBackdrop, BottomSheetScrollView, type BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, sizes } from "@/theme/tokens";

import { Heading } from "../app-text";
import { IconButton } from "../button";
import type { DialogProps } from "../dialog";
import { Column, Row } from "../layout";
import { TapGuard, useTapGuarded } from "../tap-guard";

// The library's own backdrop, background and handle have English labels and roles that do not fit.
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={useTapGuarded() ? "none" : "close"}
      />
    </View>
  );
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

/** Open while it is mounted. The modal around it gives it the back button and holds the focus. */
export function BottomSheet({ title, onClose, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      {/* Takes the first focus. A browser would otherwise scroll after a button that is still below the screen. */}
      <GestureHandlerRootView tabIndex={-1}>
        <TapGuard>
          <Sheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            enablePanDownToClose
            topInset={top + sizes.gutter}
            backdropComponent={Backdrop}
            backgroundComponent={null}
            handleComponent={Handle}
            style={styles.sheet}
            onClose={onClose}
          >
            <BottomSheetScrollView>
              <Column paddingHorizontal="$gutter" paddingBottom={bottom + sizes.gutter} gap={10}>
                <Row justifyContent="space-between">
                  <Heading>{title}</Heading>
                  <IconButton icon="close" label={t("common.close")} onPress={onClose} />
                </Row>
                {children}
              </Column>
            </BottomSheetScrollView>
          </Sheet>
        </TapGuard>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel, backgroundColor: colors.panel },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    margin: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.hint,
  },
});
