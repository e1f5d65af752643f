import { PASSWORD } from "../server/src/testing/members";
import { button, expect, shown, signIn, tab, test } from "./support/fixtures";
import { longArticle, uploadDrawing } from "./support/samples";

test("a mention deep in a long thread is on screen at the first try, and stays", async ({ page, community }) => {
  const anna = await community.join("anna");
  const boris = await community.join("boris");
  const { displayUrl } = await uploadDrawing(community, boris);
  const article = await boris.publish({ body: `![](${displayUrl})\n\n${longArticle(40_000)}\n\n![](${displayUrl})` });
  for (let number = 1; number <= 300; number++) {
    await boris.comment(
      article,
      number === 280 ? "Look here, @anna" : `Number ${number}. ${"More words. ".repeat(number % 23)}`,
    );
  }
  await signIn(page, anna);
  await page.goto("/");
  await page.getByRole("link", { name: /1 mention/ }).click();
  await page.getByRole("link", { name: /New Look here/ }).click();

  const mention = page.locator("[aria-current=true]");
  await expect(mention).toBeInViewport({ ratio: 1 });
  await page.waitForTimeout(1500);
  await expect(mention).toBeInViewport({ ratio: 1 });
  expect((await anna.read("/notifications")).unreadCount).toBe(0);
  expect(await page.getByRole("article").count()).toBeLessThan(40);

  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, "Number 300.")).toBeInViewport({ timeout: 300 });
  }).toPass();

  await button(page, "Go to the discussion").click();
  await expect(button(page, "Show earlier comments")).toBeInViewport();
  const first = page.getByRole("article").filter({ hasText: /Number 2\d\d\./ });
  const numbers = (await first.allInnerTexts()).map((text) => Number(/Number (\d+)/.exec(text)[1]));
  await button(page, "Show earlier comments").click();
  await expect(shown(page, `Number ${Math.min(...numbers) - 1}.`)).toBeAttached();
  await expect(shown(page, `Number ${Math.min(...numbers)}.`)).toBeInViewport();

  await button(page, "Show the whole article").click();
  await expect(shown(page, "The very end.")).toBeAttached();
  await button(page, "Go to the discussion").click();
  await expect(shown(page, `Number ${Math.min(...numbers) - 50}.`)).toBeInViewport();
});

test("a sent comment is in view at once at the end of a long thread", async ({ page, community }) => {
  const anna = await community.join("anna");
  const article = await anna.publish({ body: longArticle(5000) });
  for (let number = 1; number <= 100; number++) await anna.comment(article, `Number ${number}.`);
  await signIn(page, await community.join("boris"));
  await page.goto(`/article/${article.id}`);
  await page.getByRole("textbox", { name: "Comment" }).fill("Mine, see https://example.org/a_(b).");
  await button(page, "Send").click();
  await expect(shown(page, "Number 100.")).toBeInViewport();
  await expect(page.getByRole("link", { name: "https://example.org/a_(b)", exact: true })).toBeInViewport();
});

test("a name is completed in mid-text by keys or touch, and fast typing lands after it", async ({
  page,
  community,
}) => {
  const anna = await community.join("anna");
  await community.join("annette");
  const article = await anna.publish();
  await signIn(page, await community.join("boris"));
  await page.goto(`/article/${article.id}`);
  const box = page.getByRole("textbox", { name: "Comment" });
  await box.fill("Hi , bye");
  for (const key of ["Home", "ArrowRight", "ArrowRight", "ArrowRight"]) await box.press(key);
  await page.keyboard.type("@an");
  await expect(page.getByRole("menuitem")).toHaveText(["anna", "annette"]);
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await page.keyboard.type("and @");
  await page.getByRole("menuitem", { name: "anna" }).tap();
  await page.keyboard.type("quickly");
  await expect(box).toHaveValue("Hi @annette and @anna quickly, bye");

  await page.reload();
  await expect(box).toHaveValue("Hi @annette and @anna quickly, bye");
  await button(page, "Send").click();
  await page.getByRole("link", { name: "@annette" }).click();
  await expect(page).toHaveURL(/\/u\/annette$/);
});

test("the banner follows reading on another device, withdrawal and a change of account", async ({
  page,
  community,
  phoneOf,
}) => {
  const anna = await community.join("anna");
  const boris = await community.join("boris");
  const article = await boris.publish();
  await signIn(page, anna);
  await page.goto("/");
  await boris.comment(article, "One for @anna");
  const regretted = await boris.comment(article, "Regretted, @anna");
  await expect(page.getByRole("link", { name: /2 mentions/ })).toContainText("Regretted");
  await boris.delete(`/comments/${regretted.id}`);
  await expect(page.getByRole("link", { name: /1 mention/ })).toContainText("One for");

  const tablet = await phoneOf(anna);
  await tablet.goto("/notifications");
  await button(tablet, "Mark all read").click();
  await expect(shown(page, /mention/)).toHaveCount(0);

  await boris.comment(article, "Private to @anna");
  await expect(shown(page, /Private to/)).toBeVisible();
  await tab(page, "Profile").click();
  await button(page, "Settings").click();
  await button(page, "Sign out").click();
  await button(page, "Sign in").click();
  await page.getByLabel("Email").fill(boris.address);
  await page.getByLabel("Password").fill(PASSWORD);
  await page.keyboard.press("Enter");
  await expect(shown(page, "Follow authors to see them here")).toBeVisible();
  await expect(page.getByText(/Private to/)).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Private to|anna@example/);
});
