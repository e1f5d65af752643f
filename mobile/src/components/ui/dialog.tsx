import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes } from "@/theme/tokens";

import { Heading } from "./app-text";
import { AboveKeyboard } from "./keyboard";
import { Box, Column, Panel } from "./layout";
import { Scroll } from "./native";
import { TapGuard, useTapGuarded } from "./tap-guard";

export interface DialogProps {
  title: string;
  /** Called by the back button, Escape and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return <Box aria-hidden position="absolute" inset={0} onPress={useTapGuarded() ? undefined : onPress} />;
}

/** A panel at the bottom of the screen, within a thumb's reach. It is open while it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <TapGuard>
        <AboveKeyboard>
          <Scroll
            backgroundColor="$scrim"
            content={{
              flexGrow: 1,
              justifyContent: "flex-end",
              paddingHorizontal: sizes.gutter,
              paddingTop: top + sizes.gutter,
              paddingBottom: bottom + sizes.gutter,
            }}
          >
            <Backdrop onPress={onClose} />
            <Column maxWidth={480}>
              <Panel borderColor="$violetBorder">
                <Heading>{title}</Heading>
                {children}
              </Panel>
            </Column>
          </Scroll>
        </AboveKeyboard>
      </TapGuard>
    </Modal>
  );
}
