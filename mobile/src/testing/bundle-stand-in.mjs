import { fileURLToPath } from "node:url";

import { tsImport } from "tsx/esm/api";

const ROOT = new URL("../../../", import.meta.url);

export const STAND_IN_BUNDLE = new URL(".cache/jest/stand-in.js", ROOT);

export default async function bundleStandIn() {
  const { bundle } = await tsImport(new URL("scripts/bundle.ts", ROOT).href, import.meta.url);
  const source = fileURLToPath(new URL("server/src/stand-in/index.ts", ROOT));
  await bundle({ "stand-in": source }, fileURLToPath(new URL(".", STAND_IN_BUNDLE)));
}
