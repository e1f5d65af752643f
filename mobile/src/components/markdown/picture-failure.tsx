import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Box } from "@/components/ui/layout";

export function PictureFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap={8} padding={12}>
      <AppText kind="note" textAlign="center">
        {t("article.pictureFailed")}
      </AppText>
      <Button pill icon="refresh" label={t("common.retry")} onPress={onRetry} />
    </Box>
  );
}
