import { atomRoute } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { IconButton } from "@/components/ui/button";
import { shareLink } from "@/components/ui/share-link";
import { serverUrl } from "@/config/server-address";

/** Offers the feed of a profile's or a tag's route: a link in a browser, and on a phone the sheet that feed readers are in. */
export function AtomButton({ route, title }: { route: string; title: string }): ReactElement {
  const { t } = useTranslation();
  const url = serverUrl(atomRoute(route));
  const action =
    Platform.OS === "web"
      ? { role: "link" as const, href: url, hrefAttrs: { target: "_blank" } }
      : { onPress: () => void shareLink(title, url) };
  return <IconButton icon="logo-rss" size={20} label={t("feed.atom")} {...action} />;
}
