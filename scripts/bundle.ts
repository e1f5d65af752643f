import { build } from "esbuild";

import manifest from "../package.json" with { type: "json" };

/** Writes one script for each program, named by its key. */
export async function bundle(programs: Record<string, string>, outdir: string): Promise<void> {
  await build({
    entryPoints: programs,
    outdir,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: Object.keys(manifest.dependencies),
  });
}

export function bundleServer(outdir: string): Promise<void> {
  return bundle({ tenvotes: "server/src/cli/main.ts" }, outdir);
}
