import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The room to leave for the home bar, which an open keyboard covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardState(({ isVisible }) => isVisible) ? 0 : bottom;
}
