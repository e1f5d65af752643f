import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { BackHandler, Platform } from "react-native";

export type EditorMode = "writing" | "fullScreen" | "preview";

/** Android's back button leaves full screen and the preview before it leaves the editor. */
export function useEditorMode(): [EditorMode, (mode: EditorMode) => void] {
  const [mode, setMode] = useState<EditorMode>("writing");
  useFocusEffect(
    useCallback(() => {
      if (mode === "writing" || Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setMode("writing");
        return true;
      });
      return () => subscription.remove();
    }, [mode]),
  );
  return [mode, setMode];
}
