import { usernameSchema, type RedeemedLink } from "@tenvotes/contract";
import { openURL } from "expo-linking";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import * as z from "zod";

import { failedWith } from "@/api/call-failure";
import { RulesButton } from "@/components/moderation/rules-screen";
import { continueTo } from "@/components/navigation/sign-in-route";
import { Button } from "@/components/ui/button";
import { FailureNotice } from "@/components/ui/states";
import { useServerForm } from "@/components/ui/use-server-form";
import { redeemLink, useRedeemLink } from "@/session/sign-in";
import { takeLinkDestination } from "@/storage/link-destination";
import { useSession } from "@/storage/session-store";

import { PasswordForm } from "./password-form";
import { UsernameField } from "./username-field";
import { WelcomeFrame } from "./welcome-frame";

const nameSchema = z.object({ username: usernameSchema });

function PickName({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const { form, submit, busy, failure } = useServerForm(nameSchema, { username: "" }, async ({ username }) => {
    await redeemLink({ token, username });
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
  void takeLinkDestination().then(continueTo);
}

/** The offer is part of the address, because a link of another account mounts the screen anew. */
function afterRedeeming({ credentialsReset }: RedeemedLink): void {
  if (credentialsReset) router.setParams({ offer: "password" });
  else goOn();
}

function PasswordOffer(): ReactElement {
  const { t } = useTranslation();
  return (
    <WelcomeFrame title={t("account.resetTitle")} lead={t("account.resetLead")}>
      <PasswordForm onSaved={goOn} />
      <Button pill look="quiet" label={t("account.notNow")} onPress={goOn} />
    </WelcomeFrame>
  );
}

/** Opening a link changes nothing, because mail scanners open links too. Only the button redeems it. */
function Redemption({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useRedeemLink(afterRedeeming);

  if (failedWith(error, "username_required")) return <PickName token={token} />;
  const spent = failedWith(error, "invalid_link");
  return (
    <WelcomeFrame title={t("account.linkTitle")} lead={t("account.linkLead")}>
      <FailureNotice error={error} />
      {spent ? (
        <Button look="main" label={t("account.newLink")} onPress={() => router.replace("/sign-in")} />
      ) : (
        <Button look="main" label={t("account.signIn")} busy={isPending} onPress={() => mutate({ token })} />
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
  const { token = "", offer } = useLocalSearchParams<{ token?: string; offer?: string }>();
  if (useSession() && offer === "password") return <PasswordOffer />;
  return <Redemption key={token} token={token} />;
}
