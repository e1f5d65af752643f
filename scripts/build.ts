// Builds the command and the web app into dist/. The web app is skipped while its sources are unchanged.
import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";

import { bundleServer } from "./bundle";
import { runExpo } from "./expo";
import { writeServiceWorker } from "./service-worker";

const WEB = "dist/web";
const WEB_STAMP = "dist/.web-sources";
const WEB_SOURCES = [
  "package-lock.json",
  "contract/src",
  "scripts/service-worker.ts",
  ...[
    "app",
    "src",
    "public/index.html",
    "service-worker",
    "scripts",
    "app.config.ts",
    "babel.config.js",
    "metro.config.js",
  ].map((part) => `mobile/${part}`),
];

function filesUnder(place: string): string[] {
  if (statSync(place).isFile()) return [place];
  return readdirSync(place).flatMap((name) => filesUnder(path.join(place, name)));
}

function fingerprint(places: string[]): string {
  const hash = createHash("sha256");
  for (const file of places.flatMap(filesUnder).filter((name) => !/\.test\.|[\\/]testing[\\/]/.test(name))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest("hex");
}

function precompress(folder: string): void {
  for (const file of filesUnder(folder).filter((name) => /\.(js|css|html)$/.test(name))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(content));
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
  }
}

async function buildWeb(): Promise<void> {
  const sources = fingerprint(WEB_SOURCES);
  if (existsSync(WEB) && existsSync(WEB_STAMP) && readFileSync(WEB_STAMP, "utf8") === sources) return;
  execSync("npm run --silent assets --workspace mobile", { stdio: "inherit" });
  // Built aside, so that a failed build leaves the last good one.
  const aside = path.resolve(`mobile/.cache/web-${process.pid}`);
  await runExpo(["export", "--platform", "web", "--output-dir", aside]);
  await writeServiceWorker(aside);
  precompress(aside);
  rmSync(WEB, { recursive: true, force: true });
  renameSync(aside, WEB);
  writeFileSync(WEB_STAMP, sources);
}

await bundleServer("dist");
await buildWeb();
