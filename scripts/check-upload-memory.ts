// Sends twenty 12-megapixel photos at once to a new server for each format, then two of each extreme picture
// beside ten photos, and reads the feed meanwhile. An argument keeps the kinds whose name has it.
// Linux only, since the server's peak memory comes from /proc.
import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import type { Sharp } from "sharp";

import { percentile } from "../bench/percentile";
import { bundleServer } from "./bundle";
import { EXTREMES, PHOTOS, turnedPhoto } from "./costly-pictures";
import { startServing } from "./serving";

const MEMORY_LIMIT_MB = 700;
const PROGRAM_FOLDER = ".cache/upload-memory";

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

async function check(name: string, files: Blob[]): Promise<void> {
  const dataDir = mkdtempSync(path.join(tmpdir(), "tenvotes-uploads-"));
  const { origin, pid, stop } = await startServing(`${PROGRAM_FOLDER}/tenvotes.js`, dataDir);
  try {
    const senders = await Promise.all(
      files.map(async (file, index) => ({ file, token: await signUp(origin, `user${index}`) })),
    );
    const start = performance.now();
    const waits = await readUntil(origin, Promise.all(senders.map(({ token, file }) => upload(origin, token, file))));
    const peak = Math.round(
      (Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, "utf8"))?.[1]) * 1024) / 1e6,
    );
    console.log(
      `${name} in ${Math.round((performance.now() - start) / 1000)} s:`,
      `peak ${peak} MB; reads took ${percentile(waits, 0.5)} ms at the median and ${waits.at(-1)} ms at most`,
    );
    assert.ok(peak < MEMORY_LIMIT_MB, `The server took more than ${MEMORY_LIMIT_MB} MB`);
  } finally {
    await stop();
    rmSync(dataDir, { recursive: true });
  }
}

async function fileOf(picture: Promise<Sharp> | Sharp): Promise<Blob> {
  return new Blob([new Uint8Array(await (await picture).toBuffer())]);
}

async function checkEach(kinds: typeof PHOTOS, count: number, beside: Blob[]): Promise<void> {
  for (const [name, make] of Object.entries(kinds)) {
    if (!name.includes(process.argv[2] ?? "")) continue;
    const file = await fileOf(make());
    await check(`${count} × ${name} of ${(file.size / 1024 ** 2).toFixed(1)} MB`, [
      ...Array(count).fill(file),
      ...beside,
    ]);
  }
}

await bundleServer(PROGRAM_FOLDER);
await checkEach(PHOTOS, 20, []);
await checkEach(EXTREMES, 2, Array(10).fill(await fileOf(turnedPhoto())));
