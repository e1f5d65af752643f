import { countCodePoints, LIMITS, newReportSchema, type NewReport } from "@tenvotes/contract";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Counter } from "@/components/ui/counter";
import { Dialog } from "@/components/ui/dialog";
import { FormField } from "@/components/ui/form-field";
import { Notice } from "@/components/ui/notice";
import { FailureNotice } from "@/components/ui/states";
import { TapGuard } from "@/components/ui/tap-guard";
import { useServerForm } from "@/components/ui/use-server-form";
import { useSendReport } from "@/queries/reports";
import { showToast } from "@/utils/toasts";

import { RuleList } from "./rules-screen";

interface ReportDialogProps {
  target: Omit<NewReport, "reason">;
  onClose: () => void;
}

/** The rules and the question before discarding unfold in place: iOS shows one modal at a time. */
export function ReportDialog({ target, onClose }: ReportDialogProps): ReactElement {
  const { t } = useTranslation();
  const sendReport = useSendReport();
  const [rulesShown, setRulesShown] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const { form, submit, busy, failure } = useServerForm(newReportSchema, { ...target, reason: "" }, async (report) => {
    await sendReport(report);
    onClose();
    showToast({ tone: "success", text: t("moderation.reported") });
  });
  const reason = useWatch({ control: form.control, name: "reason" }).trim();

  function leave(): void {
    if (reason) setLeaving(true);
    else onClose();
  }

  return (
    <Dialog title={t(`moderation.report_${target.targetType}`)} onClose={leave}>
      <FormField
        control={form.control}
        name="reason"
        label={t("moderation.reason")}
        multiline
        autoFocus
        height={104}
        verticalAlign="top"
      />
      <Counter used={countCodePoints(reason)} limit={LIMITS.reportReason} />
      <FailureNotice error={failure} />
      <Button look="main" label={t("moderation.sendReport")} busy={busy} onPress={submit} />
      {leaving ? (
        <Notice tone="warning" text={t("moderation.discardText")}>
          <TapGuard>
            <Button pill look="danger" label={t("moderation.discard")} onPress={onClose} />
          </TapGuard>
        </Notice>
      ) : (
        <Button label={t("common.cancel")} onPress={leave} />
      )}
      <Button
        pill
        look="quiet"
        label={t("rules.title")}
        aria-expanded={rulesShown}
        onPress={() => setRulesShown(!rulesShown)}
      />
      {rulesShown && <RuleList />}
    </Dialog>
  );
}
