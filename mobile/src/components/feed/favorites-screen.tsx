import type { Favorite } from "@tenvotes/contract";
import { Suspense, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SignInInvitation } from "@/components/navigation/sign-in-gate";
import { LargeTitle, TabScreen } from "@/components/navigation/tab-screen";
import { IconButton } from "@/components/ui/button";
import { SwipeToRemove } from "@/components/ui/gestures";
import { PagedList } from "@/components/ui/paged-list";
import { EmptyState } from "@/components/ui/states";
import { TapGuard } from "@/components/ui/tap-guard";
import { toastError } from "@/queries/actions";
import { useFavorites, useRemoveFavorite } from "@/queries/favorites";
import { useSession } from "@/storage/session-store";
import { showToast } from "@/utils/toasts";

import { ArticleCard } from "./article-card";
import { BrowseSectionsButton } from "./feed-list";

function FavoriteRow({ card }: { card: Favorite }): ReactElement {
  const { t } = useTranslation();

  const removeFavorite = useRemoveFavorite();

  function offerUndo(restore: () => Promise<void>): void {
    const undo = { label: t("common.undo"), onPress: () => void restore().catch(toastError) };
    showToast({ tone: "info", text: t("feed.unfavorited"), action: undo });
  }

  function remove(): Promise<void> {
    return removeFavorite(card).then(offerUndo, toastError);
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

function renderFavorite(card: Favorite): ReactElement {
  return <FavoriteRow card={card} />;
}

function FavoriteList(): ReactElement {
  const { t } = useTranslation();
  const pages = useFavorites();
  // A removal moves the next card's bookmark under the finger.
  const [{ count, shifts }, setSeen] = useState({ count: 0, shifts: 0 });
  const shown = pages.items.length;
  if (shown !== count) setSeen({ count: shown, shifts: shown < count ? shifts + 1 : shifts });
  return (
    <TapGuard shifts={shifts}>
      <PagedList
        pages={pages}
        renderRow={renderFavorite}
        header={<LargeTitle>{t("tabs.favorites")}</LargeTitle>}
        empty={
          <EmptyState icon="bookmark-outline" title={t("feed.favoritesEmptyTitle")} text={t("feed.favoritesEmpty")}>
            <BrowseSectionsButton />
          </EmptyState>
        }
      />
    </TapGuard>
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
