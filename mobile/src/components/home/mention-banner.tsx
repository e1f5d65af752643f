import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Monster } from "@/components/people/monster";
import { Icon } from "@/components/ui/icon";
import { Box } from "@/components/ui/layout";
import { Tap } from "@/components/ui/tap";
import { Words } from "@/components/ui/words";
import { useUnreadMentions } from "@/hooks/use-mentions";
import { colors, radii } from "@/theme/tokens";
import { nameOf } from "@/utils/names";

export function MentionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const mentions = useUnreadMentions();
  if (!mentions?.latest) return null;
  const { from, excerpt } = mentions.latest;
  return (
    <Tap role="link" style={styles.banner} onPress={() => router.push("/notifications")}>
      <Monster seed={from?.monsterSeed} size={48} />
      <Box flex={1}>
        <Words kind="name">{t("mentions.count", { count: mentions.unreadCount })}</Words>
        <Words color="$heading" fontSize={14} lineHeight={20} numberOfLines={2}>
          <Words kind="label" color="$heading">{`${nameOf(from)}: `}</Words>
          {excerpt}
        </Words>
      </Box>
      <Icon name="chevron-forward" color="heading" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginTop: 12,
    padding: 14,
    borderRadius: radii.toast,
    backgroundColor: colors.brand,
  },
});
