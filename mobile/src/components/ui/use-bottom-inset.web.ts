import { useSafeAreaInsets } from "react-native-safe-area-context";

export function useBottomInset(): number {
  return useSafeAreaInsets().bottom;
}
