import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { IconName } from "@/theme/icon-names";
import { colors, radii, sizes, type ColorName } from "@/theme/tokens";

import { Icon } from "./icon";
import { Tap, type TapProps } from "./tap";
import { Words } from "./words";

const LOOKS = {
  main: { ground: "action", ink: "onAction", edge: "action" },
  brand: { ground: "brand", ink: "heading", edge: "brand" },
  plain: { ground: "row", ink: "heading", edge: "cardRule" },
  quiet: { ground: "clear", ink: "violet", edge: "clear" },
  danger: { ground: "dangerGround", ink: "danger", edge: "dangerBorder" },
  disabled: { ground: "card", ink: "secondary", edge: "card" },
} satisfies Record<string, Record<"ground" | "ink" | "edge", ColorName>>;

interface ButtonProps extends Omit<TapProps, "children"> {
  label: string;
  /** `main` is the yellow of a screen's one main action. */
  look?: Exclude<keyof typeof LOOKS, "disabled">;
  /** A small round button, rather than a tall one. */
  pill?: boolean;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  look = "plain",
  pill,
  icon,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { ground, ink, edge } = LOOKS[disabled ? "disabled" : look];
  return (
    <Tap
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        pill ? styles.pill : styles.tall,
        { backgroundColor: colors[ground], borderColor: colors[edge] },
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} size={18} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Words kind="label" fontSize={pill ? 14 : 16} color={`$${ink}`} textAlign="center">
        {label}
      </Words>
    </Tap>
  );
}

interface IconButtonProps extends Omit<TapProps, "children"> {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color = "violet",
  size = 24,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Tap aria-label={label} style={[styles.icon, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: 8, borderWidth: 1, paddingVertical: 6, maxWidth: "100%" },
  tall: { minHeight: sizes.button, borderRadius: radii.button, paddingHorizontal: 20 },
  pill: { borderRadius: radii.pill, paddingHorizontal: 16 },
  icon: { alignItems: "center", borderRadius: radii.pill },
});
