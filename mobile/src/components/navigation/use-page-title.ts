import { isolateDirection, PRODUCT_NAME } from "@tenvotes/contract";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { Platform } from "react-native";

import { currentLanguage } from "@/i18n";

/** Names the browser's tab, and its language, after the screen in front. */
export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "web") return;
      document.title = `${isolateDirection(title)} · ${PRODUCT_NAME}`;
      document.documentElement.lang = currentLanguage();
    }, [title]),
  );
}
