import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { FailureNotice } from "@/components/ui/states";
import { accountCalls } from "@/services/accounts";
import { rememberLinkDestination } from "@/storage/link-destination";

interface MailLinkButtonProps {
  /** Gives the address, or null after showing what is wrong with it. */
  getAddress: () => Promise<string | null>;
  next: string | undefined;
}

export function MailLinkButton({ getAddress, next }: MailLinkButtonProps): ReactElement {
  const { t } = useTranslation();
  const mailing = useMutation({
    async mutationFn() {
      const email = await getAddress();
      if (email === null) return null;
      await accountCalls.mailLink(email);
      rememberLinkDestination(next);
      return email;
    },
  });
  return (
    <>
      <Button
        icon="mail-outline"
        label={t("account.mailLink")}
        busy={mailing.isPending}
        onPress={() => mailing.mutate()}
      />
      <FailureNotice error={mailing.error} />
      {mailing.data && <Notice tone="info" text={t("account.linkSent", { email: mailing.data })} />}
    </>
  );
}
