import "@/config/zod";

import { TamaguiProvider } from "@tamagui/core";
import { DarkTheme, SplashScreen, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";

import { screenLayout } from "@/components/navigation/screen-layout";
import { ConfirmationHost } from "@/components/ui/confirmation-host";
import { STACK_PRESENTATION } from "@/components/ui/covered-screens";
import { InputRoot } from "@/components/ui/keyboard";
import { ToastHost } from "@/components/ui/toast-host";
import { useMentionWatch } from "@/queries/unread-mentions";
import { AccountScope } from "@/session/account-scope";
import { subscribeToEvents, restoreApp } from "@/session/start-app";
import { beginTakeover } from "@/takeover/take-over";
import { tamagui } from "@/theme/tamagui";
import { colors } from "@/theme/tokens";

import { prepareOfflineStart } from "./offline-start";
import { warmUpReading } from "./warm-up";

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
    void restoreApp()
      .then(beginTakeover)
      .then(() => {
        setRestored(true);
        SplashScreen.hide();
        prepareOfflineStart();
      });
    return subscribeToEvents();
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
        <ThemeProvider value={navigationTheme}>
          <StatusBar style="light" />
          <Stack screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }} screenLayout={screenLayout} />
          <AccountScope>
            <MentionWatch />
          </AccountScope>
          <ConfirmationHost />
          <ToastHost />
        </ThemeProvider>
      </TamaguiProvider>
    </InputRoot>
  );
}
