import type { Article, VoteValue } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { whenSignedIn } from "@/components/navigation/sign-in-route";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Panel, Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { FailureNotice } from "@/components/ui/states";
import { TapGuard } from "@/components/ui/tap-guard";
import { useArticleVoting } from "@/queries/article-votes";
import { useMe } from "@/queries/me";
import { articleRoute } from "@/utils/routes";

export function VotePanel({ article: { id, plus, minus } }: { article: Article }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { vote, sending, error, unanswered } = useArticleVoting(id);

  function press(value: VoteValue): void {
    whenSignedIn(articleRoute(id), () => vote(value));
  }

  return (
    <Panel padding={16}>
      {/* A vote is final, and the tap that opened the article may have a second. */}
      <TapGuard>
        <Row gap={12}>
          <Button
            look="brand"
            icon="add"
            label={String(plus)}
            aria-label={t("article.plus", { total: plus })}
            flex={1}
            busy={sending.includes(1)}
            repeatable
            onPress={() => press(1)}
          />
          <Button
            look="danger"
            icon="remove"
            label={String(minus)}
            aria-label={t("article.minus", { total: minus })}
            flex={1}
            busy={sending.includes(-1)}
            repeatable
            onPress={() => press(-1)}
          />
        </Row>
      </TapGuard>
      <AppText aria-live="polite" kind="meta" textAlign="center">
        {me ? t("article.votesLeft", { count: me.votesLeft }) : t("article.votesGuest")}
      </AppText>
      <FailureNotice error={error} />
      {unanswered && <Notice tone="warning" text={t(`article.vote_${unanswered}`)} />}
    </Panel>
  );
}
