import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import type { Publishing } from "@/drafts/use-publishing";
import { useCountdown } from "@/hooks/use-countdown";
import { countdownText } from "@/utils/time";

export function PublishButton({ publishing }: { publishing: Publishing }): ReactElement {
  const { t } = useTranslation();
  const { publish, sending, allowedAt, bannedUntil } = publishing;
  const seconds = useCountdown(allowedAt);
  return (
    <Button
      pill
      look="main"
      aria-label={t("editor.publish")}
      label={seconds > 0 ? t("editor.publishIn", { time: countdownText(seconds) }) : t("editor.publish")}
      busy={sending}
      disabled={seconds > 0 || bannedUntil !== null}
      onPress={publish}
      style={{ marginRight: 8 }}
    />
  );
}
