import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { fonts } from "@/theme/fonts";
import { colors } from "@/theme/tokens";

import { textControl } from "@/components/ui/text-control";

interface WritingInputProps extends TextInputProps {
  label: string;
  invalid: boolean;
  ref?: Ref<TextInput>;
}

/** A field without a box, so that the editor reads like the page that it makes. */
export function WritingInput({ label, invalid, style, ...input }: WritingInputProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      autoComplete="off"
      keyboardAppearance="dark"
      placeholderTextColor={colors.hint}
      selectionColor={colors.brand}
      cursorColor={colors.violet}
      style={[styles.input, textControl.unframed, style]}
      {...input}
    />
  );
}

const styles = StyleSheet.create({ input: { padding: 0, color: colors.text, fontFamily: fonts.regular } });
