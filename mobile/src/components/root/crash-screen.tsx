import { TamaguiProvider } from "@tamagui/core";
import { SplashScreen, type ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";

import { Box } from "@/components/ui/layout";
import { ErrorState } from "@/components/ui/states";
import { tamagui } from "@/theme/tamagui";

/** Takes the place of the whole app when a screen throws, where there would otherwise be a blank. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <TamaguiProvider config={tamagui} defaultTheme="dark">
      <Box flex={1} justifyContent="center" padding="$gutter" backgroundColor="$page">
        <ErrorState error={error} onRetry={retry} />
      </Box>
    </TamaguiProvider>
  );
}
