import type { Article } from "@tenvotes/contract";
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

const SIGNS = [
  { value: 1, name: "plus", look: "brand", icon: "add" },
  { value: -1, name: "minus", look: "danger", icon: "remove" },
] as const;

export function VotePanel({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { vote, sending, error, unanswered } = useArticleVoting(article.id);

  return (
    <Panel padding={16}>
      {/* A vote is final, and the tap that opened the article may have a second. */}
      <TapGuard>
        <Row gap={12}>
          {SIGNS.map(({ value, name, look, icon }) => (
            <Button
              key={name}
              repeatable
              flex={1}
              look={look}
              icon={icon}
              label={String(article[name])}
              aria-label={t(`article.${name}`, { total: article[name] })}
              busy={sending.includes(value)}
              onPress={() => whenSignedIn(articleRoute(article.id), () => vote(value))}
            />
          ))}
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
