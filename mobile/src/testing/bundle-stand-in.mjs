import { fileURLToPath } from "node:url";

import { build } from "esbuild";

import manifest from "../../../package.json" with { type: "json" };

export const STAND_IN_BUNDLE = new URL("../../../.cache/stand-in.mjs", import.meta.url);

export default async function bundleStandIn() {
  await build({
    entryPoints: [fileURLToPath(new URL("../../../server/src/stand-in/index.ts", import.meta.url))],
    outfile: fileURLToPath(STAND_IN_BUNDLE),
    bundle: true,
    platform: "node",
    format: "esm",
    external: Object.keys(manifest.dependencies),
  });
}
