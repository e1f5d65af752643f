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
  // A server's page has declared its own, and a second face would leave the text without its font for a moment.
  const declared = [...document.fonts].map(({ family }) => family);
  for (const [family, url] of Object.entries(FILES).filter(([name]) => !declared.includes(name))) {
    document.fonts.add(new FontFace(family, `url("${url}")`, { display: family === "Ionicons" ? "block" : "swap" }));
  }
}
