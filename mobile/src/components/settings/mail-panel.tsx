import { linkRequestSchema, type Me, type SettingsChange } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ADDRESS_KEYPAD } from "@/components/account/keypads";
import { Heading, AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { Panel, Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { FailureNotice } from "@/components/ui/states";
import { Toggle } from "@/components/ui/toggle";
import { useServerForm } from "@/components/ui/use-server-form";
import type { Viewer } from "@/queries/me";
import { useChangeSettings } from "@/queries/settings";
import { showToast } from "@/utils/toasts";

export function MailPanel({ me }: { me: Viewer }): ReactElement {
  const { t } = useTranslation();
  const { form, submit, busy, failure } = useServerForm(linkRequestSchema, { email: me.email ?? "" }, save);
  const saving = useChangeSettings();
  const changing = useChangeSettings();
  const typed = useWatch({ control: form.control, name: "email" });

  async function save(settings: SettingsChange): Promise<void> {
    showSaved(await saving.mutateAsync(settings), settings);
  }

  function change(settings: SettingsChange): void {
    changing.mutate(settings, { onSuccess: showSaved });
  }

  function showSaved(saved: Me, { email }: SettingsChange): void {
    if (email !== undefined) form.reset({ email: saved.email ?? "" });
    if (email && !saved.emailVerified) showToast({ tone: "success", text: t("settings.mailed") });
  }

  return (
    <Panel>
      <Heading>{t("settings.mail")}</Heading>
      <FormField
        control={form.control}
        name="email"
        label={t("settings.address")}
        {...ADDRESS_KEYPAD}
        onSubmitEditing={submit}
      />
      {me.email === null && <AppText kind="meta">{t("settings.noAddress")}</AppText>}
      {me.email !== null && !me.emailVerified && (
        <Notice tone="warning" text={t("settings.unverified", { email: me.email })}>
          <Button
            pill
            label={t("settings.resend")}
            disabled={changing.isPending}
            onPress={() => change({ email: me.email })}
          />
        </Notice>
      )}
      <FailureNotice error={failure ?? changing.error} />
      <Row flexWrap="wrap" gap={8}>
        {typed === "" && (
          <Button
            pill
            label={t("settings.useSignInAddress", { email: me.signInEmail })}
            onPress={() => form.setValue("email", me.signInEmail)}
          />
        )}
        {typed !== "" && typed !== me.email && (
          <Button pill look="brand" label={t("settings.saveAddress")} busy={busy} onPress={submit} />
        )}
        {typed === me.email && me.emailVerified && <Badge tone="blue" text={t("settings.verified")} />}
        {me.email !== null && (
          <Button pill label={t("settings.clearAddress")} onPress={() => change({ email: null })} />
        )}
      </Row>
      <Toggle
        label={t("settings.emailMentions")}
        on={me.emailMentions}
        onChange={(emailMentions) => change({ emailMentions })}
      />
    </Panel>
  );
}
