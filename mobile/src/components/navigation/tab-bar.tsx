import { router } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Box, Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { useUnreadMentions } from "@/queries/unread-mentions";
import { sizes } from "@/theme/tokens";

import { whenSignedIn } from "./sign-in-route";
import { APP_TABS, type AppTab } from "./tabs";

const LARGEST_BADGE = 99;

interface TabButtonProps {
  tab: AppTab;
  active: boolean;
  unread: number;
  onPress: () => void;
}

function TabButton({ tab, active, unread, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`tabs.${tab.label}`);
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={unread > 0 ? t("tabs.withUnread", { tab: name, unread }) : name}
      flex={1}
      minHeight={sizes.tabBar}
      alignItems="center"
      gap={2}
      onPress={onPress}
    >
      {active && <Box position="absolute" top={0} width="100%" maxWidth={90} height={4} backgroundColor="$brand" />}
      <Icon name={active ? tab.activeIcon : tab.icon} size={26} color={active ? "wordmark" : "secondary"} />
      <AppText
        fontSize={11}
        lineHeight={16}
        color={active ? "$violet" : "$secondary"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {name}
      </AppText>
      {unread > 0 && (
        <Box position="absolute" top={6} left="52%">
          <Badge tone="brand" text={unread > LARGEST_BADGE ? `${LARGEST_BADGE}+` : String(unread)} />
        </Box>
      )}
    </Touchable>
  );
}

/** The + button sits in a gap between the tabs, where it covers nothing. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const unread = useUnreadMentions()?.unreadCount ?? 0;
  const buttons = APP_TABS.map((tab) => (
    <TabButton
      key={tab.route}
      tab={tab}
      active={state.routes[state.index]?.name === tab.route}
      unread={tab.label === "home" ? unread : 0}
      onPress={() => navigation.navigate(tab.route)}
    />
  ));
  return (
    <Box
      role="navigation"
      paddingBottom={insets.bottom}
      borderTopWidth={2}
      borderColor="$border"
      backgroundColor="$tabBar"
    >
      <Column>
        <Row role="tablist">
          {buttons.slice(0, 2)}
          <Box width="$writeButton" />
          {buttons.slice(2)}
        </Row>
        <Touchable
          aria-label={t("tabs.write")}
          position="absolute"
          top={(sizes.tabBar - sizes.writeButton) / 2}
          alignSelf="center"
          alignItems="center"
          width="$writeButton"
          height="$writeButton"
          borderWidth={2}
          borderColor="$violet"
          borderRadius="$pillCorner"
          backgroundColor="$brand"
          transform={[{ scale: 0.9 }]}
          onPress={() => whenSignedIn("/editor", () => router.push("/editor"))}
        >
          <Icon name="add" size={32} color="heading" />
        </Touchable>
      </Column>
    </Box>
  );
}
