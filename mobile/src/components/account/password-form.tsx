import { passwordChangeSchema, type PasswordChange } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { FailureNotice } from "@/components/ui/states";
import { useServerForm } from "@/components/ui/use-server-form";
import { useMe } from "@/queries/me";
import { useChangePassword } from "@/queries/settings";
import { showToast } from "@/utils/toasts";
import { useCountdown } from "@/utils/use-countdown";

import { CURRENT_PASSWORD_KEYPAD, NEW_PASSWORD_KEYPAD } from "./keypads";
import { MailLinkButton } from "./mail-link-button";

interface PasswordFormProps {
  /** Where a link that is asked for here leads in the end. */
  next: string | undefined;
  onSaved?: () => void;
}

export function PasswordForm({ next, onSaved }: PasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const isFreshFromLink = useCountdown(me?.mayResetPasswordUntil) > 0;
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
      {me?.hasPassword && !isFreshFromLink && (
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
      {me && !isFreshFromLink && (
        <MailLinkButton
          hint={t(me.hasPassword ? "settings.forgotPassword" : "settings.firstPassword")}
          getRequest={async () => ({ email: me.signInEmail })}
          next={next}
        />
      )}
    </>
  );
}
