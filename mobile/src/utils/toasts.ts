import { AccessibilityInfo } from "react-native";

import { observable } from "./observable";
import { randomId } from "./random-id";

export interface Toast {
  tone: "success" | "warning" | "error" | "info";
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface ShownToast extends Toast {
  id: string;
}

const MOST_AT_ONCE = 3;
const READING_MS = 4000;
const DECIDING_MS = 8000;

export const toasts = observable<ShownToast[]>([]);

export function dismissToast(id: string): void {
  toasts.set(toasts.get().filter((shown) => shown.id !== id));
}

/** A repeat replaces the toast that already says the same, unless that one still offers an action. */
export function showToast(toast: Toast): void {
  const id = randomId();
  const others = toasts.get().filter((shown) => shown.text !== toast.text || shown.action);
  toasts.set([...others, { ...toast, id }].slice(-MOST_AT_ONCE));
  AccessibilityInfo.announceForAccessibility(toast.text);
  setTimeout(() => dismissToast(id), toast.action ? DECIDING_MS : READING_MS);
}
