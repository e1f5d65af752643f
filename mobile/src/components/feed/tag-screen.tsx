import { normalizeTag } from "@tenvotes/contract";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/navigation/screen";
import { EmptyState } from "@/components/ui/states";
import { tagRoute } from "@/utils/routes";

import { AtomButton } from "./atom-button";
import { BrowseSectionsButton, FeedList } from "./feed-list";

export function TagScreen(): ReactElement {
  const { t } = useTranslation();
  const tag = normalizeTag(useLocalSearchParams<{ tag: string }>().tag);
  return (
    <Screen title={`#${tag}`} actions={<AtomButton route={tagRoute(tag)} title={`#${tag}`} />}>
      <FeedList
        filter={{ tag }}
        empty={
          <EmptyState icon="newspaper-outline" title={t("feed.tagEmptyTitle")} text={t("feed.tagEmpty")}>
            <BrowseSectionsButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
