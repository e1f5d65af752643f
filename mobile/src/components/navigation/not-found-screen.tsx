import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/states";

import { Screen, ScreenScroll } from "./screen";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.notFound")}>
      <ScreenScroll>
        <EmptyState icon="alert-circle-outline" title={t("common.notFound")} text={t("common.notFoundHint")} />
      </ScreenScroll>
    </Screen>
  );
}
