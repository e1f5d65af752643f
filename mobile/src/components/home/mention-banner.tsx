import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Monster } from "@/components/people/monster";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Box } from "@/components/ui/layout";
import { directionProps } from "@/components/ui/text-direction";
import { Touchable } from "@/components/ui/touchable";
import { nameOf } from "@/i18n/names";
import { useUnreadMentions } from "@/queries/unread-mentions";

export function MentionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const mentions = useUnreadMentions();
  if (!mentions?.latest) return null;
  const { from, excerpt } = mentions.latest;
  return (
    <Touchable
      role="link"
      flexDirection="row"
      alignItems="center"
      gap={12}
      marginTop={12}
      padding={14}
      borderRadius="$toastCorner"
      backgroundColor="$brand"
      onPress={() => router.push("/notifications")}
    >
      <Monster seed={from?.monsterSeed} size={48} />
      <Box flex={1}>
        <AppText kind="name">{t("mentions.count", { count: mentions.unreadCount })}</AppText>
        <AppText color="$heading" fontSize={14} lineHeight={20} numberOfLines={2} {...directionProps(excerpt)}>
          <AppText kind="label" color="$heading">{`${nameOf(from)}: `}</AppText>
          {excerpt}
        </AppText>
      </Box>
      <Icon name="chevron-forward" color="heading" />
    </Touchable>
  );
}
