import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { continueTo } from "@/components/navigation/sign-in-route";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { FailureNotice } from "@/components/ui/states";
import { useMailedAction, type MailedAction } from "@/queries/settings";

import { WelcomeFrame } from "./welcome-frame";

/** The page behind a mailed link. It acts only at the press of its button, and needs no sign-in. */
function MailedActionScreen({ action }: { action: MailedAction }): ReactElement {
  const { t } = useTranslation();
  const { token = "" } = useLocalSearchParams<{ token?: string }>();
  const { mutate, isPending, isSuccess, error } = useMailedAction(action);
  return (
    <WelcomeFrame title={t(`account.${action}Title`)} lead={t(`account.${action}Lead`)}>
      <FailureNotice error={error} />
      {isSuccess && <Notice tone="info" text={t(`account.${action}Done`)} />}
      <Button
        look="main"
        label={t(isSuccess ? "account.goOn" : `account.${action}Action`)}
        busy={isPending}
        onPress={() => (isSuccess ? continueTo("/") : mutate(token))}
      />
    </WelcomeFrame>
  );
}

export function VerifyScreen(): ReactElement {
  return <MailedActionScreen action="verify" />;
}

export function UnsubscribeScreen(): ReactElement {
  return <MailedActionScreen action="unsubscribe" />;
}
