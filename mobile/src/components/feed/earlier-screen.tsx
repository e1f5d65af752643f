import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/navigation/screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/states";

import { BrowseSectionsButton, FeedList } from "./feed-list";

/** Goes on from mid's last article, so that none is missed or repeated however long mid was read. */
export function EarlierButton({ lastId }: { lastId?: string }): ReactElement {
  const { t } = useTranslation();
  const route = lastId ? `/earlier?before=${lastId}` : "/earlier";
  return <Button pill icon="time-outline" label={t("feed.earlier")} onPress={() => router.navigate(route)} />;
}

export function EarlierScreen(): ReactElement {
  const { t } = useTranslation();
  const { before } = useLocalSearchParams<{ before?: string }>();
  return (
    <Screen title={t("feed.earlier")}>
      <FeedList
        filter={{ before }}
        empty={
          <EmptyState icon="time-outline" title={t("feed.earlierEmptyTitle")} text={t("feed.earlierEmpty")}>
            <BrowseSectionsButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
