import { usernameSchema } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { failedWith } from "@/api/call-failure";
import { RulesButton } from "@/components/moderation/rules-screen";
import { Button } from "@/components/ui/button";
import { FailureNotice } from "@/components/ui/states";
import { useServerForm } from "@/components/ui/use-server-form";
import { redeemLink } from "@/session/link-sign-in";
import type { LinkRequest } from "@/storage/sign-in-intent";

import { MailLinkButton } from "./mail-link-button";
import { UsernameField } from "./username-field";
import { WelcomeFrame } from "./welcome-frame";

const nameSchema = z.object({ username: usernameSchema });

/** Signing up by a link. A name that was typed before the link was asked for is still there. */
export function PickName({ token, request }: { token: string; request: LinkRequest }): ReactElement {
  const { t } = useTranslation();
  const { email, username = "" } = request;
  const { form, submit, busy, failure } = useServerForm(nameSchema, { username }, async (chosen) => {
    const { next = "/" } = await redeemLink({ token, ...chosen });
    router.replace({ pathname: "/welcome", params: { next } });
  });
  return (
    <WelcomeFrame title={t("account.signUpTitle")} lead={t("account.linkNeedsName")}>
      <UsernameField control={form.control} onSubmitEditing={submit} />
      <FailureNotice error={failure} />
      {failedWith(failure, "invalid_link") ? (
        <MailLinkButton label={t("account.newLink")} getRequest={async () => ({ email, ...form.getValues() })} />
      ) : (
        <Button look="main" label={t("account.signUp")} busy={busy} onPress={submit} />
      )}
      <RulesButton />
    </WelcomeFrame>
  );
}
