import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundState } from "@/components/ui/states";

import { Screen, ScreenScroll } from "./screen";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.notFound")}>
      <ScreenScroll>
        <NotFoundState />
      </ScreenScroll>
    </Screen>
  );
}
