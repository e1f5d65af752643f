import { useMutation } from "@tanstack/react-query";
import { usernameSchema } from "@tenvotes/contract";
import { openURL } from "expo-linking";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import * as z from "zod";

import { failedWith } from "@/api/call-failure";
import { RulesButton } from "@/components/moderation/rules-screen";
import { Button } from "@/components/ui/button";
import { FailureNotice } from "@/components/ui/states";
import { useServerForm } from "@/hooks/use-server-form";
import { accountCalls } from "@/services/accounts";
import { beginSession } from "@/session/switch-session";
import { takeLinkDestination } from "@/storage/link-destination";
import { goOnTo } from "@/utils/sign-in-route";

import { PasswordForm } from "./password-form";
import { UsernameField } from "./username-field";
import { WelcomeFrame } from "./welcome-frame";

const nameSchema = z.object({ username: usernameSchema });

function PickName({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const { form, submit, busy, failure } = useServerForm(nameSchema, { username: "" }, async ({ username }) => {
    await beginSession(await accountCalls.redeemLink({ token, username }));
    router.replace({ pathname: "/welcome", params: { next: (await takeLinkDestination()) ?? "/" } });
  });
  return (
    <WelcomeFrame title={t("account.signUpTitle")} lead={t("account.linkNeedsName")}>
      <UsernameField control={form.control} onSubmitEditing={submit} />
      <FailureNotice error={failure} />
      <Button look="main" label={t("account.signUp")} busy={busy} onPress={submit} />
      <RulesButton />
    </WelcomeFrame>
  );
}

function goOn(): void {
  void takeLinkDestination().then(goOnTo);
}

/** Opening a link changes nothing, because mail scanners open links too. Only the button redeems it. */
function Redemption({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const {
    mutate,
    isPending,
    error,
    data: credentialsReset,
  } = useMutation({
    async mutationFn() {
      const redeemed = await accountCalls.redeemLink({ token });
      await beginSession(redeemed);
      if (!redeemed.credentialsReset) goOn();
      return redeemed.credentialsReset;
    },
  });

  if (failedWith(error, "username_required")) return <PickName token={token} />;
  if (credentialsReset) {
    return (
      <WelcomeFrame title={t("account.resetTitle")} lead={t("account.resetLead")}>
        <PasswordForm onSaved={goOn} />
        <Button pill look="quiet" label={t("account.notNow")} onPress={goOn} />
      </WelcomeFrame>
    );
  }
  const spent = failedWith(error, "invalid_link");
  return (
    <WelcomeFrame title={t("account.linkTitle")} lead={t("account.linkLead")}>
      <FailureNotice error={error} />
      {spent ? (
        <Button look="main" label={t("account.newLink")} onPress={() => router.replace("/sign-in")} />
      ) : (
        <Button look="main" label={t("account.signIn")} busy={isPending} onPress={() => mutate()} />
      )}
      {Platform.OS === "web" && !spent && (
        <Button
          label={t("account.openInApp")}
          onPress={() => void openURL(`tenvotes://link?token=${encodeURIComponent(token)}`)}
        />
      )}
    </WelcomeFrame>
  );
}

export function LinkScreen(): ReactElement {
  const { token = "" } = useLocalSearchParams<{ token?: string }>();
  return <Redemption key={token} token={token} />;
}
