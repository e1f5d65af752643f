// The specification's acceptance checks. 4 and 10 are in editor.spec.ts, 8 in mail.spec.ts and 11 in drafts.spec.ts.
import { button, expect, shown, signIn, tab, test } from "./support/fixtures";

test("check 1: a new account sees its monster, an empty Home and no way to change the monster", async ({ page }) => {
  await page.goto("/");
  await expect(page).toHaveURL(/\/sections$/);
  await button(page, "Sign in").click();
  await button(page, /Create an account/).click();
  await page.getByLabel("Username").fill("anna");
  await page.getByLabel("Email").fill("anna@example.org");
  await page.getByLabel("Password").fill("a long password");
  await button(page, "Create account").click();
  const monster = page.getByRole("img", { name: "The monster of anna" }).locator("img");
  const firstShowing = await monster.getAttribute("src");
  expect(await monster.evaluate((picture) => picture.naturalWidth)).toBeGreaterThan(0);
  await button(page, "Continue").click();
  await expect(shown(page, "Follow authors to see them here")).toBeVisible();

  await tab(page, "Profile").click();
  await expect(monster).toHaveAttribute("src", firstShowing);
  await button(page, "Settings").click();
  await expect(button(page, "Sign out")).toBeVisible();
  await expect(shown(page, /monster|avatar|photo/i)).toHaveCount(0);
});

test("check 2: ten fast pluses count ten times, and the next is refused", async ({ page, community }) => {
  const article = await (await community.join("anna")).publish();
  await signIn(page, await community.join("boris"));
  await page.goto(`/article/${article.id}`);
  await expect(shown(page, "10 votes left today")).toBeVisible();
  community.faults.delay("POST /api/articles", 300);
  await button(page, /Vote plus/).click({ clickCount: 10 });
  await expect(button(page, "Vote plus, 10 so far")).toBeVisible();
  await expect(shown(page, "0 votes left today")).toBeVisible();
  await button(page, /Vote plus/).click();
  await expect(page.getByRole("alert")).toHaveText("No votes left today");
  await expect(button(page, "Vote plus, 10 so far")).toBeVisible();
});

test("check 3: a second vote on a comment changes nothing", async ({ page, community }) => {
  const anna = await community.join("anna");
  const boris = await community.join("boris");
  const article = await anna.publish();
  await anna.comment(article);
  await signIn(page, boris);
  await page.goto(`/article/${article.id}`);
  await button(page, "Vote up, score 0").click();
  await button(page, "Vote up, score 1").click();
  await expect(page.getByRole("alert")).toHaveText("Already voted");
  await expect(button(page, "Vote up, score 1")).toBeVisible();
  await expect(shown(page, "9 votes left today")).toBeVisible();
  expect((await boris.read("/me")).votesLeft).toBe(9);
});

test("check 5: a comment 20 s after the last is refused with about 40 s to wait", async ({ page, community }) => {
  const anna = await community.join("anna");
  const article = await anna.publish();
  await signIn(page, anna);
  await page.goto(`/article/${article.id}`);
  const box = page.getByRole("textbox", { name: "Comment" });
  await box.fill("First");
  await button(page, "Send").click();
  await expect(page.getByRole("article")).toContainText("First");
  await expect(page.getByRole("timer")).toHaveText(/1:00|0:5\d/);

  community.clock.advance(20_000);
  await box.fill("Second");
  await button(page, "Send").click();
  await expect(page.getByRole("timer")).toHaveText(/again in 0:(40|3\d)/);
  await expect(box).toHaveValue("Second");
  expect((await anna.read(`/articles/${article.id}`)).commentCount).toBe(1);
});

