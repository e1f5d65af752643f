import type { Notification } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/navigation/screen";
import { SignInGate } from "@/components/navigation/sign-in-gate";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { PagedList } from "@/components/ui/paged-list";
import { EmptyState } from "@/components/ui/states";
import { useMarkAllNotificationsRead, useNotifications } from "@/queries/notifications";
import { useUnreadMentions } from "@/queries/unread-mentions";

import { NotificationRow } from "./notification-row";

function renderNotification(notification: Notification): ReactElement {
  return <NotificationRow notification={notification} />;
}

function NotificationList(): ReactElement {
  const { t } = useTranslation();
  const unread = useUnreadMentions()?.unreadCount ?? 0;
  const marking = useMarkAllNotificationsRead();
  const summary = unread > 0 && (
    <Row flexWrap="wrap" justifyContent="space-between" gap={8}>
      <AppText kind="name">{t("mentions.count", { count: unread })}</AppText>
      <Button
        pill
        icon="checkmark"
        label={t("mentions.markAllRead")}
        busy={marking.isPending}
        onPress={() => marking.mutate()}
      />
    </Row>
  );
  return (
    <Screen title={t("mentions.title")}>
      <PagedList
        pages={useNotifications()}
        renderRow={renderNotification}
        header={summary}
        empty={<EmptyState icon="at" title={t("mentions.emptyTitle")} text={t("mentions.empty")} />}
      />
    </Screen>
  );
}

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInGate title={t("mentions.title")} reason={t("mentions.guest")} next="/notifications">
      {() => <NotificationList />}
    </SignInGate>
  );
}
