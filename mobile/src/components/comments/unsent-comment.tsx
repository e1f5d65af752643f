import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Heading } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Panel, Row } from "@/components/ui/layout";
import { Scroll } from "@/components/ui/native";
import { useUnsentText, type UnsentTextControls } from "@/drafts/use-unsent-text";
import { toastError } from "@/queries/actions";
import { askToConfirm } from "@/utils/confirmation";
import { showToast } from "@/utils/toasts";

interface UnsentCommentProps {
  userId: string;
  articleId: string;
  /** A line that is cut in half shows that the text scrolls. */
  maxTextHeight: number;
}

export function useUnsentComment(userId: string, articleId: string): UnsentTextControls {
  return useUnsentText(userId, `comment:${articleId}`);
}

/** Keeps what was typed within reach where there is no box for it: the article is gone, or the writer is banned. */
export function UnsentComment({ userId, articleId, maxTextHeight }: UnsentCommentProps): ReactElement | null {
  const { t } = useTranslation();
  const { text, clear } = useUnsentComment(userId, articleId);

  async function copy(): Promise<void> {
    const copied = await setStringAsync(text);
    showToast(
      copied ? { tone: "success", text: t("comments.copied") } : { tone: "error", text: t("comments.notCopied") },
    );
  }

  async function discard(): Promise<void> {
    const question = { title: t("comments.discardTitle"), text: t("comments.discardText"), destructive: true };
    if (await askToConfirm({ ...question, confirmLabel: t("comments.discard") })) await clear();
  }

  if (text.trim() === "") return null;
  return (
    <Panel>
      <Heading>{t("comments.unsent")}</Heading>
      <Scroll flexGrow={0} maxHeight={maxTextHeight}>
        <AppText selectable>{text}</AppText>
      </Scroll>
      <Row flexWrap="wrap" gap={8}>
        <Button pill look="main" label={t("comments.copy")} onPress={() => void copy().catch(toastError)} />
        <Button pill label={t("comments.discard")} onPress={() => void discard().catch(toastError)} />
      </Row>
    </Panel>
  );
}
