import { LIMITS } from "@tenvotes/contract";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TagChips } from "@/components/feed/tag-chips";
import { Screen, ScreenScroll } from "@/components/navigation/screen";
import { AppText, Heading } from "@/components/ui/app-text";
import { Column } from "@/components/ui/layout";
import { PendingState } from "@/components/ui/states";
import { usePopularTags } from "@/queries/search";

import { SearchField } from "./search-field";
import { SearchResults } from "./search-results";

const TYPING_PAUSE_MS = 200;

function PopularTags(): ReactElement {
  const { t } = useTranslation();
  const tags = usePopularTags();
  return (
    <ScreenScroll>
      <Heading>{t("search.popularTags")}</Heading>
      {tags.data ? <TagChips tags={tags.data} /> : <PendingState query={tags} />}
      {tags.data?.length === 0 && <AppText kind="note">{t("search.noTags")}</AppText>}
    </ScreenScroll>
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  // The router's own `setParams` would change whichever screen is in front when the pause ends.
  const navigation = useNavigation<{ setParams(params: { q?: string }): void }>();
  const { q = "" } = useLocalSearchParams<{ q?: string }>();
  const [typed, setTyped] = useState(String(q).slice(0, LIMITS.searchQuery));
  const [query, setQuery] = useState(typed.trim());

  useEffect(() => {
    const next = typed.trim();
    if (next === query) return;
    const pause = setTimeout(() => {
      setQuery(next);
      navigation.setParams({ q: next || undefined });
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [navigation, query, typed]);

  return (
    <Screen title={t("search.title")}>
      <Column paddingHorizontal="$gutter" paddingTop={12} paddingBottom={2}>
        <SearchField value={typed} onChange={setTyped} />
      </Column>
      {query ? <SearchResults query={query} /> : <PopularTags />}
    </Screen>
  );
}
