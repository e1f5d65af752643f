import type { ReactElement } from "react";
import { Switch } from "react-native";

import { colors } from "@/theme/tokens";

import { AppText } from "./app-text";
import { Row } from "./layout";

interface ToggleProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

const TRACK = { false: colors.fieldBorder, true: colors.brand };
/** react-native-web has a property of its own for the thumb when on. */
const THUMB = { thumbColor: colors.heading, activeThumbColor: colors.heading };

export function Toggle({ label, on, onChange }: ToggleProps): ReactElement {
  return (
    <Row minHeight="$touch" gap={12} justifyContent="space-between">
      <AppText aria-hidden onPress={() => onChange(!on)}>
        {label}
      </AppText>
      <Switch aria-label={label} value={on} trackColor={TRACK} {...THUMB} onValueChange={onChange} />
    </Row>
  );
}
