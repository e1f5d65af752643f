import { hasUsernameCharacters, hasUsernameLength, LIMITS } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useWatch, type Control, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormField } from "@/components/ui/form-field";
import { Icon } from "@/components/ui/icon";
import { Box, Row } from "@/components/ui/layout";
import { Words } from "@/components/ui/words";

import { USERNAME_KEYPAD } from "./keypads";

function Rule({ rule, met }: { rule: string; met: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(met ? "account.ruleMet" : "account.ruleUnmet", { rule })}>
      <Row gap={6}>
        <Icon name={met ? "checkmark-circle" : "ellipse-outline"} size={16} color={met ? "successToast" : "hint"} />
        <Words kind="meta">{rule}</Words>
      </Row>
    </View>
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
