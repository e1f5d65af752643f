import { passwordChangeSchema, type PasswordChange } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { failedWith } from "@/api/call-failure";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { FailureNotice } from "@/components/ui/states";
import { Words } from "@/components/ui/words";
import { editMe, useMe } from "@/hooks/use-me";
import { useServerForm } from "@/hooks/use-server-form";
import { accountCalls } from "@/services/accounts";
import { showToast } from "@/utils/toasts";

import { CURRENT_PASSWORD_KEYPAD, NEW_PASSWORD_KEYPAD } from "./keypads";
import { MailLinkButton } from "./mail-link-button";

export function PasswordForm({ onSaved }: { onSaved?: () => void }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { form, submit, busy, failure } = useServerForm(
    passwordChangeSchema,
    { currentPassword: "", password: "" },
    save,
  );

  async function save(change: PasswordChange): Promise<void> {
    await accountCalls.changePassword({ ...change, currentPassword: change.currentPassword || undefined });
    editMe({ hasPassword: true });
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
          <Words kind="meta">{t("settings.passwordHint")}</Words>
          <MailLinkButton getAddress={async () => me.signInEmail} next="/settings" />
        </>
      )}
    </>
  );
}
