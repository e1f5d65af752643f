import type { Article, VoteValue } from "@tenvotes/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { whenSignedIn } from "@/components/navigation/sign-in-route";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Panel, Row } from "@/components/ui/layout";
import { FailureNotice } from "@/components/ui/states";
import { useMe } from "@/queries/me";
import { useArticleVote } from "@/queries/votes";
import { articleRoute } from "@/utils/routes";

export function VotePanel({ article: { id, plus, minus } }: { article: Article }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const [refusal, setRefusal] = useState<unknown>(null);
  const vote = useArticleVote(id);

  function press(value: VoteValue): void {
    setRefusal(null);
    whenSignedIn(articleRoute(id), () => void vote(value).catch(setRefusal));
  }

  return (
    <Panel padding={16}>
      <Row gap={12}>
        <Button
          look="brand"
          icon="add"
          label={String(plus)}
          aria-label={t("article.plus", { total: plus })}
          flex={1}
          onPress={() => press(1)}
        />
        <Button
          look="danger"
          icon="remove"
          label={String(minus)}
          aria-label={t("article.minus", { total: minus })}
          flex={1}
          onPress={() => press(-1)}
        />
      </Row>
      <AppText aria-live="polite" kind="meta" textAlign="center">
        {me ? t("article.votesLeft", { count: me.votesLeft }) : t("article.votesGuest")}
      </AppText>
      <FailureNotice error={refusal} />
    </Panel>
  );
}
