import { PRODUCT_NAME } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Heading, AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/button";
import { Box, Column, Row } from "@/components/ui/layout";

/** A screen opened by a link has nothing under it, so its way back leads to the tabs. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function BackButton({ color }: { color?: "heading" }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="arrow-back" iconColor={color} label={t("common.back")} onPress={goBack} />;
}

function Bar({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Box role="banner" paddingTop={top} backgroundColor="$topBar" borderBottomWidth={1} borderColor="$topBarRule">
      <Column flexDirection="row" alignItems="center" minHeight="$topBarHeight" paddingHorizontal={8} gap={4}>
        {children}
      </Column>
    </Box>
  );
}

export function WordmarkBar({ action }: { action?: ReactNode }): ReactElement {
  return (
    <Bar>
      <Box flex={1} />
      <AppText kind="section" fontSize={22} letterSpacing={2} color="$wordmark" maxFontSizeMultiplier={1.2}>
        {PRODUCT_NAME.toUpperCase()}
      </AppText>
      <Row flex={1} justifyContent="flex-end">
        {action}
      </Row>
    </Bar>
  );
}

export function BackBar({ title, actions }: { title: string; actions?: ReactNode }): ReactElement {
  return (
    <Bar>
      <BackButton />
      <Heading aria-level={1} flex={1} color="$wordmark" numberOfLines={1}>
        {title}
      </Heading>
      {actions}
    </Bar>
  );
}
