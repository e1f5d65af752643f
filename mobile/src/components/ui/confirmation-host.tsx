import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { openQuestion } from "@/utils/confirmation";
import { useObservable } from "@/utils/observable";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Dialog } from "./dialog";

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useObservable(openQuestion);
  if (!question) return null;
  return (
    <Dialog key={question.title} title={question.title} onClose={() => question.answer(false)}>
      <AppText kind="note">{question.text}</AppText>
      <Button
        look={question.destructive ? "danger" : "main"}
        label={question.confirmLabel}
        onPress={() => question.answer(true)}
      />
      <Button label={question.cancelLabel ?? t("common.cancel")} onPress={() => question.answer(false)} />
    </Dialog>
  );
}
