import { isolateDirection, newArticleSchema } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { failedWith } from "@/api/call-failure";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { TapGuard } from "@/components/ui/tap-guard";
import { articleOf, fingerprintOf } from "@/drafts/draft";
import type { OpenDraft } from "@/drafts/open-draft";
import { useDraftValue } from "@/drafts/use-draft-value";
import type { Publishing } from "@/drafts/use-publishing";
import { useSentArticle } from "@/queries/sent-articles";

import { ArticleGoneNotice } from "./publish-notices";

const FIRST_REVISION = 1;

interface SentArticleNoticeProps {
  open: OpenDraft;
  publishKey: string;
  publishing: Publishing;
}

function isTextThatWasSent({ draft }: OpenDraft): boolean {
  const content = newArticleSchema.safeParse(articleOf(draft)).data;
  return content !== undefined && draft.unanswered.includes(fingerprintOf(content));
}

/** For a draft whose publishing went unanswered: says so if it did arrive, and never replaces that article unasked. */
export function SentArticleNotice({ open, publishKey, publishing }: SentArticleNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { data, error } = useSentArticle(publishKey);
  const gone = failedWith(error, "not_found");
  const article = gone ? undefined : data;
  const unchanged = useDraftValue(open, () => article !== undefined && isTextThatWasSent(open));
  const refusal = failedWith(publishing.error, "idempotency_mismatch") ? publishing.error : undefined;
  const articleId = refusal?.details.existingId ?? article?.id;
  if (!articleId) return null;
  if (refusal && gone) return <ArticleGoneNotice open={open} publishing={publishing} />;

  function choose(choice: "update" | "anew", id: string): void {
    if (choice === "update") open.attach(id, FIRST_REVISION);
    else open.detach();
    publishing.publish();
  }

  const text = article ? t("editor.sentAs", { title: isolateDirection(article.title) }) : t("editor.sent");
  const choices = (
    <Row gap={8} flexWrap="wrap" width="100%">
      <Button pill look="brand" label={t("editor.updateArticle")} onPress={() => choose("update", articleId)} />
      <Button pill look="brand" label={t("editor.publishAnew")} onPress={() => choose("anew", articleId)} />
    </Row>
  );
  if (refusal) {
    return (
      <Dialog title={t("editor.sentTitle")} onClose={publishing.dismissError}>
        <AppText kind="note">{`${text} ${t("editor.sentChoice")}`}</AppText>
        {choices}
        <Button label={t("editor.decideLater")} onPress={publishing.dismissError} />
      </Dialog>
    );
  }
  return (
    <TapGuard>
      <Notice tone="warning" text={text}>
        {unchanged ? <Button pill label={t("editor.openArticle")} onPress={publishing.publish} /> : choices}
      </Notice>
    </TapGuard>
  );
}
