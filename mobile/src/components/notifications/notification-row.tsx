import type { Notification } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PersonRow } from "@/components/people/person-row";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Row } from "@/components/ui/layout";
import { directionProps } from "@/components/ui/text-direction";
import { nameOf } from "@/i18n/names";
import { ageText } from "@/i18n/time";
import { useMarkNotificationRead } from "@/queries/notifications";
import { articleRoute } from "@/utils/routes";

import { MuteButton } from "./mute-button";

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation();
  const markRead = useMarkNotificationRead();
  const { from, fromMuted, read } = notification;
  const name = nameOf(from);

  function open(): void {
    router.push(articleRoute(notification.articleId, notification.commentId));
    // Offline the comment may still be readable from the cache. The mention then simply stays unread.
    if (!read) markRead(notification.id).catch(() => undefined);
  }

  return (
    <PersonRow
      person={from}
      fresh={!read}
      action={from && <MuteButton person={from} muted={fromMuted} />}
      onPress={open}
    >
      <Row flexWrap="wrap" columnGap={8} rowGap={4}>
        <AppText kind="name" numberOfLines={1}>
          {name}
        </AppText>
        {!read && <Badge tone="brand" text={t("mentions.unread")} />}
        {fromMuted && <Badge tone="amber" text={t("mentions.mutedBadge")} />}
      </Row>
      <AppText fontSize={14} lineHeight={21} {...directionProps(notification.excerpt)}>
        {notification.excerpt}
      </AppText>
      <AppText kind="meta" color="$violet" numberOfLines={2}>
        {t("mentions.where", { title: notification.articleTitle })}
      </AppText>
      <AppText kind="meta">{ageText(notification.createdAt)}</AppText>
    </PersonRow>
  );
}
