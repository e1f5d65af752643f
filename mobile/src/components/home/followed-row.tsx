import type { FollowedAuthor } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PersonRow } from "@/components/people/person-row";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Row } from "@/components/ui/layout";
import { ageText } from "@/i18n/time";
import { profileRoute, unreadArticleRoute } from "@/utils/routes";

export function FollowedRow({ author, unreadCount, firstUnreadId, latestAt }: FollowedAuthor): ReactElement {
  const { t } = useTranslation();
  const route = firstUnreadId ? unreadArticleRoute(firstUnreadId) : profileRoute(author.username);
  return (
    <PersonRow person={author} onPress={() => router.push(route)}>
      <Row justifyContent="space-between" gap={8}>
        <AppText kind="name" numberOfLines={1}>
          {author.username}
        </AppText>
        {unreadCount > 0 && <Badge tone="brand" text={t("home.unread", { count: unreadCount })} />}
      </Row>
      <AppText kind="meta">{latestAt ? t("home.latest", { age: ageText(latestAt) }) : t("home.nothingYet")}</AppText>
    </PersonRow>
  );
}
