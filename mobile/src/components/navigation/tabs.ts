import type { IconName } from "@/theme/icon-names";

export interface AppTab {
  /** The route's file in `app/(tabs)`. */
  route: string;
  label: "home" | "sections" | "favorites" | "profile";
  icon: IconName;
  activeIcon: IconName;
}

export const APP_TABS: AppTab[] = [
  { route: "index", label: "home", icon: "home-outline", activeIcon: "home" },
  { route: "sections", label: "sections", icon: "newspaper-outline", activeIcon: "newspaper" },
  { route: "favorites", label: "favorites", icon: "bookmark-outline", activeIcon: "bookmark" },
  { route: "profile", label: "profile", icon: "person-outline", activeIcon: "person" },
];
