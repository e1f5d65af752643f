import { countCodePoints, LIMITS } from "@tenvotes/contract";
import { isToday } from "date-fns/isToday";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Counter } from "@/components/ui/counter";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import type { OpenDraft } from "@/drafts/open-draft";
import { useDraftValue } from "@/drafts/use-draft-value";
import { clockText, dateAndClockText } from "@/i18n/time";

const MARKS = {
  empty: { name: "ellipse-outline", color: "hint" },
  saving: { name: "ellipse-outline", color: "hint" },
  saved: { name: "checkmark-circle", color: "successToast" },
  failed: { name: "alert-circle-outline", color: "errorToast" },
} as const;

/** Not a live region: it changes with every pause. A failure is announced by its notice. */
function SaveStatus({ open }: { open: OpenDraft }): ReactElement {
  const { t } = useTranslation();
  const status = useDraftValue(open, () => open.status);
  const time = status.phase === "saved" && (isToday(status.at) ? clockText : dateAndClockText)(status.at);
  return (
    <>
      <Icon size={14} {...MARKS[status.phase]} />
      <AppText kind="meta" color={status.phase === "failed" ? "$danger" : "$secondary"}>
        {t(`editor.status.${status.phase}`, { time })}
      </AppText>
    </>
  );
}

function BodyCounter({ open }: { open: OpenDraft }): ReactElement {
  const body = useDraftValue(open, ({ draft }) => draft.body);
  return <Counter used={countCodePoints(body)} limit={LIMITS.body} />;
}

export function StatusLine({ open }: { open: OpenDraft }): ReactElement {
  return (
    <Row flex={1} gap={12} paddingHorizontal="$gutter" paddingVertical={6}>
      <Row flex={1} gap={6}>
        <SaveStatus open={open} />
      </Row>
      <BodyCounter open={open} />
    </Row>
  );
}
