import { PASSWORD } from "../server/src/testing/members";
import { button, expect, shown, signIn, tab, test } from "./support/fixtures";
import { longArticle } from "./support/samples";
import { unevenThread, words } from "./support/threads";

test("a mention is read when its comment is really seen, and Home follows", async ({ page, community, phoneOf }) => {
  const { anna, boris, article, links } = await unevenThread(community, 60, {
    20: "By mail, @anna",
    21: words(1200),
    22: "Further, @anna",
  });
  for (let number = 0; number < 25; number++) await boris.comment(article, "Newer, @anna");
  const home = await phoneOf(anna);
  await home.goto("/");
  await expect(home.getByRole("link", { name: /27 mentions/ })).toBeVisible();

  await signIn(page, anna);
  await page.goto(links[20]);
  await expect(home.getByRole("link", { name: /26 mentions/ })).toBeVisible();
  const further = shown(page, "Further,");
  await expect(further).toBeAttached();
  await expect(further).not.toBeInViewport();

  // Under another screen it comes into view, but nobody sees it.
  const covered = await further.elementHandle();
  await page.locator("[aria-current=true]").getByRole("link", { name: "@anna" }).click();
  await expect(page).toHaveURL(/\/u\/anna$/);
  await covered.evaluate((text) => text.scrollIntoView({ block: "center" }));
  await page.waitForTimeout(1000);
  expect((await anna.read("/notifications")).unreadCount).toBe(26);
  await button(page, "Back").click();
  await expect(home.getByRole("link", { name: /25 mentions/ })).toBeVisible();
});

test("an IME's Enter confirms its word and picks no name", async ({ page, community }) => {
  const article = await (await community.join("anna")).publish();
  await signIn(page, await community.join("boris"));
  await page.goto(`/article/${article.id}`);
  const box = page.getByRole("textbox", { name: "Comment" });
  await box.fill("@");
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Input.imeSetComposition", { text: "an", selectionStart: 2, selectionEnd: 2 });
  await expect(page.getByRole("menuitem")).toHaveText(["anna"]);
  await devTools.send("Input.dispatchKeyEvent", { type: "rawKeyDown", key: "Enter", windowsVirtualKeyCode: 13 });
  await devTools.send("Input.insertText", { text: "an" });
  // Safari's order: the key comes after the composition has ended.
  await devTools.send("Input.dispatchKeyEvent", { type: "rawKeyDown", key: "Enter", windowsVirtualKeyCode: 229 });
  await expect(box).toHaveValue("@an");
  await page.keyboard.press("Enter");
  await expect(box).toHaveValue("@anna ");
});

test("a comment for a just deleted article can be copied after a reload", async ({ page, context, community }) => {
  const anna = await community.join("anna");
  const article = await anna.publish();
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await signIn(page, await community.join("boris"));
  await page.goto(`/article/${article.id}`);
  await page.getByRole("textbox", { name: "Comment" }).fill("Two lines\nof hard-won words");
  await anna.delete(`/articles/${article.id}`);
  await button(page, "Send").click();
  await expect(button(page, "Copy text")).toBeInViewport();
  await page.reload();
  await button(page, "Copy text").click();
  await expect(shown(page, "Text copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("Two lines\nof hard-won words");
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
