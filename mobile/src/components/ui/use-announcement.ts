import { NavigationContext } from "expo-router/react-navigation";
import { use, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** One failure can bring the same words to several places at once. */
const SAME_MOMENT_MS = 1000;

let last = { text: "", at: 0 };

/** Has a phone's screen reader say a text when it appears on the screen in front. Only browsers do so for `role="alert"`. */
export function useAnnouncement(text: string | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!text || Platform.OS === "web" || navigation?.isFocused() === false) return;
    if (text === last.text && Date.now() - last.at < SAME_MOMENT_MS) return;
    last = { text, at: Date.now() };
    // Queued, or on iOS the errors of a form would cut each other off.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text, navigation]);
}
