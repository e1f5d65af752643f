import { loadAsync } from "expo-font";

export function loadFonts(): Promise<void> {
  return loadAsync({
    InterRegular: require("../../assets/generated/Inter-Regular.otf"),
    InterBold: require("../../assets/generated/Inter-Bold.otf"),
    InterExtraBold: require("../../assets/generated/Inter-ExtraBold.otf"),
    InterItalic: require("../../assets/generated/Inter-Italic.otf"),
    InterBoldItalic: require("../../assets/generated/Inter-BoldItalic.otf"),
    Ionicons: require("../../assets/generated/Ionicons.ttf"),
  });
}
