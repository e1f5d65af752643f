import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { NextPageState } from "@/components/ui/paged-list";
import { FailureNotice, Loading } from "@/components/ui/states";

import type { Thread } from "./use-thread";

/** Earlier comments load by a button. Were they to load on scrolling, the article above would keep receding. */
export function ThreadStart({ thread: { query, target } }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {target?.reason === "brokenLink" && <Notice tone="info" text={t("comments.brokenLink")} />}
      {query.isFetchPreviousPageError && <FailureNotice error={query.error} />}
      {query.hasPreviousPage && (
        <Button
          pill
          icon="arrow-up"
          label={t("comments.earlier")}
          busy={query.isFetchingPreviousPage}
          onPress={() => void query.fetchPreviousPage()}
        />
      )}
    </>
  );
}

export function ThreadEnd({ thread: { query, comments }, ready }: { thread: Thread; ready: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column paddingHorizontal="$gutter" paddingBottom={12}>
      {!ready && <Loading />}
      {query.isLoadingError && <FailureNotice error={query.error} onRetry={query.refetch} />}
      {ready && query.data && comments.length === 0 && <AppText kind="note">{t("comments.none")}</AppText>}
      <NextPageState query={query} />
    </Column>
  );
}
