import { button, expect, expectAccessible, shown, signIn, test } from "./support/fixtures";
import { longArticle } from "./support/samples";
import { words } from "./support/threads";

test("a row arrives on Home, leads to the first unseen comment, and clears on every device", async ({
  page,
  community,
  phoneOf,
}) => {
  test.slow();
  const anna = await community.join("anna");
  const boris = await community.join("boris");
  const article = await anna.publish({ title: "On tea", body: longArticle(20_000) });
  let seen;
  for (let number = 0; number < 60; number++) seen = await boris.comment(article, `Old ${number}`);
  await anna.post(`/articles/${article.id}/comments/seen`, { commentId: seen.id });
  await signIn(page, anna);
  await page.goto("/");
  await expect(shown(page, "Follow authors to see them here")).toBeVisible();

  for (let number = 1; number <= 12; number++) await boris.comment(article, `New ${number}. ${words(300)}`);
  const row = page.getByRole("link", { name: /On tea.*new comment/ });
  await expect(row).toContainText("12 new comments", { timeout: 25_000 });
  await expectAccessible(page);
  const other = await phoneOf(anna);
  await other.goto("/");
  await expect(shown(other, "12 new comments")).toBeVisible();

  await row.click();
  await expect(shown(page, /^New 1\./)).toBeInViewport();
  await expect.poll(async () => (await anna.read("/home/comments")).items[0].newCount).toBeLessThan(12);
  await button(page, "Back").click();
  const [{ newCount }] = (await anna.read("/home/comments")).items;
  await expect(row).toContainText(`${newCount} new comments`);

  // The server hears of it only after the author is back on Home.
  let comeBack;
  const isBack = new Promise((resolve) => (comeBack = resolve));
  await page.route("**/comments/seen", (route) => isBack.then(() => route.continue()));
  await row.click();
  await expect(page.locator("[aria-current=true]")).toContainText(`New ${13 - newCount}.`);
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, /^New 12\./)).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await page.waitForTimeout(800);
  await button(page, "Back").click();
  await expect(shown(page, "Follow authors to see them here")).toBeVisible();
  expect(await row.count()).toBe(0);
  comeBack();
  await other.bringToFront();
  await expect(shown(other, /new comment/)).toBeHidden({ timeout: 25_000 });
});
