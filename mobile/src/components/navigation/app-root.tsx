import "@/config/zod";

import { TamaguiProvider } from "@tamagui/core";
import { QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, SplashScreen, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";

import { queryClient } from "@/api/query-client";
import { warmUpReading } from "@/components/article/warm-up";
import { ConfirmationHost } from "@/components/ui/confirmation-host";
import { InputRoot } from "@/components/ui/keyboard";
import { ToastHost } from "@/components/ui/toast-host";
import { useMentionWatch } from "@/hooks/use-mentions";
import { followSurroundings, restoreApp } from "@/session/start-app";
import { tamagui } from "@/theme/tamagui";
import { colors } from "@/theme/tokens";

import { coveredScreens } from "./covered-screens";

const AFTER_FIRST_SCREEN_MS = 500;

const navigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

void SplashScreen.preventAutoHideAsync();

function MentionWatch(): null {
  useMentionWatch();
  return null;
}

export function AppRoot(): ReactElement | null {
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void restoreApp().then(() => {
      setRestored(true);
      SplashScreen.hide();
    });
    return followSurroundings();
  }, []);

  useEffect(() => {
    if (!restored) return;
    const pause = setTimeout(warmUpReading, AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(pause);
  }, [restored]);

  if (!restored) return null;
  return (
    <InputRoot>
      <TamaguiProvider config={tamagui} defaultTheme="dark">
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={navigationTheme}>
            <StatusBar style="light" />
            <Stack
              screenOptions={{ headerShown: false, presentation: coveredScreens.presentation }}
              screenLayout={coveredScreens.layout}
            />
            <MentionWatch />
            <ConfirmationHost />
            <ToastHost />
          </ThemeProvider>
        </QueryClientProvider>
      </TamaguiProvider>
    </InputRoot>
  );
}
