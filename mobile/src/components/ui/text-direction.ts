import { directionOf, type Direction } from "@tenvotes/contract";
import { Platform } from "react-native";

/** On a phone, left and right change places in a right-to-left layout. */
export function textStyleFor(direction: Direction): object {
  if (Platform.OS === "web") return { textAlign: direction === "rtl" ? "right" : "left" };
  return { direction, writingDirection: direction, textAlign: "left" };
}

/** Props for the `AppText` or `NativeText` that holds a title, comment or excerpt: it runs the way its own letters do. */
export function directionProps(text: string): object | undefined {
  return directionOf(text) === "rtl" ? { dir: "rtl", ...textStyleFor("rtl") } : undefined;
}

/** Goes before a text that may begin with a name or an address, since phones go by the very first letter. */
export function directionMark(direction: Direction | undefined): string | null {
  return direction === "rtl" && Platform.OS !== "web" ? "\u200F" : null;
}
