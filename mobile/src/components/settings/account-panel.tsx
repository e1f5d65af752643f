import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Panel } from "@/components/ui/layout";
import { FailureNotice } from "@/components/ui/states";
import { Heading, Words } from "@/components/ui/words";
import { eraseDraftsOf } from "@/drafts";
import { useMe } from "@/hooks/use-me";
import { accountCalls } from "@/services/accounts";
import { dropSession, signOut } from "@/session/switch-session";
import { askToConfirm } from "@/utils/confirmation";
import { goOnTo } from "@/utils/sign-in-route";
import { showToast } from "@/utils/toasts";

export function AccountPanel({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const deletion = useMutation({
    async mutationFn() {
      const question = {
        title: t("settings.deleteTitle"),
        text: t("settings.deleteText"),
        confirmLabel: t("settings.deleteForGood"),
      };
      if (!(await askToConfirm({ ...question, destructive: true }))) return;
      await accountCalls.delete();
      await dropSession();
      await eraseDraftsOf(userId);
      goOnTo("/sections");
      showToast({ tone: "success", text: t("settings.deleted") });
    },
  });
  return (
    <Panel>
      <Heading>{t("settings.account")}</Heading>
      {me && <Words kind="note">{t("settings.signedInAs", { email: me.signInEmail })}</Words>}
      <Button label={t("settings.signOut")} onPress={() => void signOut().then(() => goOnTo("/sections"))} />
      <Button look="danger" label={t("settings.deleteAccount")} onPress={() => deletion.mutate()} />
      <FailureNotice error={deletion.error} />
    </Panel>
  );
}
