import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { brotliCompressSync, brotliDecompressSync } from "node:zlib";

import { expect, test } from "vitest";

import { outcome } from "../testing/client";
import { openCommunity } from "../testing/community";
import { scratchFolder } from "../testing/storage";

const PAGE = "<!doctype html><title>App</title>";
const SCRIPT = "/_expo/static/js/web/[id]-1a2b.js";

async function openWithWeb() {
  const webRoot = await scratchFolder();
  for (const [path, text] of [
    ["index.html", PAGE],
    [SCRIPT, "start()"],
  ]) {
    await mkdir(dirname(join(webRoot, path)), { recursive: true });
    await writeFile(join(webRoot, path), text);
    await writeFile(join(webRoot, `${path}.br`), brotliCompressSync(text));
  }
  return (await openCommunity({ webRoot })).guest;
}

test("every screen's address gets the app's page, which is never cached unchecked", async () => {
  const guest = await openWithWeb();
  const tags = ["node.js", ".net", "c%23", "a..b", encodeURIComponent("чай")];
  for (const path of ["/", "/link?token=a", "/article/1/", "/apiary", ...tags.map((tag) => `/tag/${tag}`)]) {
    expect(await guest.send("GET", path), path).toMatchObject({
      status: 200,
      body: PAGE,
      headers: { "cache-control": "no-cache" },
    });
  }
});

test("a hashed file is sent compressed and cached for good", async () => {
  const guest = await openWithWeb();
  const { headers, bytes } = await guest.send("GET", encodeURI(SCRIPT), undefined, { "accept-encoding": "gzip, br" });
  expect(headers).toMatchObject({ "content-encoding": "br", "cache-control": "public, max-age=31536000, immutable" });
  expect(headers["content-type"]).toContain("javascript");
  expect(brotliDecompressSync(bytes).toString()).toBe("start()");
});

test("a missing file, call or picture is not found", async () => {
  const guest = await openWithWeb();
  for (const path of [
    "/_expo/static/js/old.js",
    "/assets/old.png",
    "/api/none",
    "/api",
    "/media/none.jpg",
    "/media/..%2Ftenvotes.sqlite",
  ]) {
    expect(await outcome(guest.send("GET", path)), path).toBe("404 not_found");
  }
  expect(await outcome(guest.send("POST", "/tag/tea"))).toBe("404 not_found");
});

test("the content policy names no other origin and does not force https", async () => {
  const { headers } = await (await openWithWeb()).send("GET", "/");
  expect(headers["content-security-policy"]).toContain("default-src 'self'");
  expect(headers["content-security-policy"]).not.toMatch(/https?:|\*|unsafe-eval|upgrade-insecure/);
  expect(headers).not.toHaveProperty("strict-transport-security");
});

test("a page on another origin may call with a bearer token", async () => {
  const guest = await openWithWeb();
  const { status, headers } = await guest.send("OPTIONS", "/api/me", undefined, {
    origin: "http://localhost:8081",
    "access-control-request-method": "PATCH",
    "access-control-request-headers": "authorization,idempotency-key",
  });
  expect(status).toBe(204);
  expect(headers).toMatchObject({
    "access-control-allow-origin": "*",
    "access-control-allow-methods": expect.stringContaining("PATCH"),
    "access-control-allow-headers": "authorization,idempotency-key",
  });
});
