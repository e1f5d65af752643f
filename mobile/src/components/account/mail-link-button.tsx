import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { FailureNotice } from "@/components/ui/states";
import { useMailLink } from "@/session/sign-in";

interface MailLinkButtonProps {
  /** Gives the address, or null after showing what is wrong with it. */
  getAddress: () => Promise<string | null>;
  next: string | undefined;
}

export function MailLinkButton({ getAddress, next }: MailLinkButtonProps): ReactElement {
  const { t } = useTranslation();
  const mailing = useMailLink(next);

  async function mail(): Promise<void> {
    mailing.reset();
    const email = await getAddress();
    if (email !== null) mailing.mutate(email);
  }

  return (
    <>
      <Button icon="mail-outline" label={t("account.mailLink")} busy={mailing.isPending} onPress={() => void mail()} />
      <FailureNotice error={mailing.error} />
      {mailing.isSuccess && <Notice tone="info" text={t("account.linkSent", { email: mailing.variables })} />}
    </>
  );
}
