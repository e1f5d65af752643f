import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FormScroll } from "@/components/ui/keyboard";
import { Box, Column } from "@/components/ui/layout";
import { sizes } from "@/theme/tokens";

import { BackBar } from "./top-bar";
import { usePageTitle } from "./use-page-title";

interface ScreenProps {
  title: string;
  /** Buttons at the right of the top bar. */
  actions?: ReactNode;
  /** Takes the place of the usual top bar; null leaves it out. */
  bar?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. What it holds keeps itself clear of the home bar. */
export function Screen({ title, actions, bar, children }: ScreenProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <Box flex={1} paddingLeft={left} paddingRight={right} backgroundColor="$page">
      {bar === undefined ? <BackBar title={title} actions={actions} /> : bar}
      <Box role="main" flex={1} minHeight={0}>
        {children}
      </Box>
    </Box>
  );
}

/** A screen's content where it is not a list. */
export function ScreenScroll({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <FormScroll>
      <Column padding="$gutter" paddingBottom={bottom + sizes.gutter} gap={16}>
        {children}
      </Column>
    </FormScroll>
  );
}
