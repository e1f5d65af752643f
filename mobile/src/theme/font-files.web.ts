const FILES: Record<string, string> = {
  InterRegular: require("../../assets/generated/Inter-Regular.woff2"),
  InterBold: require("../../assets/generated/Inter-Bold.woff2"),
  InterExtraBold: require("../../assets/generated/Inter-ExtraBold.woff2"),
  InterItalic: require("../../assets/generated/Inter-Italic.woff2"),
  InterBoldItalic: require("../../assets/generated/Inter-BoldItalic.woff2"),
  Ionicons: require("../../assets/generated/Ionicons.woff2"),
};

/** Only declares the faces: a browser fetches each when a screen first uses it, where expo-font would fetch all. */
export async function loadFonts(): Promise<void> {
  for (const [family, url] of Object.entries(FILES)) {
    document.fonts.add(new FontFace(family, `url("${url}")`, { display: family === "Ionicons" ? "block" : "swap" }));
  }
}
