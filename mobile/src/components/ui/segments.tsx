import type { ReactElement } from "react";

import type { IconName } from "@/theme/icon-names";
import { radii } from "@/theme/tokens";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Row } from "./layout";
import { Touchable } from "./touchable";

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
        const foreground = chosen ? "heading" : "secondary";
        return (
          <Touchable
            key={option.value}
            role={role}
            {...(role === "tab" ? { "aria-selected": chosen } : { "aria-checked": chosen })}
            flex={1}
            flexDirection="row"
            alignItems="center"
            gap={6}
            borderRadius={radii.button - 4}
            backgroundColor={chosen ? "$brand" : undefined}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon name={option.icon} size={20} color={foreground} />}
            <AppText kind="label" fontSize={16} color={`$${foreground}`}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}
