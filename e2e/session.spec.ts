import { PASSWORD } from "../server/src/testing/members";
import { button, expect, shown, test } from "./support/fixtures";

test("signing in keeps the place in the article and in the list behind it", async ({ page, community }) => {
  const boris = await community.join("boris");
  const body = "A paragraph about tea.\n\n".repeat(60);
  for (let number = 0; number < 12; number++)
    await (await community.join(`author${number}`)).publish({ title: `Story ${number}`, body });
  await page.goto("/sections");
  await expect(shown(page, "Story 11")).toBeVisible();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 5000);
  const card = page.getByRole("link", { name: "Story 0" });
  await card.tap();
  const vote = button(page, /Vote plus/);
  await vote.scrollIntoViewIfNeeded();
  const before = await vote.boundingBox();
  await vote.tap();

  await page.getByLabel("Email").fill(boris.address);
  await page.getByLabel("Password").fill(PASSWORD);
  await button(page, "Sign in").tap();
  await expect(shown(page, "10 votes left today")).toBeVisible();
  expect((await vote.boundingBox()).y).toBeCloseTo(before.y, -1);
  await button(page, "Back").tap();
  await expect(card).toBeInViewport();
});
