import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { blockedText, CallFailure, failedWith, errorMessage } from "@/api/call-failure";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { NotPublishable, unfinishedUploads } from "@/drafts/draft-checks";
import type { OpenDraft } from "@/drafts/open-draft";
import { useDraftValue } from "@/drafts/use-draft-value";
import type { Publishing } from "@/drafts/use-publishing";
import { useCountdown } from "@/utils/use-countdown";

const SHOWN_ELSEWHERE = ["rate_limited", "edit_conflict", "idempotency_mismatch", "not_found", "banned"] as const;

interface PublishNoticeProps {
  open: OpenDraft;
  publishing: Publishing;
}

/** Why Publish is disabled. */
export function PublishHoldNotice({ publishing }: { publishing: Publishing }): ReactElement | null {
  const { t } = useTranslation();
  const minutes = Math.ceil(useCountdown(publishing.allowedAt) / 60);
  if (publishing.bannedUntil) return <Notice text={blockedText(publishing.bannedUntil)} />;
  if (minutes === 0) return null;
  return (
    <AppText role="status" kind="meta" color="$amber">
      {t("editor.cooldown", { count: minutes })}
    </AppText>
  );
}

/** For a draft whose article was deleted, here or on another device. */
export function ArticleGoneNotice({ open, publishing }: PublishNoticeProps): ReactElement {
  const { t } = useTranslation();
  function publishAnew(): void {
    open.detach();
    publishing.publish();
  }
  return (
    <Notice tone="warning" text={t("editor.articleGone")}>
      <Button pill label={t("editor.publishAnew")} onPress={publishAnew} />
    </Notice>
  );
}

/** Says why publishing failed, unless a field, the countdown or another notice already does. */
export function PublishFailureNotice({ open, publishing }: PublishNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { error, publish, bannedUntil } = publishing;
  const waitsForPictures = useDraftValue(
    open,
    ({ draft }) =>
      error instanceof NotPublishable && error.reason === "pictures" && unfinishedUploads(draft).length > 0,
  );
  if (error instanceof NotPublishable)
    return waitsForPictures ? <Notice tone="warning" text={t("editor.picturesUnfinished")} /> : null;
  if (!error || bannedUntil || failedWith(error, ...SHOWN_ELSEWHERE)) return null;
  if (error instanceof CallFailure && error.details.fields) return null;
  return (
    <Notice text={errorMessage(error)}>
      <Button pill look="danger" label={t("common.retry")} onPress={publish} />
    </Notice>
  );
}
