import { useNavigation } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { continueTo } from "@/components/navigation/sign-in-route";
import { Heading, AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Panel } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { FailureNotice } from "@/components/ui/states";
import { useMe } from "@/queries/me";
import { useDeleteAccount } from "@/session/delete-account";
import { signOut } from "@/session/sign-out";
import type { Session } from "@/storage/session-store";
import { askToConfirm } from "@/utils/confirmation";

export function AccountPanel({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const navigation = useNavigation();
  const deletion = useDeleteAccount(() => navigation.isFocused() && continueTo("/sections"));

  async function deleteIfConfirmed(): Promise<void> {
    const question = {
      title: t("settings.deleteTitle"),
      text: t("settings.deleteText"),
      confirmLabel: t("settings.deleteForGood"),
    };
    if (await askToConfirm({ ...question, destructive: true })) deletion.mutate(session);
  }

  return (
    <Panel>
      <Heading>{t("settings.account")}</Heading>
      {me && <AppText kind="note">{t("settings.signedInAs", { email: me.signInEmail })}</AppText>}
      <Button label={t("settings.signOut")} onPress={() => void signOut(session).then(() => continueTo("/sections"))} />
      <Button
        look="danger"
        label={t("settings.deleteAccount")}
        busy={deletion.isPending}
        onPress={() => void deleteIfConfirmed()}
      />
      <FailureNotice error={deletion.error} />
      {deletion.data === "unknown" && <Notice text={t("settings.deletionUnknown")} />}
    </Panel>
  );
}
