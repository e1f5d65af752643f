import sharp from "sharp";

import { button, expect, expectAccessible, shown, signIn, tab, test } from "./support/fixtures";
import { longArticle, uploadDrawing } from "./support/samples";

test("an ordinary article of 50,000 characters is shown in full", async ({ page, community }) => {
  const article = await (await community.join("anna")).publish({ body: longArticle(50_000) });
  await page.goto(`/article/${article.id}`);
  await expect(shown(page, "The very end.")).toBeAttached();
  await expect(page.getByRole("table")).toHaveCount(article.body.split("| Kind").length - 1);
  await expect(shown(page, /too complex/)).toHaveCount(0);
});

test("no markdown runs script, loads from elsewhere or blanks the screen", async ({ page, community }) => {
  const anna = await community.join("anna");
  const bodies = [
    `<script>document.title="ran"</script><img src="https://example.org/t.png" onerror="document.title='ran'">`,
    `![tracker](https://example.org/t.png) ![](//example.org/t.png) ![inline](data:image/png;base64,AAAA)`,
    `[a](javascript:document.title='ran') [b](tenvotes://link) [c](/api/me) <ftp://example.org>`,
    "*".repeat(49_000),
    `${">".repeat(20_000)} deep`,
    `${"- ".repeat(10_000)}deep`,
    `${"*a **a ".repeat(3000)}b${" a** a*".repeat(3000)}`,
    "[".repeat(49_000),
    `${"|a".repeat(250)}\n${"|-".repeat(250)}\n${"b\n".repeat(250)}\n`.repeat(30),
    "a\n\n".repeat(16_000),
  ];
  for (const body of bodies) {
    const article = await anna.publish({ body: `${body}\n\nThe very end.` });
    await page.goto(`/article/${article.id}`);
    await expect(button(page, /Vote plus/)).toBeAttached({ timeout: 60_000 });
    expect(await page.locator("#root").textContent()).toContain("The very end.");
    expect(await page.title()).toBe("A title · Tenvotes");
    await expect(page.locator("a:not([href^='https://'])")).toHaveCount(0);
  }
});

test("dark lines on transparency show, and a nested list under a picture wraps", async ({ page, community }) => {
  const anna = await community.join("anna");
  const { displayUrl } = await uploadDrawing(community, anna);
  const item = "word ".repeat(40);
  const article = await anna.publish({
    body: `![Lines](${displayUrl})\n- ${item}\n  - ${item}\n    - ${"x".repeat(200)}`,
  });
  const errors = [];
  page.on("console", (line) => line.type() === "error" && errors.push(line.text()));
  await page.goto(`/article/${article.id}`);

  async function expectLinesOnWhite(picture) {
    await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
    const { data, info } = await sharp(await picture.screenshot())
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const shadeAt = (depth) => data[Math.floor(info.height * depth) * info.width + 100];
    expect(shadeAt(0.2) - shadeAt(0.5)).toBeGreaterThan(200);
  }

  await expectLinesOnWhite(page.getByAltText("Lines"));
  await expectAccessible(page);
  await button(page, /^Open in full: Lines/).click();
  await expectLinesOnWhite(page.getByRole("dialog").getByAltText("Lines"));
  expect(errors).toEqual([]);
});

test("a tag leads to its feed, whatever its characters and however й was typed", async ({ page, community }) => {
  const anna = await community.join("anna");
  await anna.publish({ title: "Composed", tags: ["чай", "c++", "c#", "node.js"] });
  await anna.publish({ title: "Decomposed", tags: ["#Чаи\u0306"] });
  for (const tag of ["c++", "c#", "node.js", "чай"]) {
    await page.goto("/sections");
    await page
      .getByRole("link", { name: `#${tag}`, exact: true })
      .first()
      .click();
    await expect(page.getByRole("heading", { name: `#${tag}`, exact: true })).toBeVisible();
    await page.reload();
    await expect(page.getByRole("heading", { name: `#${tag}`, exact: true })).toBeVisible();
    await expect(shown(page, /^Composed/)).toBeVisible();
  }
  await expect(shown(page, "Decomposed")).toBeVisible();
});

