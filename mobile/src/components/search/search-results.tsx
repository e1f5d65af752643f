import type { SearchResult } from "@tenvotes/contract";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ArticleCard } from "@/components/feed/article-card";
import { TagChips } from "@/components/feed/tag-chips";
import { Byline } from "@/components/people/byline";
import { AppText, Heading } from "@/components/ui/app-text";
import { Box, Row } from "@/components/ui/layout";
import { PagedList } from "@/components/ui/paged-list";
import { EmptyState } from "@/components/ui/states";
import { useSearch } from "@/queries/search";

function markedSnippet({ snippet, highlights }: SearchResult): ReactNode[] {
  const parts = highlights.flatMap(({ start, end }, index) => [
    snippet.slice(highlights[index - 1]?.end ?? 0, start),
    <AppText key={start} kind="label" color="$heading">
      {snippet.slice(start, end)}
    </AppText>,
  ]);
  return [...parts, snippet.slice(highlights.at(-1)?.end)];
}

function renderResult(result: SearchResult): ReactElement {
  return <ArticleCard card={{ ...result, excerpt: result.snippet }} markedExcerpt={markedSnippet(result)} />;
}

export function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const { pages, firstPage } = useSearch(query);
  const { q, people = [], tags = [] } = firstPage ?? {};
  const header = people.length + tags.length > 0 && (
    <Box>
      <Heading kind="label" color="$secondary">
        {t("search.peopleAndTags")}
      </Heading>
      <Row flexWrap="wrap" columnGap={20}>
        {people.map((person) => (
          <Byline key={person.id} author={person} />
        ))}
      </Row>
      <TagChips tags={tags} />
    </Box>
  );
  return (
    // New results start at their top.
    <PagedList
      key={q}
      pages={pages}
      renderRow={renderResult}
      header={header}
      empty={<EmptyState icon="search" title={t("search.emptyTitle")} text={t("search.empty")} />}
    />
  );
}
