import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "./app-text";

export function Counter({ used, limit }: { used: number; limit: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText kind="meta" color={used > limit ? "$errorToast" : "$hint"}>
      {t("common.counter", { used, limit })}
    </AppText>
  );
}
