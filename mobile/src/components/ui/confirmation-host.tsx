import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { openQuestion } from "@/utils/confirmation";
import { useObservable } from "@/utils/observable";

import { Button } from "./button";
import { Dialog } from "./dialog";
import { Words } from "./words";

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useObservable(openQuestion);
  if (!question) return null;
  return (
    <Dialog title={question.title} onClose={() => question.answer(false)}>
      <Words kind="note">{question.text}</Words>
      <Button
        look={question.destructive ? "danger" : "main"}
        label={question.confirmLabel}
        onPress={() => question.answer(true)}
      />
      <Button label={question.cancelLabel ?? t("common.cancel")} onPress={() => question.answer(false)} />
    </Dialog>
  );
}
