import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import type { IconName } from "@/theme/icon-names";
import { colors, radii, sizes, type ColorName } from "@/theme/tokens";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

const LOOKS = {
  main: { background: "action", foreground: "onAction", border: "action" },
  brand: { background: "brand", foreground: "heading", border: "brand" },
  plain: { background: "row", foreground: "heading", border: "cardRule" },
  quiet: { background: "clear", foreground: "violet", border: "clear" },
  danger: { background: "dangerTint", foreground: "danger", border: "dangerBorder" },
  disabled: { background: "card", foreground: "secondary", border: "card" },
} satisfies Record<string, Record<"background" | "foreground" | "border", ColorName>>;

const TALL = { minHeight: sizes.button, borderRadius: radii.button, paddingHorizontal: 20 };
const PILL = { borderRadius: radii.pill, paddingHorizontal: 16 };

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  /** `main` is the yellow of a screen's one main action. */
  look?: Exclude<keyof typeof LOOKS, "disabled">;
  /** A small round button, rather than a tall one. */
  pill?: boolean;
  icon?: IconName;
  busy?: boolean;
  /** Can be pressed again while it is busy. */
  repeatable?: boolean;
}

export function Button({
  label,
  look = "plain",
  pill,
  icon,
  busy,
  repeatable,
  disabled,
  ...props
}: ButtonProps): ReactElement {
  const { background, foreground, border } = LOOKS[disabled ? "disabled" : look];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || (busy && !repeatable)}
      flexDirection="row"
      alignItems="center"
      gap={8}
      maxWidth="100%"
      paddingVertical={6}
      borderWidth={1}
      borderColor={colors[border]}
      backgroundColor={colors[background]}
      {...(pill ? PILL : TALL)}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} size={18} />
      ) : (
        icon && <Icon name={icon} size={18} color={foreground} />
      )}
      <AppText kind="label" fontSize={pill ? 14 : 16} color={`$${foreground}`} textAlign="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  iconColor?: ColorName;
  size?: number;
}

export function IconButton({ icon, label, iconColor = "violet", size = 24, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} alignItems="center" borderRadius={radii.pill} {...props}>
      <Icon name={icon} size={size} color={iconColor} />
    </Touchable>
  );
}
