import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { dismissToast, type ShownToast } from "@/utils/toasts";

import { AppText } from "./app-text";
import { Button, IconButton } from "./button";
import { Row } from "./layout";
import { TapGuard } from "./tap-guard";

export function ToastCard({ toast: { id, tone, text, action } }: { toast: ShownToast }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      gap={8}
      padding={4}
      paddingLeft={16}
      borderRadius="$toastCorner"
      backgroundColor={`$${tone}Toast`}
      pointerEvents="auto"
    >
      <AppText role="alert" kind="label" color="$onToast" flex={1} paddingVertical={8}>
        {text}
      </AppText>
      <TapGuard>
        {action && (
          <Button
            pill
            label={action.label}
            onPress={() => {
              dismissToast(id);
              action.onPress();
            }}
          />
        )}
        <IconButton icon="close" iconColor="onToast" label={t("common.close")} onPress={() => dismissToast(id)} />
      </TapGuard>
    </Row>
  );
}
