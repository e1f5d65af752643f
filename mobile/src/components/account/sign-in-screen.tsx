import { credentialsSchema } from "@tenvotes/contract";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Words } from "@/components/ui/words";
import { useServerForm } from "@/hooks/use-server-form";
import { accountCalls } from "@/services/accounts";
import { beginSession } from "@/session/switch-session";
import { goOnTo } from "@/utils/sign-in-route";

import { CredentialFields } from "./credential-fields";
import { CURRENT_PASSWORD_KEYPAD } from "./keypads";
import { MailLinkButton } from "./mail-link-button";
import { WelcomeFrame } from "./welcome-frame";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ next?: string }>();
  const signingIn = useServerForm(credentialsSchema, { email: "", password: "" }, async (credentials) => {
    await beginSession(await accountCalls.signIn(credentials));
    goOnTo(params.next);
  });
  const { form, submit, busy } = signingIn;

  async function getAddress(): Promise<string | null> {
    form.clearErrors();
    return (await form.trigger("email", { shouldFocus: true })) ? form.getValues("email").trim() : null;
  }

  return (
    <WelcomeFrame title={t("account.signInTitle")} lead={t("account.signInLead")}>
      <CredentialFields of={signingIn} passwordKeypad={CURRENT_PASSWORD_KEYPAD} />
      <Button look="main" label={t("account.signIn")} busy={busy} onPress={submit} />
      <Words kind="meta" textAlign="center">
        {t("account.mailLinkHint")}
      </Words>
      <MailLinkButton getAddress={getAddress} next={params.next} />
      <Button
        pill
        look="quiet"
        label={t("account.toSignUp")}
        onPress={() => router.replace({ pathname: "/sign-up", params })}
      />
    </WelcomeFrame>
  );
}
