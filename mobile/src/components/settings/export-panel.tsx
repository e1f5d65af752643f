import { EXPORTS_PER_HOUR } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Heading } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Panel, Row } from "@/components/ui/layout";
import { FailureNotice } from "@/components/ui/states";
import { currentLanguage } from "@/i18n";
import { useExport } from "@/queries/export";
import { useMe } from "@/queries/me";

/** The button with its progress and outcome, for any place that offers an export. */
export function ExportButton(): ReactElement {
  const { t } = useTranslation();
  const { start, cancel, megabytes, isDone, error } = useExport(useMe()?.username ?? "");
  return (
    <>
      <Button label={t("exporting.start")} busy={megabytes !== null} onPress={start} />
      {megabytes !== null && (
        <Row justifyContent="space-between" gap={8}>
          <AppText kind="note" flexShrink={1}>
            {t("exporting.progress", { size: megabytes.toLocaleString(currentLanguage()) })}
          </AppText>
          <Button pill label={t("common.cancel")} onPress={cancel} />
        </Row>
      )}
      {isDone && (
        <AppText kind="note" role="status">
          {t("exporting.done")}
        </AppText>
      )}
      <FailureNotice error={error} />
    </>
  );
}

export function ExportPanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel>
      <Heading>{t("exporting.title")}</Heading>
      <AppText kind="note">{t("exporting.about", { times: EXPORTS_PER_HOUR })}</AppText>
      <ExportButton />
    </Panel>
  );
}
