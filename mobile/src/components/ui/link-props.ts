import { classifyLink, type LinkTarget } from "@tenvotes/contract";
import { openURL } from "expo-linking";
import { router, type Href } from "expo-router";
import { Platform, type GestureResponderEvent, type TextProps } from "react-native";

import { serverUrl } from "@/config/server-address";
import { i18n } from "@/i18n";
import { showToast } from "@/utils/toasts";

function openOutside(url: string): void {
  openURL(url).catch(() => showToast({ tone: "error", text: i18n.t("common.linkFailed") }));
}

/** A real anchor lets a browser show and copy the address, and open it in a new tab. */
function insideProps(href: string, open: () => void): object {
  function onPress(event: GestureResponderEvent & Partial<MouseEvent>): void {
    if (event.ctrlKey || event.metaKey || event.shiftKey) return;
    event.preventDefault();
    open();
  }
  return Platform.OS === "web" ? { href, onPress } : { onPress: open };
}

function outsideProps(href: string): object {
  if (Platform.OS !== "web") return { onPress: () => openOutside(href) };
  return { href, hrefAttrs: { target: "_blank", rel: "noopener noreferrer nofollow" } };
}

function propsOf(target: LinkTarget, onHeading?: (id: string) => void): object | undefined {
  if (target.kind === "outside") return outsideProps(target.url);
  if (target.kind === "page") return insideProps(target.path, () => router.push(target.path as Href));
  if (target.kind === "heading" && onHeading) return insideProps(`#${target.id}`, () => onHeading(target.id));
  return undefined;
}

/** Props that make a Text a link from a user's text, or undefined where the address must not open. */
export function linkProps(href: string, onHeading?: (id: string) => void): TextProps | undefined {
  const props = propsOf(classifyLink(href, serverUrl("")), onHeading);
  return props && { role: "link", ...props };
}
