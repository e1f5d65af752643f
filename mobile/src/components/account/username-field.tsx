import { hasUsernameCharacters, hasUsernameLength, LIMITS } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useWatch, type Control, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { FormField } from "@/components/ui/form-field";
import { Icon } from "@/components/ui/icon";
import { Box, Row } from "@/components/ui/layout";
import { NativeView } from "@/components/ui/native";

import { USERNAME_KEYPAD } from "./keypads";

function Rule({ rule, met }: { rule: string; met: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <NativeView accessible role="img" aria-label={t(met ? "account.ruleMet" : "account.ruleUnmet", { rule })}>
      <Row gap={6}>
        <Icon name={met ? "checkmark-circle" : "ellipse-outline"} size={16} color={met ? "successToast" : "hint"} />
        <AppText kind="meta">{rule}</AppText>
      </Row>
    </NativeView>
  );
}

interface UsernameFieldProps<Values extends { username: string }> {
  control: Control<Values>;
  onSubmitEditing: () => void;
}

/** The field, with its rules ticked off as they are met. */
export function UsernameField<Values extends { username: string }>(props: UsernameFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const name = "username" as Path<Values>;
  const typed = String(useWatch({ control: props.control, name })).trim();
  return (
    <Box gap={6}>
      <FormField name={name} label={t("account.username")} {...USERNAME_KEYPAD} {...props} />
      <Rule
        rule={t("account.ruleLength", { min: LIMITS.usernameMin, max: LIMITS.usernameMax })}
        met={hasUsernameLength(typed)}
      />
      <Rule rule={t("account.ruleCharacters")} met={hasUsernameCharacters(typed)} />
    </Box>
  );
}
