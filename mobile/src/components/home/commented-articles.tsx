import { PAGE_SIZE, type CommentedArticle } from "@tenvotes/contract";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Box } from "@/components/ui/layout";
import { loadNextPage, NextPageState } from "@/components/ui/paged-list";
import { directionProps } from "@/components/ui/text-direction";
import { Touchable } from "@/components/ui/touchable";
import type { Pages } from "@/queries/pages";
import { articleRoute } from "@/utils/routes";

/** More would push the followed authors off the screen. */
const FIRST_ROWS = 5;

function CommentedRow({ articleId, articleTitle, newCount, firstNewId }: CommentedArticle): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      role="link"
      flexDirection="row"
      alignItems="center"
      gap={12}
      padding={12}
      borderWidth={1}
      borderRadius="$rowCorner"
      borderColor="$violetBorder"
      backgroundColor="$violetTint"
      onPress={() => router.push(articleRoute(articleId, firstNewId))}
    >
      <Box width={48} alignItems="center">
        <Icon name="chatbubble-outline" size={24} color="violet" />
      </Box>
      <Box flex={1}>
        <AppText kind="name" numberOfLines={2} {...directionProps(articleTitle)}>
          {articleTitle}
        </AppText>
        <AppText kind="label" color="$violet">
          {t("home.newComments", { count: newCount })}
        </AppText>
      </Box>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

export function CommentedArticles({ pages: { items, query } }: { pages: Pages<CommentedArticle> }): ReactElement {
  const { t } = useTranslation();
  const [most, setMost] = useState(FIRST_ROWS);

  function showMore(): void {
    if (most >= items.length) loadNextPage(query);
    setMost(most < items.length ? items.length : items.length + PAGE_SIZE);
  }

  return (
    <>
      {items.slice(0, most).map((row) => (
        <CommentedRow key={row.articleId} {...row} />
      ))}
      <NextPageState query={query} />
      {(items.length > most || query.hasNextPage) && (
        <Button pill look="quiet" icon="chevron-down" label={t("home.moreCommented")} onPress={showMore} />
      )}
    </>
  );
}
