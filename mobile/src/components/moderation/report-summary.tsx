import type { Report } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Row } from "@/components/ui/layout";
import { directionProps } from "@/components/ui/text-direction";
import { nameOf } from "@/i18n/names";
import { ageText } from "@/i18n/time";

const TONES = { article: "violet", comment: "blue", user: "amber" } as const;

export function ReportSummary({ report, lines }: { report: Report; lines?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row flexWrap="wrap" columnGap={8}>
        <AppText kind="name" numberOfLines={1}>
          {nameOf(report.targetAuthor)}
        </AppText>
        <Badge tone={TONES[report.targetType]} text={t(`moderation.${report.targetType}`)} />
      </Row>
      {report.targetType !== "user" && (
        <AppText fontSize={14} lineHeight={21} numberOfLines={lines} {...directionProps(report.excerpt)}>
          {report.excerpt.replace(/\s*\n\s*/g, " ")}
        </AppText>
      )}
      <AppText kind="meta" color="$amber" numberOfLines={lines}>
        {t("moderation.reportedBy", { name: nameOf(report.reporter), reason: report.reason })}
      </AppText>
      <AppText kind="meta">{ageText(report.createdAt)}</AppText>
    </>
  );
}
