import type { Locator, Page } from "@playwright/test";

import { button, expect, shown, signIn, test } from "./support/fixtures";

/** Taps the control, and then whatever `target` has appeared, before a timer of the page can run. */
async function tapTwice(page: Page, control: Locator, target: () => Promise<{ x: number; y: number }>) {
  await control.waitFor();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await control.dispatchEvent("click");
  await page.clock.runFor(300);
  const { x, y } = await target();
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

async function middleOf(control: Locator) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test.beforeEach(({ page }) => page.clock.install());

for (const [name, target] of [
  ["its destructive answer", (page) => middleOf(button(page, "Delete for good"))],
  ["Cancel", (page) => middleOf(button(page, "Cancel"))],
  ["the backdrop", async () => ({ x: 200, y: 100 })],
]) {
  test(`a second tap on ${name} neither answers nor closes a question`, async ({ page, community }) => {
    const anna = await community.join("anna");
    await signIn(page, anna);
    await page.goto("/settings");
    await tapTwice(page, button(page, "Delete account"), () => target(page));
    await expect(button(page, "Delete for good")).toBeEnabled();
    expect((await anna.read("/me")).username).toBe("anna");
    await button(page, "Cancel").tap();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  });
}

test("a second tap does not close the toast that the first one brought", async ({ page, community }) => {
  const anna = await community.join("anna");
  await anna.put(`/favorites/${(await anna.publish({ title: "On tea" })).id}`);
  await signIn(page, anna);
  await page.goto("/favorites");
  await tapTwice(page, button(page, "Remove from favorites"), () => middleOf(button(page, "Close")));
  await button(page, "Undo").tap();
  await expect(shown(page, "On tea")).toBeVisible();
});

test("a toast in the editor covers none of its controls", async ({ page, community }) => {
  await signIn(page, await community.join("anna"));
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/editor");
  await page.getByLabel("Body").fill("A long sentence. ".repeat(20));
  await page.getByLabel("Body").fill("Gone");
  await button(page, "Earlier versions").tap();
  await button(page, "Restore").tap();
  await expect(button(page, "Undo")).toBeEnabled();
  const covered = await page.locator("button, textarea, input").evaluateAll((controls) =>
    controls
      .filter((control) => {
        const { x, y, width, height } = control.getBoundingClientRect();
        return !control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      })
      .map((control) => control.ariaLabel ?? control.textContent),
  );
  expect(covered).toEqual([]);
});
