import { button, expect, signIn, tab, test } from "./support/fixtures";
import { longArticle } from "./support/samples";
import { expectStill, filmText, holdScript, openServed } from "./support/served";

const BODY = [
  "The opening words.",
  "```js\nconst answer = 42;\n```",
  // As ids, these are names that the app's libraries use.
  ...["root", "expo", "process", "react-native-stylesheet"].map((name) => `### ${name}`),
  longArticle(12_000),
  "## Far heading\n\nThe paragraph being read.",
  longArticle(6000),
  "The last words.",
].join("\n\n");

function scrollTo(page, text, block = "center") {
  return page.getByText(text).evaluate((element, block) => element.scrollIntoView({ block }), block);
}

function recordCalls(page) {
  const calls = [];
  page.on(
    "request",
    (request) => /\/api\/(articles|users)(?!.*\/(comments|read))/.test(request.url()) && calls.push(request.url()),
  );
  return calls;
}

async function expectNoJump(page, address, text, block?) {
  const release = await holdScript(page);
  await openServed(page, address);
  if (block) await scrollTo(page, text, block);
  const film = await filmText(page, text);
  release();
  expectStill(await film());
}

for (const width of [390, 1280]) {
  for (const [text, block] of [
    ["The opening words."],
    ["The paragraph being read.", "center"],
    ["The last words.", "start"],
  ]) {
    test(`at ${width} px, "${text}" stays where it was, and is not loaded again`, async ({ page, community }) => {
      const article = await (await community.join("anna")).publish({ body: BODY });
      const calls = recordCalls(page);
      await page.setViewportSize({ width, height: 800 });
      await expectNoJump(page, `/article/${article.id}`, text, block);
      await expect(button(page, "Add to favorites")).toBeVisible();
      expect(calls).toEqual([]);
    });
  }
}

test("a link to a heading or comment wins, unless the reader has scrolled", async ({ phoneOf, community }) => {
  const anna = await community.join("anna");
  const article = await anna.publish({ body: BODY });
  const toComment = `/article/${article.id}?comment=${(await anna.comment(article, "A linked comment.")).id}`;
  await expectNoJump(await phoneOf(), toComment, "The paragraph being read.", "center");
  await expectNoJump(await phoneOf(), `/article/${article.id}#far-heading`, "The last words.", "center");

  const page = await phoneOf();
  for (const [address, text] of [
    [`/article/${article.id}#far-heading`, "Far heading"],
    [toComment, "A linked comment."],
  ]) {
    await page.goto(address);
    await expect(page.getByText(text)).toBeInViewport();
  }
});

test("the app waits for a reader who is still scrolling, and then stands where they stopped", async ({
  page,
  community,
}) => {
  const article = await (await community.join("anna")).publish({ body: BODY });
  const release = await holdScript(page);
  await openServed(page, `/article/${article.id}`);
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, y?) =>
    devTools.send("Input.dispatchTouchEvent", { type, touchPoints: y ? [{ x: 200, y }] : [] });
  await scrollTo(page, "The paragraph being read.");
  await touch("touchStart", 500);
  release();
  for (let y = 480; y >= 300; y -= 20) await touch("touchMove", y);
  await expect(page.locator("#root").getByText("The last words.")).toBeAttached();
  for (let y = 280; y >= 240; y -= 20) await touch("touchMove", y);
  await page.waitForTimeout(1500);
  await expect(page.locator(".served")).toBeVisible();

  const film = await filmText(page, "The paragraph being read.");
  await touch("touchEnd");
  expectStill(await film());
});

test("lists keep their place, and are not loaded again", async ({ phoneOf, community }) => {
  const anna = await community.join("anna");
  for (let number = 1; number <= 20; number++) {
    await anna.publish({
      title: `No. ${number}. ${"More words. ".repeat(number % 7)}`,
      tags: number % 3 ? ["tea"] : [],
    });
  }
  for (const [address, text, block] of [
    ["/", "No. 20."],
    ["/u/ANNA", "No. 20."],
    ["/", "No. 6.", "center"],
    ["/u/ANNA", "No. 9.", "center"],
    ["/tag/tea", "No. 1.", "start"],
  ]) {
    const page = await phoneOf();
    const calls = recordCalls(page);
    await test.step(`${address} ${text}`, () => expectNoJump(page, address, text, block));
    expect(calls).toEqual([]);
    await page.close();
  }
});

test("a member never sees the guests' list at /, and gets their own state with an article", async ({
  page,
  community,
}) => {
  const [anna, boris] = [await community.join("anna"), await community.join("boris")];
  const article = await (await community.join("vera")).publish({ title: "For guests" });
  await anna.put(`/favorites/${article.id}`);
  await anna.put(`/follows/${boris.id}`);
  await signIn(page, anna);
  const release = await holdScript(page);
  await openServed(page, "/");
  const film = await filmText(page, "For guests");
  await expect(page.getByRole("link", { name: "Browse sections" })).toBeVisible();
  release();
  expect(new Set(await film())).toEqual(new Set([null]));
  await expect(tab(page, "Home")).toHaveAttribute("aria-selected", "true");

  await page.goto(`/article/${article.id}`);
  expect(await button(page, "Remove from favorites").isVisible()).toBe(true);
  await page.goto("/u/boris");
  expect(await button(page, "Unfollow").isVisible()).toBe(true);
  await expect(page.getByRole("link", { name: "Atom feed" })).toHaveAttribute("href", /\/u\/boris\/feed\.xml$/);
});
