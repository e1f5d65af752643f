import type { Article } from "@tenvotes/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { failedWith } from "@/api/call-failure";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { Notice } from "@/components/ui/notice";
import { textOfArticle } from "@/drafts/draft";
import type { OpenDraft } from "@/drafts/open-draft";
import { useDraftValue } from "@/drafts/use-draft-value";
import { useEditedArticle } from "@/drafts/use-edited-article";
import type { Publishing } from "@/drafts/use-publishing";

import { ArticleGoneNotice } from "./publish-notices";
import { TextCard } from "./text-card";

interface EditConflictProps {
  open: OpenDraft;
  conflict: Article;
  refusal: unknown;
}

function EditConflict({ open, conflict, refusal }: EditConflictProps): ReactElement {
  const { t } = useTranslation();
  // The choice can be put off, until the next try to publish is refused.
  const [postponed, setPostponed] = useState<{ refusal: unknown }>();
  const { draft } = open;
  const published = textOfArticle(conflict);
  const close = (): void => setPostponed({ refusal });

  if (postponed && (!refusal || postponed.refusal === refusal)) {
    return (
      <Notice tone="warning" text={t("editor.conflictTitle")}>
        <Button pill label={t("editor.compare")} onPress={() => setPostponed(undefined)} />
      </Notice>
    );
  }
  return (
    <Dialog title={t("editor.conflictTitle")} onClose={close}>
      <AppText kind="note">{t("editor.conflictText")}</AppText>
      <TextCard caption={t("editor.yourDraft")} at={draft.updatedAt} text={draft} comparedWith={published}>
        <Button pill look="brand" label={t("editor.keepMine")} onPress={() => open.resolveConflict("draft")} />
      </TextCard>
      <TextCard
        caption={t("editor.reasons.published")}
        at={conflict.editedAt ?? conflict.createdAt}
        text={published}
        comparedWith={draft}
      >
        <Button pill look="brand" label={t("editor.takeTheirs")} onPress={() => open.resolveConflict("published")} />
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
  const { t } = useTranslation();
  const { error } = useEditedArticle(open, articleId);
  const published = useDraftValue(open, ({ draft, finished }) => draft.published && !finished);
  const conflict = useDraftValue(open, () => open.conflict);
  if (failedWith(error, "not_found") || failedWith(publishing.error, "not_found")) {
    return <ArticleGoneNotice open={open} publishing={publishing} />;
  }
  if (published && !conflict) return <Notice tone="info" text={t("drafts.otherTextKept")} />;
  return (
    conflict && <EditConflict key={conflict.revision} open={open} conflict={conflict} refusal={publishing.error} />
  );
}
