import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { failedWith, errorMessage } from "@/api/call-failure";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import type { DraftUpload } from "@/drafts/draft";
import { unfinishedUploads } from "@/drafts/draft-checks";
import type { OpenDraft } from "@/drafts/open-draft";
import { transfers } from "@/drafts/uploads";
import { useDraftValue } from "@/drafts/use-draft-value";
import { colors } from "@/theme/tokens";
import { useObservable } from "@/utils/observable";

import type { Pictures } from "./use-pictures";

const NAME_CHARACTERS = 24;

function shortened(name: string): string {
  const letters = [...name];
  return letters.length > NAME_CHARACTERS ? `${letters.slice(0, NAME_CHARACTERS - 1).join("")}…` : name;
}

function UploadNotice({ upload, pictures }: { upload: DraftUpload; pictures: Pictures }): ReactElement {
  const { t } = useTranslation();
  const transfer = useObservable(transfers)[upload.id];
  const name = shortened(upload.name) || t("editor.tools.picture");

  if (transfer?.phase === "sending") {
    return (
      <Notice tone="info" text={t("editor.uploading", { name })}>
        <ActivityIndicator aria-hidden color={colors.violet} />
        <Button pill look="quiet" label={t("common.cancel")} onPress={() => pictures.remove(upload)} />
      </Notice>
    );
  }

  const reason = transfer
    ? transfer.file
      ? errorMessage(transfer.error)
      : t("editor.pictureUnreadable")
    : t("editor.interrupted");
  const needsAnotherFile =
    transfer && (!transfer.file || failedWith(transfer.error, "unsupported_image", "too_large", "invalid"));
  return (
    <Notice text={t("editor.uploadFailed", { name, reason })}>
      <Row gap={8} flexWrap="wrap" width="100%">
        {needsAnotherFile ? (
          <Button pill look="danger" label={t("editor.chooseAnother")} onPress={() => pictures.replace(upload)} />
        ) : (
          <Button pill look="danger" label={t("common.retry")} onPress={() => pictures.retry(upload)} />
        )}
        <Button pill look="danger" label={t("editor.remove")} onPress={() => pictures.remove(upload)} />
      </Row>
    </Notice>
  );
}

/** One notice for each picture in the body that the server does not have yet. */
export function UploadNotices({ open, pictures }: { open: OpenDraft; pictures: Pictures }): ReactElement[] {
  // As text, so that typing draws nothing while the list is the same.
  const listed = useDraftValue(open, ({ draft }) => JSON.stringify(unfinishedUploads(draft)));
  const uploads = JSON.parse(listed) as DraftUpload[];
  return uploads.map((upload) => <UploadNotice key={upload.id} upload={upload} pictures={pictures} />);
}
