import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Words } from "./words";

export function Counter({ used, limit }: { used: number; limit: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Words kind="meta" color={used > limit ? "$errorToast" : "$hint"}>
      {t("common.counter", { used, limit })}
    </Words>
  );
}
