import { expect, test } from "vitest";

import { readSettings } from "../settings";
import { openCommunity } from "../testing/community";

const APPLE = "/.well-known/apple-app-site-association";
const ANDROID = "/.well-known/assetlinks.json";
const FINGERPRINT = Array(32).fill("A1").join(":");

test("without their settings there are no association files", async () => {
  const { guest } = await openCommunity();
  for (const path of [APPLE, ANDROID]) expect((await guest.send("GET", path)).status).toBe(404);
  expect(() => readSettings({ ANDROID_APP_ID: "org.example.blog" })).toThrow("must be set together");
});

test("the association files name the apps in each platform's format", async () => {
  const { guest } = await openCommunity({
    env: {
      APPLE_APP_ID: "ABCDE12345.org.example.blog",
      ANDROID_APP_ID: "org.example.blog",
      ANDROID_CERT_FINGERPRINTS: `${FINGERPRINT.toLowerCase()}, ${FINGERPRINT}`,
    },
  });
  const [{ appIDs, components }] = (await guest.send("GET", APPLE)).body.applinks.details;
  const opensApp = (path: string) => {
    const match = components.find((part) => new RegExp(`^${part["/"].replaceAll("*", ".*")}$`).test(path));
    return match !== undefined && !match.exclude;
  };
  expect(appIDs).toEqual(["ABCDE12345.org.example.blog"]);
  expect(["/article/1", "/link", "/u/anna", "/u/anna/feed.xml", "/media/a.jpg"].filter(opensApp)).toEqual([
    "/article/1",
    "/link",
    "/u/anna",
  ]);
  expect((await guest.send("GET", ANDROID)).body).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "org.example.blog",
        sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
      },
    },
  ]);
});
