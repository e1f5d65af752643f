import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { dropItem } from "@/api/cache-edits";
import { queryKeys } from "@/api/query-keys";
import { Byline } from "@/components/people/byline";
import { Button } from "@/components/ui/button";
import { Panel, Row } from "@/components/ui/layout";
import { FailureNotice, Loading } from "@/components/ui/states";
import { Heading, Words } from "@/components/ui/words";
import { idOf, usePages } from "@/hooks/use-pages";
import { useWrite } from "@/hooks/use-write";
import { peopleCalls } from "@/services/people";

async function unmute(id: string): Promise<void> {
  await peopleCalls.setMute(id, false);
  dropItem(queryKeys.mutes, id);
}

export function MutesPanel(): ReactElement {
  const { t } = useTranslation();
  const { query, items } = usePages(queryKeys.mutes, peopleCalls.muted, idOf);
  const unmuting = useWrite(unmute);
  return (
    <Panel>
      <Heading>{t("settings.mutes")}</Heading>
      {query.isPending && <Loading />}
      {query.isSuccess && items.length === 0 && <Words kind="note">{t("settings.noMutes")}</Words>}
      {items.map((person) => (
        <Row key={person.id} justifyContent="space-between" gap={8}>
          <Byline author={person} />
          <Button
            pill
            label={t("settings.unmute")}
            aria-label={t("settings.unmuteName", { name: person.username })}
            onPress={() => unmuting.mutate(person.id)}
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
