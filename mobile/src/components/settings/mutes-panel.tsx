import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Byline } from "@/components/people/byline";
import { Heading, AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Panel, Row } from "@/components/ui/layout";
import { FailureNotice, Loading } from "@/components/ui/states";
import { toastError } from "@/queries/actions";
import { useMutes, useSetMute } from "@/queries/mutes";

export function MutesPanel(): ReactElement {
  const { t } = useTranslation();
  const { query, items } = useMutes();
  const setMute = useSetMute();
  return (
    <Panel>
      <Heading>{t("settings.mutes")}</Heading>
      {query.isPending && <Loading />}
      {query.isSuccess && items.length === 0 && <AppText kind="note">{t("settings.noMutes")}</AppText>}
      {items.map((person) => (
        <Row key={person.id} justifyContent="space-between" gap={8}>
          <Byline author={person} />
          <Button
            pill
            label={t("settings.unmute")}
            aria-label={t("settings.unmuteName", { name: person.username })}
            onPress={() => void setMute({ userId: person.id, muted: false }).catch(toastError)}
          />
        </Row>
      ))}
      <FailureNotice error={query.error} onRetry={query.refetch} />
      {query.hasNextPage && (
        <Button
          pill
          label={t("common.showMore")}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Panel>
  );
}
