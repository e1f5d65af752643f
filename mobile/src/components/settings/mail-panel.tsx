import { useMutation } from "@tanstack/react-query";
import { linkRequestSchema, type SettingsChange } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ADDRESS_KEYPAD } from "@/components/account/keypads";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { Panel, Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { FailureNotice } from "@/components/ui/states";
import { Toggle } from "@/components/ui/toggle";
import { Heading, Words } from "@/components/ui/words";
import { storeMe, type Viewer } from "@/hooks/use-me";
import { useServerForm } from "@/hooks/use-server-form";
import { accountCalls } from "@/services/accounts";
import { showToast } from "@/utils/toasts";

export function MailPanel({ me }: { me: Viewer }): ReactElement {
  const { t } = useTranslation();
  const { form, submit, busy, failure } = useServerForm(linkRequestSchema, { email: me.email ?? "" }, save);
  const changing = useMutation({ mutationFn: save });
  const typed = useWatch({ control: form.control, name: "email" });

  async function save(change: SettingsChange): Promise<void> {
    const saved = await accountCalls.changeSettings(change);
    storeMe(saved);
    if (change.email !== undefined) form.reset({ email: saved.email ?? "" });
    if (change.email && !saved.emailVerified) showToast({ tone: "success", text: t("settings.mailed") });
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
      {me.email === null && <Words kind="meta">{t("settings.noAddress")}</Words>}
      {me.email !== null && !me.emailVerified && (
        <Notice tone="warning" text={t("settings.unverified", { email: me.email })}>
          <Button
            pill
            label={t("settings.resend")}
            disabled={changing.isPending}
            onPress={() => changing.mutate({ email: me.email })}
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
          <Button pill label={t("settings.clearAddress")} onPress={() => changing.mutate({ email: null })} />
        )}
      </Row>
      <Toggle
        label={t("settings.emailMentions")}
        on={me.emailMentions}
        onChange={(emailMentions) => changing.mutate({ emailMentions })}
      />
    </Panel>
  );
}
