import { isOpenableLink } from "@tenvotes/contract";
import { openURL } from "expo-linking";
import { Platform, type TextProps } from "react-native";

import { i18n } from "@/i18n";
import { showToast } from "@/utils/toasts";

function open(href: string): void {
  openURL(href).catch(() => showToast({ tone: "error", text: i18n.t("common.linkFailed") }));
}

/** Props that make a Text a link to the outside, or null where the address must not open. */
export function outsideLinkProps(href: string): TextProps | null {
  if (!isOpenableLink(href)) return null;
  // A real anchor lets a browser show, copy and open the address, and tells the other site nothing.
  const anchor = { href, hrefAttrs: { target: "_blank", rel: "noopener noreferrer nofollow" } };
  return { role: "link", ...(Platform.OS === "web" ? anchor : { onPress: () => open(href) }) };
}
