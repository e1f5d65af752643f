import { LANGUAGES } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PasswordForm } from "@/components/account/password-form";
import { RulesButton } from "@/components/moderation/rules-screen";
import { Screen, ScreenScroll } from "@/components/navigation/screen";
import { Heading } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/layout";
import { Segments } from "@/components/ui/segments";
import { FailureNotice, PendingState } from "@/components/ui/states";
import { currentLanguage } from "@/i18n";
import { useMeQuery } from "@/queries/me";
import { useChangeLanguage } from "@/queries/settings";
import { useSession, type Session } from "@/storage/session-store";

import { AccountPanel } from "./account-panel";
import { ExportPanel } from "./export-panel";
import { MailPanel } from "./mail-panel";
import { MutesPanel } from "./mutes-panel";

function LanguagePanel(): ReactElement {
  const { t } = useTranslation();
  const { mutate, error } = useChangeLanguage();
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

function MemberPanels({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const query = useMeQuery();
  return (
    <>
      {query.data ? <MailPanel me={query.data} /> : <PendingState query={query} />}
      <MutesPanel />
      <Panel>
        <Heading>{t("settings.password")}</Heading>
        <PasswordForm next="/settings" />
      </Panel>
      <ExportPanel />
      <AccountPanel session={session} />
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
        {session && <MemberPanels session={session} />}
        <RulesButton />
      </ScreenScroll>
    </Screen>
  );
}
