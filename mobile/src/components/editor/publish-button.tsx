import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import type { Publishing } from "@/drafts/use-publishing";
import { countdownText } from "@/i18n/time";
import { useCountdown } from "@/utils/use-countdown";

export function PublishButton({ publishing }: { publishing: Publishing }): ReactElement {
  const { t } = useTranslation();
  const { publish, sending, allowedAt, bannedUntil } = publishing;
  const seconds = useCountdown(allowedAt);
  const time = countdownText(seconds);
  const waits = seconds > 0;
  return (
    <Button
      pill
      look="main"
      aria-label={waits ? t("editor.publishIn", { time }) : t("editor.publish")}
      label={waits ? t("editor.publishInShort", { time }) : t("editor.publish")}
      busy={sending}
      disabled={waits || bannedUntil !== null}
      onPress={publish}
      marginRight={8}
    />
  );
}
