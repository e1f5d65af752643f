// Sends twenty 12-megapixel photos at once to a new server for each format, and reads the feed meanwhile.
// Linux only, since the server's peak memory comes from /proc.
import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import sharp, { type Sharp } from "sharp";

import { bundleServer } from "./bundle";
import { startServing } from "./serving";

const UPLOADS = 20;
const MEMORY_LIMIT_MB = 700;
const PROGRAM_FOLDER = ".cache/upload-memory";

/** Each is 5 to 10 MB. A progressive JPEG with full colour is the dearest to decode. */
const FORMATS: Record<string, (photo: Sharp) => Sharp> = {
  JPEG: (photo) => photo.jpeg({ quality: 95 }),
  "turned progressive JPEG": (photo) =>
    photo.withMetadata({ orientation: 6 }).jpeg({ quality: 92, progressive: true, chromaSubsampling: "4:4:4" }),
  "interlaced PNG": (photo) => photo.threshold(128, { greyscale: false }).ensureAlpha().png({ progressive: true }),
  WebP: (photo) => photo.webp({ quality: 95, effort: 0 }),
};

async function grainyPhoto(): Promise<Buffer> {
  const noise = { type: "gaussian", mean: 128, sigma: 40 } as const;
  const grain = sharp({ create: { width: 1600, height: 1200, channels: 3, background: "grey", noise } });
  return sharp(await grain.png().toBuffer())
    .resize(4000, 3000)
    .tiff({ compression: "none" })
    .toBuffer();
}

async function signUp(origin: string, username: string): Promise<string> {
  const body = JSON.stringify({ username, email: `${username}@example.org`, password: "a long password" });
  const headers = { "content-type": "application/json" };
  return (await (await fetch(`${origin}/api/auth/signup`, { method: "POST", headers, body })).json()).token;
}

async function upload(origin: string, token: string, file: Blob): Promise<void> {
  const body = new FormData();
  body.set("file", file, "photo");
  const headers = { authorization: `Bearer ${token}` };
  const answer = await fetch(`${origin}/api/images`, { method: "POST", headers, body });
  assert.equal(answer.status, 201, await answer.text());
}

/** Gives the milliseconds that each read took, from the fastest. */
async function readUntil(origin: string, work: Promise<unknown>): Promise<number[]> {
  const waits: number[] = [];
  while (!(await Promise.race([work, sleep(20)]))) {
    const start = performance.now();
    assert.ok((await (await fetch(`${origin}/api/articles`)).json()).items);
    waits.push(Math.round(performance.now() - start));
  }
  return waits.sort((a, b) => a - b);
}

async function check(name: string, file: Blob): Promise<void> {
  const dataDir = mkdtempSync(path.join(tmpdir(), "tenvotes-uploads-"));
  const { origin, pid, stop } = await startServing(`${PROGRAM_FOLDER}/tenvotes.js`, dataDir);
  try {
    const tokens = await Promise.all(Array.from({ length: UPLOADS }, (_, index) => signUp(origin, `user${index}`)));
    const start = performance.now();
    const waits = await readUntil(origin, Promise.all(tokens.map((token) => upload(origin, token, file))));
    const peak = Math.round(Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, "utf8"))?.[1]) / 1024);
    console.log(
      `${UPLOADS} × ${name} of ${(file.size / 1024 ** 2).toFixed(1)} MB in ${Math.round((performance.now() - start) / 1000)} s:`,
      `peak ${peak} MB; reads took ${waits[waits.length >> 1]} ms at the median and ${waits.at(-1)} ms at most`,
    );
    assert.ok(peak < MEMORY_LIMIT_MB, `The server took more than ${MEMORY_LIMIT_MB} MB`);
  } finally {
    await stop();
    rmSync(dataDir, { recursive: true });
  }
}

await bundleServer(PROGRAM_FOLDER);
const photo = await grainyPhoto();
for (const [name, encode] of Object.entries(FORMATS)) {
  await check(name, new Blob([new Uint8Array(await encode(sharp(photo)).toBuffer())]));
}