test("a long list pages, keeps its place after an article, and refreshes when pulled", async ({ page, community }) => {
  const anna = await community.join("anna");
  for (let number = 1; number <= 90; number++) await anna.publish({ title: `Number ${number}.` });
  await page.goto("/sections");
  await page.mouse.move(195, 400);
  const deep = page.getByRole("link", { name: "Number 8.", exact: true });
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(deep).toBeInViewport({ ratio: 1, timeout: 100 });
  }).toPass({ intervals: [50] });
  await page.waitForTimeout(500);
  await deep.scrollIntoViewIfNeeded();
  const place = await deep.boundingBox();
  await deep.click();
  await expect(shown(page, "Some words.")).toBeVisible();
  await page.goBack();
  await expect.poll(() => deep.boundingBox()).toEqual(place);

  await anna.publish({ title: "Fresh" });
  await page.mouse.wheel(0, -100_000);
  await expect(shown(page, "Number 90.")).toBeInViewport();
  const device = await page.context().newCDPSession(page);
  for (const [type, y] of [["touchStart", 250], ["touchMove", 300], ["touchMove", 450], ["touchEnd"]]) {
    await device.send("Input.dispatchTouchEvent", { type, touchPoints: y ? [{ x: 200, y }] : [] });
  }
  await expect(shown(page, "Fresh")).toBeInViewport();
});

test("a favorite is removed by a swipe or a button, and can be put back", async ({ page, community }) => {
  const anna = await community.join("anna");
  const boris = await community.join("boris");
  await boris.put(`/favorites/${(await anna.publish({ title: "Kept earlier" })).id}`);
  await anna.publish({ title: "Kept now" });
  await signIn(page, boris);
  await page.goto("/sections");
  await shown(page, "Kept now").click();
  await button(page, "Add to favorites").click();
  await expect(button(page, "Remove from favorites")).toBeEnabled();
  await button(page, "Back").click();
  await tab(page, "Favorites").click();
  await page.waitForResponse(/parts-/);

  await expect(async () => {
    const { y } = await shown(page, "Kept now").boundingBox();
    await page.mouse.move(330, y + 10);
    await page.mouse.down();
    await page.mouse.move(60, y + 10, { steps: 12 });
    await page.mouse.up();
    await expect(shown(page, "Kept now")).toHaveCount(0, { timeout: 4000 });
  }).toPass({ timeout: 30_000 });
  await expect(page).toHaveURL(/\/favorites$/);
  await button(page, "Undo").click();
  await expect(shown(page, "Kept now")).toBeVisible();

  await button(page, "Remove from favorites").first().click();
  await expect.poll(async () => (await boris.read("/favorites")).items.length).toBe(1);
});

test("offline, what was seen stays readable, and writes are refused rather than queued", async ({
  page,
  community,
  context,
}) => {
  const anna = await community.join("anna");
  const boris = await community.join("boris");
  const article = await anna.publish({ title: "Seen before" });
  await signIn(page, boris);
  await page.goto("/sections");
  await shown(page, "Seen before").click();
  await expect(shown(page, "10 votes left today")).toBeVisible();
  await button(page, "Back").click();

  await context.setOffline(true);
  await shown(page, "Seen before").click();
  await expect(shown(page, "Some words.")).toBeVisible();
  await button(page, /Vote plus/).click();
  await page.getByRole("textbox", { name: "Comment" }).fill("Unsent");
  await button(page, "Send").click();
  await expect.poll(() => shown(page, "You're offline").count()).toBeGreaterThanOrEqual(2);

  await context.setOffline(false);
  await page.reload();
  await expect(page.getByRole("textbox", { name: "Comment" })).toHaveValue("Unsent");
  expect(await boris.read(`/articles/${article.id}`)).toMatchObject({ plus: 0, commentCount: 0 });
});
