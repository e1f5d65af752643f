import { setStringAsync } from "expo-clipboard";

import { i18n } from "@/i18n";
import { showToast } from "@/utils/toasts";

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showToast({ tone: copied ? "success" : "error", text: i18n.t(copied ? "drafts.copied" : "drafts.copyFailed") });
}
