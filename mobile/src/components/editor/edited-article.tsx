import type { Article } from "@tenvotes/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { failedWith } from "@/api/call-failure";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { Notice } from "@/components/ui/notice";
import { Words } from "@/components/ui/words";
import { textOfArticle } from "@/drafts/draft";
import type { OpenDraft } from "@/drafts/open-draft";
import { useDraftValue } from "@/drafts/use-draft-value";
import { useFollowedArticle } from "@/drafts/use-followed-article";
import type { Publishing } from "@/drafts/use-publishing";

import { ArticleGoneNotice } from "./publish-notices";
import { TextCard } from "./text-card";

interface RivalProps {
  open: OpenDraft;
  rival: Article;
  refusal: unknown;
}

function RivalVersions({ open, rival, refusal }: RivalProps): ReactElement {
  const { t } = useTranslation();
  // The choice can be put off, until the next try to publish is refused.
  const [putOff, setPutOff] = useState<{ refusal: unknown }>();
  const { draft } = open;
  const published = textOfArticle(rival);
  const close = (): void => setPutOff({ refusal });

  if (putOff && (!refusal || putOff.refusal === refusal)) {
    return (
      <Notice tone="warning" text={t("editor.rivalTitle")}>
        <Button pill label={t("editor.compare")} onPress={() => setPutOff(undefined)} />
      </Notice>
    );
  }
  return (
    <Dialog title={t("editor.rivalTitle")} onClose={close}>
      <Words kind="note">{t("editor.rivalText")}</Words>
      <TextCard caption={t("editor.yourDraft")} at={draft.updatedAt} text={draft} comparedWith={published}>
        <Button pill look="brand" label={t("editor.keepMine")} onPress={() => open.settleRivalry("draft")} />
      </TextCard>
      <TextCard
        caption={t("editor.reasons.published")}
        at={rival.editedAt ?? rival.createdAt}
        text={published}
        comparedWith={draft}
      >
        <Button pill look="brand" label={t("editor.takeTheirs")} onPress={() => open.settleRivalry("published")} />
      </TextCard>
      <Button label={t("editor.decideLater")} onPress={close} />
    </Dialog>
  );
}

interface EditedArticleProps {
  open: OpenDraft;
  articleId: string;
  publishing: Publishing;
}

/** Watches the article that a draft edits, and speaks up if it has changed or gone. */
export function EditedArticle({ open, articleId, publishing }: EditedArticleProps): ReactElement | null {
  const { error } = useFollowedArticle(open, articleId);
  const rival = useDraftValue(open, () => open.rival);
  if (failedWith(error, "not_found") || failedWith(publishing.error, "not_found")) {
    return <ArticleGoneNotice open={open} publishing={publishing} />;
  }
  return rival && <RivalVersions key={rival.revision} open={open} rival={rival} refusal={publishing.error} />;
}
