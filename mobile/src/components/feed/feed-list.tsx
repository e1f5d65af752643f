import type { Card } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { PagedList } from "@/components/ui/paged-list";
import { useFeed, type FeedFilter } from "@/queries/feeds";

import { ArticleCard } from "./article-card";

function renderCard(card: Card): ReactElement {
  return <ArticleCard card={card} />;
}

interface FeedListProps {
  filter: FeedFilter;
  header?: ReactNode;
  empty: ReactNode;
  /** Follows the last card of the last page. */
  renderEnd?: (last: Card) => ReactNode;
  hidden?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function FeedList({ filter, hidden, ...list }: FeedListProps): ReactElement {
  return <PagedList pages={useFeed(filter, hidden)} renderRow={renderCard} {...list} />;
}

export function BrowseSectionsButton(): ReactElement {
  const { t } = useTranslation();
  return <Button pill look="main" label={t("feed.toSections")} onPress={() => router.navigate("/sections")} />;
}
