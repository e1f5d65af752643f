import { AccessibilityInfo } from "react-native";

import { observable } from "./observable";

export interface Toast {
  tone: "success" | "warning" | "error" | "info";
  text: string;
  action?: { label: string; onPress: () => void };
}

const MOST_AT_ONCE = 3;
const READING_MS = 4000;
const DECIDING_MS = 8000;

export const toasts = observable<Toast[]>([]);

export function dismissToast(toast: Toast): void {
  toasts.set(toasts.get().filter((shown) => shown !== toast));
}

/** A repeat replaces the toast that already says the same, unless that one still offers an action. */
export function showToast(toast: Toast): void {
  const others = toasts.get().filter((shown) => shown.text !== toast.text || shown.action);
  toasts.set([...others, toast].slice(-MOST_AT_ONCE));
  AccessibilityInfo.announceForAccessibility(toast.text);
  setTimeout(() => dismissToast(toast), toast.action ? DECIDING_MS : READING_MS);
}
