import { PASSWORD } from "../server/src/testing/members";
import { button, expect, shown, test } from "./support/fixtures";

const BODY = Array.from({ length: 60 }, (_, number) => `Paragraph ${number} is about tea.`).join("\n\n");

async function signIn(page) {
  await page.getByLabel("Email").fill("boris@example.org");
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await button(page, "Sign in").tap();
}

async function signUp(page) {
  await button(page, "New here? Create an account").tap();
  await page.getByLabel("Username").fill("vera");
  await page.getByLabel("Email").fill("vera@example.org");
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await button(page, "Create account").tap();
  await button(page, "Continue").tap();
}

async function topOf(locator) {
  return (await locator.boundingBox()).y;
}

/** Scrolls to the end of a list, opens its last article, which has a thread, and gives where its card was. */
async function openLastStory(page, community) {
  const boris = await community.join("boris");
  const authors = [];
  for (let number = 0; number < 12; number++) authors.push(await community.join(`author${number}`));
  const article = await authors[0].publish({ title: "Story 0", body: BODY });
  for (const author of authors.slice(1)) {
    await author.publish({ title: `Story by ${author.username}` });
    await author.comment(article, `A remark by ${author.username}.`);
  }
  await page.goto("/sections");
  await expect(shown(page, "Story by author11")).toBeVisible();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 5000);
  const card = page.getByRole("link", { name: "Story 0" });
  await card.tap({ trial: true });
  const cardTop = await topOf(card);
  await card.tap();
  await button(page, /Vote plus/).scrollIntoViewIfNeeded();
  return { boris, article, card, cardTop };
}

const TAPS = {
  "a vote": { control: (page) => button(page, /Vote plus/) },
  "a comment's arrow": { control: (page) => button(page, /^Vote up/).nth(2) },
  "a bookmark": {
    control: (page) => button(page, "Add to favorites"),
    anchor: (page) => shown(page, "Paragraph 30 is about tea."),
    applied: (page) => button(page, "Remove from favorites"),
  },
};

for (const [what, { control, anchor = control, applied }] of Object.entries(TAPS)) {
  for (const enter of [signIn, signUp]) {
    test(`${what} and ${enter.name} keep the place in the article and in the list`, async ({ page, community }) => {
      const { card, cardTop } = await openLastStory(page, community);
      await anchor(page).scrollIntoViewIfNeeded();
      await control(page).tap({ trial: true });
      const before = await topOf(anchor(page));
      await control(page).tap();
      await enter(page);

      await expect(anchor(page)).toBeVisible();
      expect(await topOf(anchor(page))).toBeCloseTo(before, -1);
      await expect(shown(page, "10 votes left today")).toBeVisible();
      if (applied) await expect(applied(page)).toBeVisible();
      await expect(page.getByRole("textbox", { name: "Comment" })).toBeVisible();
      expect(await topOf(anchor(page))).toBeCloseTo(before, -1);
      await button(page, "Back").tap();
      expect(await topOf(card)).toBeCloseTo(cardTop, -1);
    });
  }
}

test("signing in keeps the address of a linked comment", async ({ page, community }) => {
  const anna = await community.join("anna");
  await community.join("boris");
  const article = await anna.publish({ body: BODY });
  const address = `/article/${article.id}?comment=${(await anna.comment(article, "The one.")).id}`;
  await page.goto(address);
  await button(page, "Sign in").tap();
  await signIn(page);
  await expect(page.locator("[aria-current=true]")).toBeInViewport();
  await expect(page).toHaveURL(address);
});

test("two taps open one Sign-in, and the browser's Back forgets the bookmark", async ({ page, community }) => {
  const boris = await community.join("boris");
  await page.goto(`/article/${(await boris.publish()).id}`);
  await button(page, "Add to favorites").evaluate((control) => [control.click(), control.click()]);
  await expect(shown(page, "Welcome back")).toBeVisible();
  await page.goBack();
  await expect(button(page, "Add to favorites")).toBeVisible();
  await page.goForward();
  await signIn(page);
  await expect(page.getByRole("textbox", { name: "Comment" })).toBeVisible();
  expect((await boris.read("/favorites")).items).toEqual([]);
});

test("a link used in another tab leads the first tab back to its place", async ({ page, context, community }) => {
  const { boris } = await openLastStory(page, community);
  const before = await topOf(button(page, /Vote plus/));
  await button(page, "Add to favorites").tap();
  await page.getByLabel("Email").fill(boris.address);
  await button(page, "Email me a link instead").tap();
  await expect(shown(page, /on its way/)).toBeVisible();

  const other = await context.newPage();
  await other.goto(/http\S+token=\S+/.exec((await community.mail.sent()).at(-1).text)[0]);
  await button(other, "Sign in").tap();
  await button(other, "Not now").tap();
  await expect(button(other, "Remove from favorites")).toBeVisible();
  await expect(shown(page, "10 votes left today")).toBeVisible();
  expect(await topOf(button(page, /Vote plus/))).toBeCloseTo(before, -1);
});
