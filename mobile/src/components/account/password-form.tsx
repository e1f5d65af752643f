import { passwordChangeSchema, type PasswordChange } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { failedWith } from "@/api/call-failure";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { FailureNotice } from "@/components/ui/states";
import { useServerForm } from "@/components/ui/use-server-form";
import { useMe } from "@/queries/me";
import { useChangePassword } from "@/queries/settings";
import { showToast } from "@/utils/toasts";

import { CURRENT_PASSWORD_KEYPAD, NEW_PASSWORD_KEYPAD } from "./keypads";
import { MailLinkButton } from "./mail-link-button";

export function PasswordForm({ onSaved }: { onSaved?: () => void }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const changePassword = useChangePassword();
  const { form, submit, busy, failure } = useServerForm(
    passwordChangeSchema,
    { currentPassword: "", password: "" },
    save,
  );

  async function save(change: PasswordChange): Promise<void> {
    await changePassword({ ...change, currentPassword: change.currentPassword || undefined });

    form.reset();
    showToast({ tone: "success", text: t("settings.passwordSaved") });
    onSaved?.();
  }

  return (
    <>
      {me?.hasPassword && (
        <FormField
          control={form.control}
          name="currentPassword"
          label={t("settings.currentPassword")}
          {...CURRENT_PASSWORD_KEYPAD}
        />
      )}
      <FormField
        control={form.control}
        name="password"
        label={t("settings.newPassword")}
        {...NEW_PASSWORD_KEYPAD}
        onSubmitEditing={submit}
      />
      <FailureNotice error={failure} />
      <Button look="brand" label={t("settings.savePassword")} busy={busy} onPress={submit} />
      {me && failedWith(failure, "forbidden") && (
        <>
          <AppText kind="meta">{t("settings.passwordHint")}</AppText>
          <MailLinkButton getAddress={async () => me.signInEmail} next="/settings" />
        </>
      )}
    </>
  );
}