test("check 6: six pluses and six minuses put an article in both top and btm", async ({ page, community }) => {
  const anna = await community.join("anna");
  const article = await anna.publish({ title: "Divisive" });
  await anna.publish({ title: "Unnoticed" });
  await (await community.join("boris")).vote(article, 6);
  await (await community.join("vera")).vote(article, -6);
  await page.goto("/sections");
  await expect(shown(page, "Unnoticed")).toBeVisible();
  for (const section of ["top", "btm"]) {
    await tab(page, section).click();
    await expect(tab(page, section)).toHaveAttribute("aria-selected", "true");
    await expect(shown(page, "Divisive")).toBeVisible();
    await expect(shown(page, "Unnoticed")).toHaveCount(0);
  }
});

test("check 7: a followed author's three articles are read oldest first", async ({ page, community }) => {
  const anna = await community.join("anna");
  await signIn(page, await community.join("boris"));
  await page.goto("/u/anna");
  await button(page, "Follow").click();
  await expect(button(page, "Unfollow")).toBeVisible();
  for (const title of ["Oldest", "Middle", "Newest"]) await anna.publish({ title });

  await page.goto("/");
  await shown(page, "3 unread").click();
  await expect(page.getByRole("heading", { name: "Oldest" })).toBeVisible();
  await button(page, "Back").click();
  await shown(page, "2 unread").click();
  await expect(page.getByRole("heading", { name: "Middle" })).toBeVisible();
  await button(page, "Next unread from this author").click();
  await expect(page.getByRole("heading", { name: "Newest" })).toBeVisible();
  await expect(button(page, "Next unread from this author")).toHaveCount(0);
  await button(page, "Back").click();
  await expect(shown(page, "unread")).toHaveCount(0);
  await shown(page, "anna").click();
  await expect(page).toHaveURL(/\/u\/anna$/);
});

test("check 9: a comment that the article's author deleted reads so for all", async ({ page, community, phoneOf }) => {
  const anna = await community.join("anna");
  const boris = await community.join("boris");
  const article = await anna.publish();
  await boris.comment(article, "Rude words");
  await signIn(page, anna);
  await page.goto(`/article/${article.id}`);
  await button(page, "Delete comment").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await expect(page.getByRole("article")).toHaveText("comment deleted");

  for (const other of [await phoneOf(boris), await phoneOf()]) {
    await other.goto(`/article/${article.id}`);
    await expect(other.getByRole("article")).toHaveText("comment deleted");
  }
});

test("check 12: a ban stops votes, comments and publishing for 24 hours, not reading", async ({
  page,
  community,
  phoneOf,
}) => {
  const anna = await community.join("anna");
  const boris = await community.join("boris");
  const article = await anna.publish({ body: "Still readable." });
  await community.makeModerator("anna");
  await signIn(page, boris);
  await page.goto(`/article/${article.id}`);
  await page.getByRole("textbox", { name: "Comment" }).fill("Too late");

  const moderator = await phoneOf(anna);
  await moderator.goto("/u/boris");
  await button(moderator, "Moderate").click();
  await button(moderator, /^Ban 24 h/).click();
  await expect(shown(moderator, "Banned for 24 hours")).toBeVisible();

  const blocked = shown(page, /^Posting is blocked until \d+ \w+, \d\d:\d\d/);
  await button(page, "Send").click();
  await expect(blocked).toHaveCount(1);
  await button(page, /Vote plus/).click();
  await expect(blocked).toHaveCount(2);
  await page.goto("/editor");
  await expect(blocked).toBeVisible();
  await expect(boris.post("/articles", { title: "No", body: "No" })).rejects.toThrow("banned");

  community.clock.advance(24 * 3_600_000 - 1);
  await page.goto(`/article/${article.id}`);
  await expect(shown(page, "Still readable.")).toBeVisible();
  await expect(blocked).toBeVisible();

  community.clock.advance(1);
  await page.reload();
  await button(page, "Send").click();
  await expect(page.getByRole("article")).toContainText("Too late");
  await button(page, /Vote plus/).click();
  await expect(button(page, "Vote plus, 1 so far")).toBeVisible();
});
