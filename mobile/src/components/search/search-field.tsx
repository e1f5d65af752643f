import { LIMITS } from "@tenvotes/contract";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { Box } from "@/components/ui/layout";

export function SearchField({ value, onChange }: { value: string; onChange: (typed: string) => void }): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  // Over results that an address asked for, the keyboard would only be in the way.
  const [autoFocus] = useState(value === "");

  function clear(): void {
    onChange("");
    input.current?.focus();
  }

  return (
    <Box justifyContent="center">
      <Field
        ref={input}
        hideLabel
        label={t("search.title")}
        placeholder={t("search.hint")}
        value={value}
        onChangeText={onChange}
        maxLength={LIMITS.searchQuery}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        paddingHorizontal={48}
        borderRadius="$toastCorner"
      />
      <Box position="absolute" left={16} pointerEvents="none">
        <Icon name="search" size={20} color="secondary" />
      </Box>
      {value !== "" && (
        <IconButton icon="close" label={t("search.clear")} onPress={clear} position="absolute" right={4} />
      )}
    </Box>
  );
}
