import type { Notification } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { editItems } from "@/api/cache-edits";
import { queryKeys } from "@/api/query-keys";
import { Screen } from "@/components/navigation/screen";
import { SignInGate } from "@/components/navigation/sign-in-gate";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { PagedList } from "@/components/ui/paged-list";
import { EmptyState } from "@/components/ui/states";
import { Words } from "@/components/ui/words";
import { useUnreadMentions } from "@/hooks/use-mentions";
import { idOf, usePages } from "@/hooks/use-pages";
import { useWrite } from "@/hooks/use-write";
import { notificationCalls } from "@/services/notifications";

import { NotificationRow } from "./notification-row";

function renderNotification(notification: Notification): ReactElement {
  return <NotificationRow notification={notification} />;
}

async function markAllRead(): Promise<void> {
  await notificationCalls.markAllRead();
  editItems<Notification>(queryKeys.notifications, (items) => items.map((item) => ({ ...item, read: true })));
}

function NotificationList(): ReactElement {
  const { t } = useTranslation();
  const unread = useUnreadMentions()?.unreadCount ?? 0;
  const marking = useWrite(markAllRead);
  const summary = unread > 0 && (
    <Row flexWrap="wrap" justifyContent="space-between" gap={8}>
      <Words kind="name">{t("mentions.count", { count: unread })}</Words>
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
        pages={usePages(queryKeys.notifications, notificationCalls.list, idOf)}
        keyOf={idOf}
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
