import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import type { Publishing } from "@/drafts/use-publishing";
import { useCountdown } from "@/hooks/use-countdown";
import { countdownText } from "@/utils/time";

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
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: 8 } });
