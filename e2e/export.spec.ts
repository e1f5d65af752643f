import { readFile } from "node:fs/promises";

import { EXPORTS_PER_HOUR } from "@tenvotes/contract";

import { unzip } from "../server/src/testing/unzip";
import { button, expect, expectAccessible, shown, signIn, test } from "./support/fixtures";

test("Settings downloads an export, and past the hour's limit says when to return", async ({ page, community }) => {
  const anna = await community.join("anna");
  await anna.publish({ body: "Words to take along." });
  await signIn(page, anna);
  await page.goto("/settings");

  for (let count = 0; count < EXPORTS_PER_HOUR; count++) {
    const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Export").click()]);
    expect(download.suggestedFilename()).toMatch(/^tenvotes-anna-[\d-]+\.zip$/);
    expect(Object.values(await unzip(await readFile(await download.path()))).join()).toContain("Words to take along.");
    await expect(shown(page, "Your export is downloaded.")).toBeVisible();
  }
  await button(page, "Export").click();
  await expect(shown(page, /Try again in 60 min/)).toBeVisible();
  await expectAccessible(page);
});
