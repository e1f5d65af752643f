import type { Card } from "@tenvotes/contract";
import { Suspense, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { queryKeys } from "@/api/query-keys";
import { SwipeToRemove } from "@/components/gestures";
import { SignInInvitation } from "@/components/navigation/sign-in-gate";
import { LargeTitle, TabScreen } from "@/components/navigation/tab-screen";
import { IconButton } from "@/components/ui/button";
import { PagedList } from "@/components/ui/paged-list";
import { EmptyState } from "@/components/ui/states";
import { setFavorite } from "@/hooks/use-favorite";
import { idOf, usePages } from "@/hooks/use-pages";
import { useSession } from "@/hooks/use-session";
import { toastFailure } from "@/hooks/use-write";
import { articleCalls } from "@/services/articles";
import { showToast } from "@/utils/toasts";

import { ArticleCard } from "./article-card";
import { BrowseSectionsButton } from "./feed-list";

function FavoriteRow({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();

  function remove(): Promise<void> {
    const undo = { label: t("common.undo"), onPress: () => void setFavorite(card.id, true).catch(toastFailure) };
    return setFavorite(card.id, false).then(
      () => showToast({ tone: "info", text: t("feed.unfavorited"), action: undo }),
      toastFailure,
    );
  }

  const content = (
    <ArticleCard card={card} action={<IconButton icon="bookmark" label={t("feed.unfavorite")} onPress={remove} />} />
  );
  return (
    <Suspense fallback={content}>
      <SwipeToRemove key={card.id} onRemove={remove}>
        {content}
      </SwipeToRemove>
    </Suspense>
  );
}

function renderFavorite(card: Card): ReactElement {
  return <FavoriteRow card={card} />;
}

function FavoriteList(): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      pages={usePages(queryKeys.favorites, articleCalls.favorites, idOf)}
      keyOf={idOf}
      renderRow={renderFavorite}
      header={<LargeTitle>{t("tabs.favorites")}</LargeTitle>}
      empty={
        <EmptyState icon="bookmark-outline" title={t("feed.favoritesEmptyTitle")} text={t("feed.favoritesEmpty")}>
          <BrowseSectionsButton />
        </EmptyState>
      }
    />
  );
}

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("tabs.favorites")}>
      {useSession() ? <FavoriteList /> : <SignInInvitation reason={t("feed.favoritesGuest")} next="/favorites" />}
    </TabScreen>
  );
}
