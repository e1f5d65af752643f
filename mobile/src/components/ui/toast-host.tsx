import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes } from "@/theme/tokens";
import { useObservable } from "@/utils/observable";
import { dismissToast, toasts, type Toast } from "@/utils/toasts";

import { Button, IconButton } from "./button";
import { Column, Row } from "./layout";
import { Words } from "./words";

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { t } = useTranslation();
  const { tone, text, action } = toast;
  return (
    <Row
      gap={8}
      padding={4}
      paddingLeft={16}
      borderRadius="$toastCorner"
      backgroundColor={`$${tone}Toast`}
      pointerEvents="auto"
    >
      <Words role="alert" kind="label" color="$onToast" flex={1} paddingVertical={8}>
        {text}
      </Words>
      {action && (
        <Button
          pill
          label={action.label}
          onPress={() => {
            dismissToast(toast);
            action.onPress();
          }}
        />
      )}
      <IconButton icon="close" color="onToast" label={t("common.close")} onPress={() => dismissToast(toast)} />
    </Row>
  );
}

/** Toasts hang under the top bar, so that they never cover the way back. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Column
      position="absolute"
      top={top + sizes.topBar + 8}
      maxWidth={480}
      gap={8}
      paddingHorizontal="$gutter"
      pointerEvents="box-none"
    >
      {useObservable(toasts).map((toast, index) => (
        <ToastCard key={`${index}:${toast.text}`} toast={toast} />
      ))}
    </Column>
  );
}
