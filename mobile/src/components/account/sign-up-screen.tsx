import { signUpSchema } from "@tenvotes/contract";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RulesButton } from "@/components/moderation/rules-screen";
import { useSignInForm } from "@/components/navigation/sign-in-route";
import { Button } from "@/components/ui/button";
import { useServerForm } from "@/components/ui/use-server-form";
import { signUp } from "@/session/sign-in";

import { CredentialFields } from "./credential-fields";
import { NEW_PASSWORD_KEYPAD } from "./keypads";
import { checkAddress, MailLinkButton } from "./mail-link-button";
import { UsernameField } from "./username-field";
import { WelcomeFrame } from "./welcome-frame";

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ next?: string }>();
  useSignInForm(params.next);
  const signingUp = useServerForm(signUpSchema, { username: "", email: "", password: "" }, async (account) => {
    await signUp(account);
    router.replace({ pathname: "/welcome", params });
  });
  const { form, submit, busy } = signingUp;

  async function getLinkRequest(): Promise<{ email: string; username: string } | null> {
    const address = await checkAddress(form);
    return address && { ...address, username: form.getValues("username") };
  }

  return (
    <WelcomeFrame title={t("account.signUpTitle")} lead={t("account.signUpLead")}>
      <UsernameField control={form.control} onSubmitEditing={() => form.setFocus("email")} />
      <CredentialFields of={signingUp} passwordKeypad={NEW_PASSWORD_KEYPAD} />
      <Button look="main" label={t("account.signUp")} busy={busy} onPress={submit} />
      <MailLinkButton hint={t("account.signUpLinkHint")} getRequest={getLinkRequest} next={params.next} />
      <RulesButton />
      <Button
        pill
        look="quiet"
        label={t("account.toSignIn")}
        onPress={() => router.replace({ pathname: "/sign-in", params })}
      />
    </WelcomeFrame>
  );
}
