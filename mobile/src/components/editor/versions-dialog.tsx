import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { FailureNotice, Loading } from "@/components/ui/states";
import { sameText } from "@/drafts/draft";
import type { OpenDraft } from "@/drafts/open-draft";
import { useVersions } from "@/drafts/use-versions";
import type { Version } from "@/drafts/versions";
import { showToast } from "@/utils/toasts";

import { TextCard } from "./text-card";

export function VersionsDialog({ open, onClose }: { open: OpenDraft; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const present = open.draft;
  const { data, error, refetch } = useVersions(open);
  const versions = data?.filter(({ text }) => !sameText(text, present));

  function restore({ text }: Version): void {
    open.replaceText(text);
    onClose();
    const undo = { label: t("common.undo"), onPress: () => open.replaceText(present) };
    showToast({ tone: "success", text: t("editor.restored"), action: undo });
  }

  return (
    <Dialog title={t("editor.versions")} onClose={onClose}>
      <FailureNotice error={error} onRetry={refetch} />
      {!versions && !error && <Loading />}
      {versions?.length === 0 && <AppText kind="note">{t("editor.noVersions")}</AppText>}
      {versions?.map((version) => (
        <TextCard
          key={version.takenAt}
          caption={t(`editor.reasons.${version.reason}`)}
          at={version.takenAt}
          text={version.text}
          comparedWith={present}
        >
          <Button pill look="brand" label={t("editor.restore")} onPress={() => restore(version)} />
        </TextCard>
      ))}
      <Button label={t("common.close")} onPress={onClose} />
    </Dialog>
  );
}
