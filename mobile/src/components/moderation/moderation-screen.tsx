import type { Report } from "@tenvotes/contract";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/navigation/screen";
import { SignInGate } from "@/components/navigation/sign-in-gate";
import { PersonRow } from "@/components/people/person-row";
import { PagedList } from "@/components/ui/paged-list";
import { EmptyState } from "@/components/ui/states";
import { useReports } from "@/queries/reports";

import { ModerationSheet } from "./moderation-sheet";
import { ReportSummary } from "./report-summary";

function ReportQueue(): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Report | null>(null);
  const renderReport = useCallback(
    (report: Report) => (
      <PersonRow person={report.targetAuthor} onPress={() => setOpened(report)}>
        <ReportSummary report={report} lines={2} />
      </PersonRow>
    ),
    [],
  );
  return (
    <Screen title={t("moderation.title")}>
      <PagedList
        pages={useReports()}
        renderRow={renderReport}
        empty={<EmptyState icon="shield-outline" title={t("moderation.emptyTitle")} text={t("moderation.empty")} />}
      />
      {opened && <ModerationSheet person={opened.targetAuthor} report={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInGate title={t("moderation.title")} reason={t("moderation.guest")} next="/moderation">
      {() => <ReportQueue />}
    </SignInGate>
  );
}
