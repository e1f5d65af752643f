import type { Report } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { Row } from "@/components/ui/layout";
import { Words } from "@/components/ui/words";
import { nameOf } from "@/utils/names";
import { ageText } from "@/utils/time";

const TONES = { article: "violet", comment: "blue", user: "amber" } as const;

export function ReportSummary({ report, lines }: { report: Report; lines?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row flexWrap="wrap" columnGap={8}>
        <Words kind="name" numberOfLines={1}>
          {nameOf(report.targetAuthor)}
        </Words>
        <Badge tone={TONES[report.targetType]} text={t(`moderation.${report.targetType}`)} />
      </Row>
      {report.targetType !== "user" && (
        <Words fontSize={14} lineHeight={21} numberOfLines={lines}>
          {report.excerpt.replace(/\s*\n\s*/g, " ")}
        </Words>
      )}
      <Words kind="meta" color="$amber" numberOfLines={lines}>
        {t("moderation.reportedBy", { name: nameOf(report.reporter), reason: report.reason })}
      </Words>
      <Words kind="meta">{ageText(report.createdAt)}</Words>
    </>
  );
}
