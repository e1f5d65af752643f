import { writeFile } from "node:fs/promises";
import path from "node:path";

import { PRODUCT_NAME } from "@tenvotes/contract";
import { colors } from "@tenvotes/contract/tokens";

import { WEB_ICONS } from "./app-icons";

export function writeWebManifest(folder: string): Promise<void> {
  const manifest = {
    id: "/",
    name: PRODUCT_NAME,
    short_name: PRODUCT_NAME,
    start_url: "/",
    scope: "/",
    display: "standalone",
    theme_color: colors.topBar,
    background_color: colors.topBar,
    icons: WEB_ICONS.map(({ src, size, purpose }) => ({ src, sizes: `${size}x${size}`, type: "image/png", purpose })),
  };
  return writeFile(path.join(folder, "manifest.webmanifest"), JSON.stringify(manifest));
}
