import { readdirSync } from "node:fs";
import { brotliDecompressSync } from "node:zlib";

import { expect, test } from "vitest";

import { outcome } from "../testing/client";
import { openCommunity } from "../testing/community";
import { APP_PAGE, APP_SCRIPT, fakeWebBuild, openPage } from "../testing/pages";

async function openWithWeb() {
  return (await openCommunity({ webRoot: await fakeWebBuild() })).guest;
}

test("every screen of the app has an address that starts it", async () => {
  const guest = await openWithWeb();
  const screens = readdirSync("mobile/app", { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !/[_+[]/.test(file))
    .map((file) => `/${file.replace(/\(tabs\).|(index)?\.tsx/g, "")}`);
  expect(screens).toContain("/sign-in");
  for (const path of screens) {
    const { status, body } = await guest.send("GET", path);
    expect(status, `${path} belongs in APP_ONLY_SCREENS`).toBe(200);
    expect(body).toContain(APP_SCRIPT);
  }
});

test("a screen of an account or a mailed link is the app's empty page, which is not indexed or cached unchecked", async () => {
  const guest = await openWithWeb();
  for (const path of ["/link?token=a", "/settings/", "/index.html"]) {
    expect(await guest.send("GET", path), path).toMatchObject({
      status: 200,
      body: APP_PAGE,
      headers: { "cache-control": "no-cache", "x-robots-tag": "noindex" },
    });
  }
});

test("pages take the build's links and fonts, and an unknown address starts the app too", async () => {
  const guest = await openWithWeb();
  for (const [path, status] of [
    ["/", 200],
    ["/apiary", 404],
  ]) {
    const page = await openPage(guest, path);
    expect(page.status).toBe(status);
    expect(page.values("script", "data-app")).toContain(APP_SCRIPT);
    expect(page.values("link", "rel")).toContain("manifest");
    expect(page.body).toContain("font-family:InterBold;src:url(/assets/fonts/Inter-Bold.1a2b.woff2)");
  }
});

test("a hashed file is sent compressed and cached for good", async () => {
  const guest = await openWithWeb();
  const { headers, bytes } = await guest.send("GET", encodeURI(APP_SCRIPT), undefined, {
    "accept-encoding": "gzip, br",
  });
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
    "/.well-known/none",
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
  expect(headers["content-security-policy"]).toMatch(/script-src 'self'( 'sha256-[^']+')+;/);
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
