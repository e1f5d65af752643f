import type { Article } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { whenSignedIn } from "@/components/navigation/sign-in-route";
import { IconButton } from "@/components/ui/button";
import { shareLink } from "@/components/ui/share-link";
import { serverUrl } from "@/config/server-address";
import { toastError } from "@/queries/actions";
import { useSetFavorite } from "@/queries/favorites";
import { articleRoute } from "@/utils/routes";

interface ArticleActionsProps {
  article: Article;
  onJumpToComments: () => void;
}

export function ArticleActions({ article, onJumpToComments }: ArticleActionsProps): ReactElement {
  const { t } = useTranslation();
  const favorite = useSetFavorite(article.id);
  const favorited = favorite.isPending ? favorite.variables : article.favorited;
  const here = articleRoute(article.id);
  return (
    <>
      <IconButton icon="chatbubble-outline" label={t("comments.jump")} onPress={onJumpToComments} />
      <IconButton
        icon={favorited ? "bookmark" : "bookmark-outline"}
        label={t(favorited ? "feed.unfavorite" : "feed.favorite")}
        disabled={favorite.isPending}
        onPress={() => whenSignedIn(here, () => favorite.mutate(!favorited), { favorite: article.id })}
      />
      <IconButton
        icon="share-social-outline"
        label={t("article.share")}
        onPress={() => void shareLink(article.title, serverUrl(here)).catch(toastError)}
      />
    </>
  );
}
