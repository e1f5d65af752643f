import { credentialsSchema } from "@tenvotes/contract";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { continueTo } from "@/components/navigation/sign-in-route";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useServerForm } from "@/components/ui/use-server-form";
import { signIn } from "@/session/sign-in";

import { CredentialFields } from "./credential-fields";
import { CURRENT_PASSWORD_KEYPAD } from "./keypads";
import { MailLinkButton } from "./mail-link-button";
import { WelcomeFrame } from "./welcome-frame";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ next?: string }>();
  const signingIn = useServerForm(credentialsSchema, { email: "", password: "" }, async (credentials) => {
    await signIn(credentials);
    continueTo(params.next);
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
      <AppText kind="meta" textAlign="center">
        {t("account.mailLinkHint")}
      </AppText>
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
