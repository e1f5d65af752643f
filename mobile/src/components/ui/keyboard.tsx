import type { PropsWithChildren, ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardProvider } from "react-native-keyboard-controller";

const FILL = { flex: 1 };
const GROW = { flexGrow: 1 };
/** Room for a field's error and the button under it. */
const BELOW_CARET = 96;

/** What keyboard handling and gestures need around the whole app. */
export function InputRoot({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView style={FILL}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Fills the screen, and shrinks by the keyboard's height. Place it outside `Screen`. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolls the focused field clear of the keyboard. */
export function FormScroll({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={BELOW_CARET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={GROW}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
