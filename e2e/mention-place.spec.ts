import { PASSWORD } from "../server/src/testing/members";
import { button, expect, shown, signIn, test } from "./support/fixtures";
import { longArticle } from "./support/samples";
import { filmComments, movement, slowDown, unevenThread, words } from "./support/threads";

const MENTION = "Look here, @anna";

async function scrollUpToEarlier(page) {
  await page.mouse.move(195, 400);
  const earlier = button(page, "Show earlier comments");
  await expect(async () => {
    await page.mouse.wheel(0, -6000);
    await earlier.evaluate((control) => control.scrollIntoView({ block: "center" }));
    await expect(earlier).toBeInViewport({ timeout: 500 });
  }).toPass();
  return earlier;
}

for (const [where, number] of [
  ["first", 1],
  ["deep", 230],
  ["last", 300],
] as const) {
  test(`a mention that is ${where} in a long thread is in its first painted frame, and stays`, async ({
    page,
    community,
  }) => {
    const { anna } = await unevenThread(community, 300, { [number]: MENTION });
    const film = await filmComments(page);
    await signIn(page, anna);
    await page.goto("/");
    await page.getByRole("link", { name: /1 mention/ }).click();
    await slowDown(page);
    await page.getByRole("link", { name: /Look here.*In “/ }).click();
    const frames = await film();
    expect(movement(frames, number)).toBeLessThanOrEqual(1);
    expect(movement(frames, "name")).toBeLessThanOrEqual(1);
    await expect(page.locator("[aria-current=true]")).toBeInViewport({ ratio: 1 });
    expect(await page.getByRole("article").count()).toBeLessThan(25);
  });
}

test("earlier comments move nothing, twice over, and a restart opens the same comment", async ({ page, community }) => {
  const { anna, links } = await unevenThread(community, 300, { 230: MENTION });
  const film = await filmComments(page);
  await signIn(page, anna);
  await page.goto(links[230]);
  await slowDown(page);
  for (const first of [205, 155]) {
    const earlier = await scrollUpToEarlier(page);
    await film();
    await earlier.click();
    await expect(shown(page, `No. ${first - 1}.`)).toBeInViewport();
    expect(movement(await film(), first)).toBeLessThanOrEqual(1);
  }

  // From the stored copy, with the server's answer coming after it, and then with no answer.
  for (const online of [true, false]) {
    if (!online) await page.route("**/api/**", (route) => route.abort());
    await page.reload();
    expect(movement(await film(), 230)).toBeLessThanOrEqual(1);
    await expect(page.locator("[aria-current=true]")).toContainText("No. 230.");
  }
});

test("scrolling up through rows that were never drawn moves them only by the scroll", async ({ page, community }) => {
  const { links } = await unevenThread(community, 120, { 100: MENTION });
  const film = await filmComments(page);
  await page.goto(links[100]);
  await film();
  await page.mouse.move(195, 400);
  for (let step = 0; step < 40; step++) {
    await page.mouse.wheel(0, -200);
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 30))));
  }
  const frames = await film();
  const moves = frames.slice(1).map((frame, index) => {
    const row = Object.keys(frame).find((key) => key in frames[index]);
    return frame[row] - frames[index][row];
  });
  expect(Math.min(...moves)).toBeGreaterThanOrEqual(-1);
  expect(Math.abs(moves.reduce((total, move) => total + move) - 8000)).toBeLessThanOrEqual(2);
});

for (const [what, number, text] of [
  ["a short comment", 60, MENTION],
  ["the end of a very long comment", 60, `${words(4900)} @anna`],
  ["the end of a very long last comment", 90, `${words(4900)} @anna`],
] as const) {
  test(`a name in ${what} is in view, and stays when the fonts arrive late`, async ({ page, community }) => {
    const { anna, links } = await unevenThread(community, 90, { [number]: text });
    const film = await filmComments(page);
    await signIn(page, anna);
    const fonts = [];
    await page.route("**/*.woff2", (route) => void fonts.push(route));
    await page.goto(links[number], { waitUntil: "commit" });
    const before = await film();
    await page.unroute("**/*.woff2");
    for (const route of fonts) await route.continue().catch(() => undefined);
    await page.waitForFunction(() => document.fonts.check("15px InterRegular"));
    const frames = [...before, ...(await film())];
    expect(movement(frames, "name")).toBeLessThanOrEqual(2);
    if (text !== MENTION) expect(movement(frames, number), "the font must change the layout").toBeGreaterThan(20);
  });
}

test("from a mention, the discussion opens at its start, under the whole article", async ({ page, community }) => {
  const { links } = await unevenThread(community, 200, { 150: MENTION }, longArticle(8000));
  const film = await filmComments(page);
  await page.goto(links[150]);
  await slowDown(page);
  await film();
  await button(page, "Go to the discussion").click();
  await expect(shown(page, "No. 1.")).toBeInViewport();
  const frames = await film();
  expect(
    movement(frames.slice(frames.findIndex((frame) => !(150 in frame) && Object.keys(frame).length > 0)), 1),
  ).toBeLessThanOrEqual(1);
  await expect(shown(page, "Comments · 200")).toBeInViewport();
  await expect(button(page, "Show earlier comments")).toHaveCount(0);
  await button(page, "Show the whole article").click();
  await expect(shown(page, "The very end.")).toBeAttached();
  await expect(shown(page, "No. 1.")).not.toBeInViewport();
});

test("a link with a cut-off comment id shows the thread from its start", async ({ page, community }) => {
  const { links } = await unevenThread(community, 80, {});
  const film = await filmComments(page);
  await page.goto(links[70].slice(0, -4));
  expect(movement(await film(), 1)).toBeLessThanOrEqual(1);
  await expect(shown(page, /The linked comment was not found/)).toBeInViewport();
});

test("a guest who signs in from a comment comes back to the same place", async ({ page, community }) => {
  const { anna, links } = await unevenThread(community, 120, { 100: MENTION });
  const film = await filmComments(page);
  await page.goto(links[100]);
  await film();
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, -300);
  const before = (await film()).at(-1);
  await button(page, "Sign in").click();
  await page.getByLabel("Email").fill(anna.address);
  await page.getByLabel("Password").fill(PASSWORD);
  await page.keyboard.press("Enter");
  await expect(page.getByRole("textbox", { name: "Comment" })).toBeVisible();
  expect(movement([before, (await film()).at(-1)], 100)).toBeLessThanOrEqual(1);
});
