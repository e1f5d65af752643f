import { addressSchema, type Credentials } from "@tenvotes/contract";
import type { ReactElement } from "react";
import type { Path, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { FailureNotice } from "@/components/ui/states";
import { useMailLink } from "@/session/link-sign-in";

interface MailLinkButtonProps {
  hint?: string;
  label?: string;
  /** Gives null after showing what is wrong with the address. */
  getRequest: () => Promise<{ email: string; username?: string } | null>;
  next?: string;
}

/** Checks a form's address alone, since a link needs none of its other fields. */
export async function checkAddress<Values extends Credentials>(
  form: UseFormReturn<Values>,
): Promise<{ email: string } | null> {
  form.clearErrors();
  const isValid = await form.trigger("email" as Path<Values>, { shouldFocus: true });
  return isValid ? { email: addressSchema.parse(form.getValues().email) } : null;
}

export function MailLinkButton({ hint, label, getRequest, next }: MailLinkButtonProps): ReactElement {
  const { t } = useTranslation();
  const mailing = useMailLink();

  async function mail(): Promise<void> {
    mailing.reset();
    const request = await getRequest();
    if (request) mailing.mutate({ ...request, next });
  }

  return (
    <>
      {hint && (
        <AppText kind="meta" textAlign="center">
          {hint}
        </AppText>
      )}
      <Button
        icon="mail-outline"
        label={label ?? t("account.mailLink")}
        busy={mailing.isPending}
        onPress={() => void mail()}
      />
      <FailureNotice error={mailing.error} />
      {mailing.isSuccess && <Notice tone="info" text={t("account.linkSent", { email: mailing.variables.email })} />}
    </>
  );
}
