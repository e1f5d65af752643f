import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { fieldText } from "@/i18n/field-text";

import { AppText } from "./app-text";
import { IconButton } from "./button";
import { Box } from "./layout";
import { Input, type InputProps } from "./native";
import { useAnnouncement } from "./use-announcement";

export interface FieldProps extends InputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  /** A sentence, or the key of one of the contract's field problems. */
  error?: string;
}

export function FieldError({ error }: { error: string | undefined }): ReactElement | null {
  const text = fieldText(error);
  useAnnouncement(text);
  if (!text) return null;
  return (
    <AppText role="alert" kind="meta" color="$danger">
      {text}
    </AppText>
  );
}

export function Field({ label, hideLabel, error, secureTextEntry, ...input }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  return (
    <Box gap={6}>
      {!hideLabel && (
        <AppText aria-hidden kind="label">
          {label}
        </AppText>
      )}
      <Box justifyContent="center">
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}

          secureTextEntry={secureTextEntry && !revealed}
          minHeight={52}
          paddingHorizontal={16}
          paddingVertical={12}
          paddingRight={secureTextEntry ? 52 : undefined}
          borderWidth={1}
          borderColor={error ? "$errorToast" : "$fieldBorder"}
          borderRadius="$rowCorner"
          backgroundColor="$field"
          color="$heading"
          // Safari zooms in on a field with smaller text.
          fontSize={16}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            label={t(revealed ? "common.hideTyped" : "common.showTyped")}
            onPress={() => setRevealed(!revealed)}
            position="absolute"
            right={4}
          />
        )}
      </Box>
      <FieldError error={error} />
    </Box>
  );
}
