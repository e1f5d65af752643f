import type { Author, Notification } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { editItem, refetchUnder } from "@/api/cache-edits";
import { queryKeys } from "@/api/query-keys";
import { PersonRow } from "@/components/people/person-row";
import { Badge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { Words } from "@/components/ui/words";
import { toastFailure } from "@/hooks/use-write";
import { notificationCalls } from "@/services/notifications";
import { peopleCalls } from "@/services/people";
import { askToConfirm } from "@/utils/confirmation";
import { nameOf } from "@/utils/names";
import { articleRoute } from "@/utils/routes";
import { ageText } from "@/utils/time";
import { showToast } from "@/utils/toasts";

function open({ id, articleId, commentId, read }: Notification): void {
  router.push(articleRoute(articleId, commentId));
  if (read) return;
  // Offline the comment may still be readable from the cache. The mention then simply stays unread.
  notificationCalls.markRead(id).then(
    () => editItem<Notification>(queryKeys.notifications, id, () => ({ read: true })),
    () => undefined,
  );
}

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation();
  const { from, read } = notification;
  const name = nameOf(from);

  async function mute({ id }: Author): Promise<void> {
    const question = {
      title: t("mentions.muteTitle", { name }),
      text: t("mentions.muteText"),
      confirmLabel: t("mentions.muteAction"),
    };
    if (!(await askToConfirm(question))) return;
    await peopleCalls.setMute(id, true);
    refetchUnder(queryKeys.mutes);
    showToast({ tone: "success", text: t("mentions.muted", { name }) });
  }

  const muteButton = from && (
    <IconButton
      icon="notifications-off-outline"
      size={20}
      color="hint"
      label={t("mentions.mute", { name })}
      style={{ marginHorizontal: -10 }}
      onPress={() => void mute(from).catch(toastFailure)}
    />
  );
  return (
    <PersonRow person={from} fresh={!read} action={muteButton} onPress={() => open(notification)}>
      <Row gap={8}>
        <Words kind="name" numberOfLines={1}>
          {name}
        </Words>
        {!read && <Badge tone="brand" text={t("mentions.unread")} />}
      </Row>
      <Words fontSize={14} lineHeight={21}>
        {notification.excerpt}
      </Words>
      <Words kind="meta" color="$violet" numberOfLines={2}>
        {t("mentions.where", { title: notification.articleTitle })}
      </Words>
      <Words kind="meta">{ageText(notification.createdAt)}</Words>
    </PersonRow>
  );
}
