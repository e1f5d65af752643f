import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";

export function ResumedBar({ onShowTop }: { onShowTop: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row justifyContent="space-between" gap={8} paddingLeft="$gutter" backgroundColor="$violetTint">
      <AppText kind="meta">{t("article.resumed")}</AppText>
      <Button pill look="quiet" icon="arrow-up" label={t("article.toTop")} onPress={onShowTop} />
    </Row>
  );
}
