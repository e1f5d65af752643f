import type { InputProps } from "@/components/ui/native";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

export const ADDRESS_KEYPAD: InputProps = { ...VERBATIM, inputMode: "email", autoComplete: "email" };
export const USERNAME_KEYPAD: InputProps = { ...VERBATIM, keyboardType: "ascii-capable", autoComplete: "off" };
export const CURRENT_PASSWORD_KEYPAD: InputProps = {
  ...VERBATIM,
  secureTextEntry: true,
  autoComplete: "current-password",
};
export const NEW_PASSWORD_KEYPAD: InputProps = { ...VERBATIM, secureTextEntry: true, autoComplete: "new-password" };
