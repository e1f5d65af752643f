import "tsx/cjs";

import { APP_LINK_PATHS, PRODUCT_NAME } from "@tenvotes/contract";
import { colors } from "@tenvotes/contract/tokens";
import type { ExpoConfig } from "expo/config";

const APP_ID = process.env.TENVOTES_APP_ID ?? "org.tenvotes.app";
const server = new URL(process.env.TENVOTES_SERVER_URL ?? "http://localhost:8080");

/** Both systems verify a domain only over https, on its usual port. */
const hasAppLinks = server.protocol === "https:" && server.port === "";
const linkFilter = {
  action: "VIEW",
  autoVerify: true,
  category: ["BROWSABLE", "DEFAULT"],
  data: APP_LINK_PATHS.map((path) => ({
    scheme: "https",
    host: server.hostname,
    ...(path.endsWith("*") ? { pathPrefix: path.slice(0, -1) } : { path }),
  })),
};

const config: ExpoConfig = {
  name: PRODUCT_NAME,
  slug: "tenvotes",
  scheme: "tenvotes",
  version: "0.1.0",
  userInterfaceStyle: "dark",
  backgroundColor: colors.page,
  icon: "./assets/generated/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: hasAppLinks ? [`applinks:${server.hostname}`] : undefined,
  },
  android: {
    package: APP_ID,
    intentFilters: hasAppLinks ? [linkFilter] : undefined,
    adaptiveIcon: { foregroundImage: "./assets/generated/mark.png", backgroundColor: colors.brand },
    // Expo's template asks for these. Pictures come through the system picker, which needs none.
    blockedPermissions: ["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW", "VIBRATE"].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: "single", favicon: "./assets/generated/icon.png", themeColor: colors.topBar },
  extra: { serverOrigin: server.origin },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose pictures for your articles.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-splash-screen", { image: "./assets/generated/mark.png", imageWidth: 240, backgroundColor: colors.topBar }],
    ["expo-localization", { supportedLocales: ["en", "ru"] }],
  ],
};

export default config;
