import type { TextInputProps } from "react-native";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

export const ADDRESS_KEYPAD: TextInputProps = { ...VERBATIM, inputMode: "email", autoComplete: "email" };
export const USERNAME_KEYPAD: TextInputProps = { ...VERBATIM, keyboardType: "ascii-capable", autoComplete: "off" };
export const CURRENT_PASSWORD_KEYPAD: TextInputProps = {
  ...VERBATIM,
  secureTextEntry: true,
  autoComplete: "current-password",
};
export const NEW_PASSWORD_KEYPAD: TextInputProps = { ...VERBATIM, secureTextEntry: true, autoComplete: "new-password" };
