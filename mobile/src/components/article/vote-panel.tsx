import type { Article, VoteValue } from "@tenvotes/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { Panel, Row } from "@/components/ui/layout";
import { FailureNotice } from "@/components/ui/states";
import { Words } from "@/components/ui/words";
import { useMe } from "@/hooks/use-me";
import { useArticleVote } from "@/hooks/use-votes";
import { articleRoute } from "@/utils/routes";
import { whenSignedIn } from "@/utils/sign-in-route";

export function VotePanel({ article: { id, plus, minus } }: { article: Article }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const [refusal, setRefusal] = useState<unknown>(null);
  const vote = useArticleVote(id, setRefusal);

  function press(value: VoteValue): void {
    setRefusal(null);
    whenSignedIn(articleRoute(id), () => vote(value));
  }

  return (
    <Panel padding={16}>
      <Row gap={12}>
        <Button
          look="brand"
          icon="add"
          label={String(plus)}
          aria-label={t("article.plus", { total: plus })}
          style={styles.half}
          onPress={() => press(1)}
        />
        <Button
          look="danger"
          icon="remove"
          label={String(minus)}
          aria-label={t("article.minus", { total: minus })}
          style={styles.half}
          onPress={() => press(-1)}
        />
      </Row>
      <Words aria-live="polite" kind="meta" textAlign="center">
        {me ? t("article.votesLeft", { count: me.votesLeft }) : t("article.votesGuest")}
      </Words>
      <FailureNotice error={refusal} />
    </Panel>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
