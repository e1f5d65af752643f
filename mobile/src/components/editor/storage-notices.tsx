import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { copyText } from "@/components/drafts/copy-text";
import { Button, IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { plainTextOf } from "@/drafts/draft";
import type { OpenDraft } from "@/drafts/open-draft";
import { useDraftValue } from "@/drafts/use-draft-value";

export function SaveFailureNotice({ open }: { open: OpenDraft }): ReactElement | null {
  const { t } = useTranslation();
  const problem = useDraftValue(open, ({ status }) => (status.phase === "failed" ? status.problem : null));
  if (!problem) return null;
  return (
    <Notice text={t(`editor.saveProblems.${problem}`)}>
      <Row gap={8} flexWrap="wrap" width="100%">
        <Button pill look="danger" label={t("common.retry")} onPress={() => void open.save()} />
        <Button pill look="danger" label={t("drafts.copy")} onPress={() => void copyText(plainTextOf(open.draft))} />
      </Row>
    </Notice>
  );
}

/** Says what another tab has done to this draft. */
export function OtherWindowNotice({ open, onReload }: { open: OpenDraft; onReload: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const otherWindow = useDraftValue(open, () => open.otherWindow);
  const unsaved = useDraftValue(open, () => open.otherWindow !== null && open.unsaved);
  if (!otherWindow) return null;
  return (
    <Notice tone="warning" text={t(`editor.otherWindow.${otherWindow}`)}>
      {otherWindow === "continued" ? (
        <Button pill label={t("editor.loadNewer")} disabled={unsaved} onPress={onReload} />
      ) : (
        <IconButton
          icon="close"
          iconColor="amber"
          label={t("common.close")}
          onPress={() => open.setOtherWindow(null)}
        />
      )}
    </Notice>
  );
}
