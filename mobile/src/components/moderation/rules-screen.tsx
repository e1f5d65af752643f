import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenScroll } from "@/components/navigation/screen";
import { Heading, AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Box, Panel } from "@/components/ui/layout";

const RULES = ["topics", "pace", "votes", "bans"] as const;

export function RuleList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Box gap={20}>
      {RULES.map((rule) => (
        <Box key={rule} gap={4}>
          <Heading kind="name">{t(`rules.${rule}Title`)}</Heading>
          <AppText kind="note">{t(`rules.${rule}`)}</AppText>
        </Box>
      ))}
    </Box>
  );
}

export function RulesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("rules.title")}>
      <ScreenScroll>
        <Panel>
          <RuleList />
        </Panel>
      </ScreenScroll>
    </Screen>
  );
}

export function RulesButton(): ReactElement {
  const { t } = useTranslation();
  return <Button pill look="quiet" role="link" label={t("rules.title")} onPress={() => router.push("/rules")} />;
}
