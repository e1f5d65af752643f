import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";

import { i18n } from "@/i18n";
import { showToast } from "@/utils/toasts";

/** Opens the system's share sheet. Most browsers have none, so there the link is copied. */
export async function shareLink(title: string, url: string): Promise<void> {
  if (Platform.OS === "web") {
    const copied = await setStringAsync(url);
    showToast(copied ? { tone: "success", text: i18n.t("article.linkCopied") } : { tone: "info", text: url });
    return;
  }
  // Android ignores `url`.
  await Share.share(Platform.OS === "ios" ? { title, url } : { title, message: url });
}
