import { rmSync } from "node:fs";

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
    // Otherwise the libraries behind an `await import()` would be loaded at the start all the same.
    splitting: true,
    chunkNames: "parts/[name]-[hash]",
    target: "node20",
    external: Object.keys(manifest.dependencies),
  });
}

export function bundleServer(outdir: string): Promise<void> {
  rmSync(`${outdir}/parts`, { recursive: true, force: true });
  return bundle({ tenvotes: "server/src/cli/main.ts" }, outdir);
}
