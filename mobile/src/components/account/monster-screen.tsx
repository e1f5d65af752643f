import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLeaveSignIn } from "@/components/navigation/sign-in-route";
import { MonsterPortrait } from "@/components/people/monster";
import { Button } from "@/components/ui/button";
import { useMe } from "@/queries/me";

import { WelcomeFrame } from "./welcome-frame";

/** The monster's first showing, right after sign-up. */
export function MonsterScreen(): ReactElement {
  const { t } = useTranslation();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const me = useMe();
  const leave = useLeaveSignIn(next);
  if (!me) return <Redirect href="/" />;
  return (
    <WelcomeFrame
      title={t("account.welcomeTitle")}
      lead={t("account.welcomeLead", { name: me.username })}
      portrait={<MonsterPortrait of={me} size={184} />}
    >
      <Button look="main" label={t("account.goOn")} onPress={leave} />
    </WelcomeFrame>
  );
}
