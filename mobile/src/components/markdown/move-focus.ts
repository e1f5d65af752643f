import { AccessibilityInfo, type View } from "react-native";

/** Makes a screen reader go on from this view. */
export function moveFocusTo(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}
