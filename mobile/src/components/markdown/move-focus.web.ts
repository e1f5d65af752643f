import type { View } from "react-native";

/** Makes the keyboard and a screen reader go on from this view. */
export function moveFocusTo(view: View): void {
  const element = view as unknown as HTMLElement;
  element.tabIndex = -1;
  element.style.outline = "none";
  element.focus({ preventScroll: true });
}
