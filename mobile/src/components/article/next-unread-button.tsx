import type { Article } from "@tenvotes/contract";
import { router, useNavigation } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { TapGuard } from "@/components/ui/tap-guard";
import { useFindNextUnread } from "@/queries/next-unread";
import { unreadArticleRoute } from "@/utils/routes";
import { showToast } from "@/utils/toasts";

export function NextUnreadButton({ article }: { article: Article }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending } = useFindNextUnread();

  function open(id: string | null): void {
    if (!navigation.isFocused()) return;
    if (id) router.replace(unreadArticleRoute(id));
    else showToast({ tone: "info", text: t("article.noMoreUnread") });
  }

  if (!article.nextUnreadId) return null;
  // The next article's button can appear at the same spot.
  return (
    <TapGuard>
      <Button
        look="brand"
        icon="arrow-forward"
        label={t("article.nextUnread")}
        busy={isPending}
        onPress={() => mutate(article, { onSuccess: open })}
      />
    </TapGuard>
  );
}
