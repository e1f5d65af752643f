import type { NewReport } from "@tenvotes/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { whenSignedIn } from "@/components/navigation/sign-in-route";
import { Button, IconButton } from "@/components/ui/button";

import { ReportDialog } from "./report-dialog";

type Target = Omit<NewReport, "reason">;

interface ReportButtonProps extends Target {
  /** The address that a guest comes back to. */
  here: string;
  iconOnly?: boolean;
}

export function ReportButton({ here, iconOnly, ...target }: ReportButtonProps): ReactElement {
  const { t } = useTranslation();
  // The target is held, because a list may give this button's row to another comment meanwhile.
  const [reporting, setReporting] = useState<Target | null>(null);

  function open(): void {
    whenSignedIn(here, () => setReporting(target));
  }

  return (
    <>
      {iconOnly ? (
        <IconButton icon="flag-outline" size={20} iconColor="hint" label={t("moderation.report")} onPress={open} />
      ) : (
        <Button
          pill
          look="quiet"
          icon="flag-outline"
          label={t("moderation.report")}
          alignSelf="center"
          onPress={open}
        />
      )}
      {reporting && <ReportDialog target={reporting} onClose={() => setReporting(null)} />}
    </>
  );
}
