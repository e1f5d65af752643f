import { useMutation } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { refetchUnder } from "@/api/cache-edits";
import { queryKeys } from "@/api/query-keys";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { FailureNotice } from "@/components/ui/states";
import { accountCalls } from "@/services/accounts";
import { goOnTo } from "@/utils/sign-in-route";

import { WelcomeFrame } from "./welcome-frame";

const CALLS = { verify: accountCalls.verifyAddress, unsubscribe: accountCalls.unsubscribe };

/** The page behind a mailed link. It acts only at the press of its button, and needs no sign-in. */
function MailedAction({ action }: { action: keyof typeof CALLS }): ReactElement {
  const { t } = useTranslation();
  const { token = "" } = useLocalSearchParams<{ token?: string }>();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => CALLS[action](token),
    onSuccess: () => refetchUnder(queryKeys.me),
  });
  return (
    <WelcomeFrame title={t(`account.${action}Title`)} lead={t(`account.${action}Lead`)}>
      <FailureNotice error={error} />
      {isSuccess && <Notice tone="info" text={t(`account.${action}Done`)} />}
      <Button
        look="main"
        label={t(isSuccess ? "account.goOn" : `account.${action}Action`)}
        busy={isPending}
        onPress={() => (isSuccess ? goOnTo("/") : mutate())}
      />
    </WelcomeFrame>
  );
}

export function VerifyScreen(): ReactElement {
  return <MailedAction action="verify" />;
}

export function UnsubscribeScreen(): ReactElement {
  return <MailedAction action="unsubscribe" />;
}
