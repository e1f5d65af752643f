import type { Author } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/button";
import { toastError } from "@/queries/actions";
import { useSetMute } from "@/queries/mutes";
import { askToConfirm } from "@/utils/confirmation";
import { showToast } from "@/utils/toasts";

export function MuteButton({ person, muted }: { person: Author; muted: boolean }): ReactElement {
  const { t } = useTranslation();
  const setMute = useSetMute();
  const name = person.username;

  async function toggle(): Promise<void> {
    const question = {
      title: t("mentions.muteTitle", { name }),
      text: t("mentions.muteText"),
      confirmLabel: t("mentions.muteAction"),
    };
    if (!muted && !(await askToConfirm(question))) return;
    await setMute({ userId: person.id, muted: !muted });
    showToast({ tone: "success", text: t(muted ? "mentions.unmuted" : "mentions.muted", { name }) });
  }

  return (
    <IconButton
      icon={muted ? "notifications-outline" : "notifications-off-outline"}
      size={20}
      iconColor={muted ? "violet" : "hint"}
      label={t(muted ? "mentions.unmute" : "mentions.mute", { name })}
      marginHorizontal={-10}
      onPress={() => void toggle().catch(toastError)}
    />
  );
}
