import { useMutation } from "@tanstack/react-query";
import { LANGUAGES, type Language } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PasswordForm } from "@/components/account/password-form";
import { RulesButton } from "@/components/moderation/rules-screen";
import { Screen, ScreenScroll } from "@/components/navigation/screen";
import { Panel } from "@/components/ui/layout";
import { Segments } from "@/components/ui/segments";
import { FailureNotice, PendingState } from "@/components/ui/states";
import { Heading } from "@/components/ui/words";
import { storeMe, useMeQuery } from "@/hooks/use-me";
import { useSession } from "@/hooks/use-session";
import { chooseLanguage, currentLanguage } from "@/i18n";
import { accountCalls } from "@/services/accounts";
import { currentSession } from "@/storage/session-store";

import { AccountPanel } from "./account-panel";
import { MailPanel } from "./mail-panel";
import { MutesPanel } from "./mutes-panel";

/** The device changes at once. The account learns of it too, since mail is written in its language. */
async function changeLanguage(language: Language): Promise<void> {
  await chooseLanguage(language);
  if (currentSession.get()) storeMe(await accountCalls.changeSettings({ language }));
}

function LanguagePanel(): ReactElement {
  const { t } = useTranslation();
  const { mutate, error } = useMutation({ mutationFn: changeLanguage });
  return (
    <Panel>
      <Heading>{t("settings.language")}</Heading>
      <Segments
        role="radio"
        label={t("settings.language")}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.${value}`) }))}
        value={currentLanguage()}
        onChange={(language) => mutate(language)}
      />
      <FailureNotice error={error} onRetry={() => mutate(currentLanguage())} />
    </Panel>
  );
}

function MemberPanels({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useMeQuery();
  return (
    <>
      {query.data ? <MailPanel me={query.data} /> : <PendingState query={query} />}
      <MutesPanel />
      <Panel>
        <Heading>{t("settings.password")}</Heading>
        <PasswordForm />
      </Panel>
      <AccountPanel userId={userId} />
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <Screen title={t("settings.title")}>
      <ScreenScroll>
        <LanguagePanel />
        {session && <MemberPanels key={session.userId} userId={session.userId} />}
        <RulesButton />
      </ScreenScroll>
    </Screen>
  );
}
