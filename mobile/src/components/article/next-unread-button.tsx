import type { Article } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { unreadArticleRoute } from "@/utils/routes";

export function NextUnreadButton({ article: { nextUnreadId } }: { article: Article }): ReactElement | null {
  const { t } = useTranslation();
  if (!nextUnreadId) return null;
  return (
    <Button
      look="brand"
      icon="arrow-forward"
      label={t("article.nextUnread")}
      onPress={() => router.replace(unreadArticleRoute(nextUnreadId))}
    />
  );
}
