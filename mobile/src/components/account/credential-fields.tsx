import type { Credentials } from "@tenvotes/contract";
import type { ReactElement } from "react";
import type { Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormField } from "@/components/ui/form-field";
import type { InputProps } from "@/components/ui/native";
import { FailureNotice } from "@/components/ui/states";
import type { ServerForm } from "@/components/ui/use-server-form";

import { ADDRESS_KEYPAD } from "./keypads";

interface CredentialFieldsProps<Values extends Credentials> {
  of: ServerForm<Values>;
  passwordKeypad: InputProps;
}

/** Email and Password, with the form's refusal under them. */
export function CredentialFields<Values extends Credentials>({
  of,
  passwordKeypad,
}: CredentialFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { form, submit, failure } = of;
  const password = "password" as Path<Values>;
  return (
    <>
      <FormField
        control={form.control}
        name={"email" as Path<Values>}
        label={t("account.email")}
        {...ADDRESS_KEYPAD}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus(password)}
      />
      <FormField
        control={form.control}
        name={password}
        label={t("account.password")}
        {...passwordKeypad}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FailureNotice error={failure} />
    </>
  );
}
