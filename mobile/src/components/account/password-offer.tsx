import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLeaveSignIn } from "@/components/navigation/sign-in-route";
import { Button } from "@/components/ui/button";
import { TapGuard } from "@/components/ui/tap-guard";

import { PasswordForm } from "./password-form";
import { WelcomeFrame } from "./welcome-frame";

/** After every link, since a link is also the way back from a forgotten password. */
export function PasswordOffer({ wasReset, next }: { wasReset: boolean; next?: string }): ReactElement {
  const { t } = useTranslation();
  const leave = useLeaveSignIn(next);
  const cause = wasReset ? "reset" : "offer";
  return (
    <WelcomeFrame title={t(`account.${cause}Title`)} lead={t(`account.${cause}Lead`)}>
      <TapGuard>
        <PasswordForm next={next} onSaved={leave} />
        <Button pill look="quiet" label={t("account.notNow")} onPress={leave} />
      </TapGuard>
    </WelcomeFrame>
  );
}
