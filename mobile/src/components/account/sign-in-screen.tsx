import { credentialsSchema } from "@tenvotes/contract";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSignInForm } from "@/components/navigation/sign-in-route";
import { Button } from "@/components/ui/button";
import { useServerForm } from "@/components/ui/use-server-form";
import { signIn } from "@/session/sign-in";

import { CredentialFields } from "./credential-fields";
import { CURRENT_PASSWORD_KEYPAD } from "./keypads";
import { checkAddress, MailLinkButton } from "./mail-link-button";
import { WelcomeFrame } from "./welcome-frame";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ next?: string }>();
  const leave = useSignInForm(params.next);
  const signingIn = useServerForm(credentialsSchema, { email: "", password: "" }, async (credentials) => {
    await signIn(credentials);
    leave();
  });
  const { form, submit, busy } = signingIn;
  return (
    <WelcomeFrame title={t("account.signInTitle")} lead={t("account.signInLead")}>
      <CredentialFields of={signingIn} passwordKeypad={CURRENT_PASSWORD_KEYPAD} />
      <Button look="main" label={t("account.signIn")} busy={busy} onPress={submit} />
      <MailLinkButton hint={t("account.mailLinkHint")} getRequest={() => checkAddress(form)} next={params.next} />
      <Button
        pill
        look="quiet"
        label={t("account.toSignUp")}
        onPress={() => router.replace({ pathname: "/sign-up", params })}
      />
    </WelcomeFrame>
  );
}
