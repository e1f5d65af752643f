import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "@/theme/icon-names";
import { colors, radii } from "@/theme/tokens";

import { Icon } from "./icon";
import { Row } from "./layout";
import { Tap } from "./tap";
import { Words } from "./words";

interface SegmentsProps<Value> {
  label: string;
  /** Tabs switch what the screen shows; radios choose a setting. */
  role: "tab" | "radio";
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  role,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <Row
      role={role === "tab" ? "tablist" : "radiogroup"}
      aria-label={label}
      padding={3}
      borderWidth={1}
      borderColor="$violetBorder"
      borderRadius="$buttonCorner"
      backgroundColor="$row"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? "heading" : "secondary";
        return (
          <Tap
            key={option.value}
            role={role}
            {...(role === "tab" ? { "aria-selected": chosen } : { "aria-checked": chosen })}
            style={[styles.segment, chosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon name={option.icon} size={20} color={ink} />}
            <Words kind="label" fontSize={16} color={`$${ink}`}>
              {option.label}
            </Words>
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, flexDirection: "row", alignItems: "center", gap: 6, borderRadius: radii.button - 4 },
  chosen: { backgroundColor: colors.brand },
});
