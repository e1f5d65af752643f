import type { Author, Notification } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PersonRow } from "@/components/people/person-row";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { nameOf } from "@/i18n/names";
import { ageText } from "@/i18n/time";
import { toastError } from "@/queries/actions";
import { useSetMute } from "@/queries/mutes";
import { useMarkNotificationRead } from "@/queries/notifications";
import { askToConfirm } from "@/utils/confirmation";
import { articleRoute } from "@/utils/routes";
import { showToast } from "@/utils/toasts";

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation();
  const markRead = useMarkNotificationRead();
  const setMute = useSetMute();
  const { from, read } = notification;
  const name = nameOf(from);

  function open(): void {
    router.push(articleRoute(notification.articleId, notification.commentId));
    // Offline the comment may still be readable from the cache. The mention then simply stays unread.
    if (!read) markRead(notification.id).catch(() => undefined);
  }

  async function mute({ id }: Author): Promise<void> {
    const question = {
      title: t("mentions.muteTitle", { name }),
      text: t("mentions.muteText"),
      confirmLabel: t("mentions.muteAction"),
    };
    if (!(await askToConfirm(question))) return;
    await setMute({ userId: id, muted: true });
    showToast({ tone: "success", text: t("mentions.muted", { name }) });
  }

  const muteButton = from && (
    <IconButton
      icon="notifications-off-outline"
      size={20}
      iconColor="hint"
      label={t("mentions.mute", { name })}
      marginHorizontal={-10}
      onPress={() => void mute(from).catch(toastError)}
    />
  );
  return (
    <PersonRow person={from} fresh={!read} action={muteButton} onPress={open}>
      <Row gap={8}>
        <AppText kind="name" numberOfLines={1}>
          {name}
        </AppText>
        {!read && <Badge tone="brand" text={t("mentions.unread")} />}
      </Row>
      <AppText fontSize={14} lineHeight={21}>
        {notification.excerpt}
      </AppText>
      <AppText kind="meta" color="$violet" numberOfLines={2}>
        {t("mentions.where", { title: notification.articleTitle })}
      </AppText>
      <AppText kind="meta">{ageText(notification.createdAt)}</AppText>
    </PersonRow>
  );
}
