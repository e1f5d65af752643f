import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { build } from "esbuild";

/** Scripts, styles and fonts, which have a hash in their name. The pictures beside them are the router's, never shown. */
const HASHED_FILE = /^(_expo|assets)\/.*\.(js|css|woff2)$/;
const FIXED_FILES = ["index.html", "favicon.ico", "manifest.webmanifest"];

/** Adds the service worker to a web build, with the list of the files that it stores. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const hashed = readdirSync(folder, { recursive: true, encoding: "utf8" })
    .map((name) => name.replaceAll(path.sep, "/"))
    .filter((name) => HASHED_FILE.test(name))
    .sort();
  const files = [
    // With no revision, what the first screen has loaded is taken from the browser's own cache.
    ...hashed.map((name) => ({ url: `/${name}`, revision: null })),
    ...FIXED_FILES.map((name) => ({
      url: `/${name}`,
      revision: createHash("sha256")
        .update(readFileSync(path.join(folder, name)))
        .digest("hex"),
    })),
  ];
  await build({
    entryPoints: ["mobile/service-worker/index.ts"],
    outfile: path.join(folder, "service-worker.js"),
    bundle: true,
    minify: true,
    target: "es2020",
    define: { RELEASE_FILES: JSON.stringify(files), "process.env.NODE_ENV": '"production"' },
  });
}
