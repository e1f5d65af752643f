import { Platform } from "react-native";

/** Scripts outside the bundled subset fall back to the system's font; a browser has to be told so. */
function withFallback(family: string): string {
  return Platform.OS === "web" ? `${family}, system-ui, sans-serif` : family;
}

export const fonts = {
  regular: withFallback("InterRegular"),
  bold: withFallback("InterBold"),
  heavy: withFallback("InterExtraBold"),
  italic: withFallback("InterItalic"),
  boldItalic: withFallback("InterBoldItalic"),
  icons: "Ionicons",
  code: Platform.select({ ios: "Menlo", android: "monospace", default: "ui-monospace, Menlo, Consolas, monospace" }),
} as const;
