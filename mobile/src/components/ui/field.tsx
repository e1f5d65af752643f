import { useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { fonts } from "@/theme/fonts";
import { colors, radii } from "@/theme/tokens";
import { fieldText } from "@/utils/field-text";

import { IconButton } from "./button";
import { Box } from "./layout";
import { Words } from "./words";

export interface FieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  /** A sentence, or the key of one of the contract's field problems. */
  error?: string;
  ref?: Ref<TextInput>;
}

export function FieldError({ error }: { error: string | undefined }): ReactElement | null {
  if (!error) return null;
  return (
    <Words role="alert" kind="meta" color="$danger">
      {fieldText(error)}
    </Words>
  );
}

export function Field({ label, hideLabel, error, secureTextEntry, style, ...input }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  return (
    <Box gap={6}>
      {!hideLabel && (
        <Words aria-hidden kind="label">
          {label}
        </Words>
      )}
      <Box justifyContent="center">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.hint}
          selectionColor={colors.brand}
          secureTextEntry={secureTextEntry && !revealed}
          style={[styles.input, secureTextEntry && styles.besideReveal, Boolean(error) && styles.invalid, style]}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            label={t(revealed ? "common.hideTyped" : "common.showTyped")}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
      </Box>
      <FieldError error={error} />
    </Box>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.row,
    backgroundColor: colors.field,
    color: colors.heading,
    fontFamily: fonts.regular,
    // Safari zooms in on a field with smaller text.
    fontSize: 16,
  },
  invalid: { borderColor: colors.errorToast },
  besideReveal: { paddingRight: 52 },
  reveal: { position: "absolute", right: 4 },
});
