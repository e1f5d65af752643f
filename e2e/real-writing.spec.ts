import { button, expect, expectAccessible, shown, signIn, test } from "./support/fixtures";
import { longArticle, uploadDrawing } from "./support/samples";

function linkedArticle(length) {
  return `[To the end](#итоги) A claim.[^a]\n\n${longArticle(length)}\n\n## Итоги\n\n${"Last words.\n\n".repeat(30)}[^a]: Its source.`;
}

const LINKED = linkedArticle(40_000);

function link(page, name) {
  return page.getByRole("link", { name, exact: true });
}

async function followLinks(page) {
  await link(page, "Footnote 1").click();
  await expect(shown(page, /^Its source/)).toBeInViewport();
  await link(page, "Back to the text").click();
  await expect(link(page, "Footnote 1")).toBeInViewport();
  await link(page, "To the end").click();
  await expect(page.getByRole("heading", { name: "Итоги" })).toBeInViewport();
}

test("footnotes and links to headings move an article, also from its address", async ({ page, community }) => {
  const { id } = await (await community.join("anna")).publish({ body: LINKED });
  await page.goto(`/article/${id}`);
  await followLinks(page);
  await page.goto("/sections");
  await page.goto(`/article/${id}#итоги`);
  await expect(button(page, /Vote plus/)).toBeAttached();
  await expect(page.getByRole("heading", { name: "Итоги" })).toBeInViewport();
});

test("they move Preview too", async ({ page, community }) => {
  await signIn(page, await community.join("anna"));
  await page.goto("/editor");
  // Shorter, because Chromium lays the field out anew for each line that is filled in.
  await page.getByRole("textbox", { name: "Body" }).fill(linkedArticle(8000));
  await shown(page, "Preview").click();
  await followLinks(page);
});

test("links to this community open without loading the app again", async ({ page, community }) => {
  const anna = await community.join("anna");
  const target = await anna.publish({ body: LINKED });
  const { id } = await anna.publish({ body: `[Earlier](${community.origin}/article/${target.id}#итоги)` });
  await anna.post("/comments", { articleId: id, text: `${community.origin}/u/anna` });
  await page.goto(`/article/${id}`);
  await page.evaluate(() => (window.sameLoad = true));
  await link(page, "Earlier").click();
  await expect(page.getByRole("heading", { name: "Итоги" })).toBeInViewport();
  await page.goBack();
  await link(page, `${community.origin}/u/anna`).click();
  await expect(page).toHaveURL(/\/u\/anna$/);
  expect(await page.evaluate(() => window.sameLoad)).toBe(true);
});

test("the highlighter is fetched only for code, and moves nothing when it comes", async ({ page, community }) => {
  const anna = await community.join("anna");
  const prose = await anna.publish({ body: "Only `words`." });
  const code = await anna.publish({ body: '```ts\nconst tea = "green"; // hot\n```\n\nAfter.' });
  const held = [];
  await page.route(/\/highlight-.*\.js$/, (route) => held.push(route));
  await page.goto(`/article/${prose.id}`);
  await expect(button(page, /Vote plus/)).toBeVisible();
  expect(held).toEqual([]);

  await page.goto(`/article/${code.id}`);
  await expect.poll(() => held.length).toBe(1);
  await page.evaluate(() => document.fonts.ready);
  const boxOf = async (text) => Object.values(await shown(page, text).last().boundingBox()).map(Math.round);
  const boxes = () => Promise.all([/^const tea/, "After."].map(boxOf));
  const plain = await boxes();
  await held[0].continue();
  await expect(shown(page, /^"green"$/)).toHaveCSS("color", "rgb(52, 211, 153)");
  expect(await boxes()).toEqual(plain);
});

test("a title, paragraph and comment each take their own direction", async ({ page, community }) => {
  const anna = await community.join("anna");
  const body = "مرحبا بالعالم.[^1]\n\nHello, עולם.\n\n- [x] سلام دنیا\n\n[^1]: הערה";
  const { id } = await anna.publish({ title: "שלום, world", body });
  await anna.post("/comments", { articleId: id, text: "@anna شكرا" });
  await page.goto("/sections");
  await expect(shown(page, "שלום, world")).toHaveCSS("direction", "rtl");
  await page.goto(`/article/${id}`);
  for (const text of ["שלום, world", "مرحبا", "سلام", "شكرا"])
    await expect(shown(page, text)).toHaveCSS("direction", "rtl");
  await expect(shown(page, "Hello")).toHaveCSS("direction", "ltr");
  expect((await page.getByRole("checkbox").boundingBox()).x).toBeGreaterThan(300);
  await expectAccessible(page);
});

test("a table fits where it can, and scrolls rather than break a short word", async ({ page, community }) => {
  const words = "WWW|ЖЮЩ|Шишки|MMMMMMMMMMMM|ширины|`iiiiiiiiiiii`|100%|😀😀|شششش|QUOODOOQ|добродушно|1,000,000";
  const fitting = "|Tea|What it is like|\n|-|-|\n|Green|Grassy and light, best when the water has cooled a little|";
  const body = `${fitting}\n\n|${words}|\n${"|-".repeat(12)}|\n|${words}|`;
  const { id } = await (await community.join("anna")).publish({ body });
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(`/article/${id}`);
  const [fits, scrolls] = [page.getByRole("table").first(), page.getByRole("table").nth(1)];
  expect((await scrolls.boundingBox()).width).toBeGreaterThan(320);
  expect((await fits.boundingBox()).width).toBeLessThanOrEqual(288);
  await page.evaluate(() => document.fonts.ready);
  for (const row of await scrolls.getByRole("row").all()) expect((await row.boundingBox()).height).toBeLessThan(50);
  await expectAccessible(page);
});

test("a very tall picture is cut and opens whole, and one that failed is tried again", async ({ page, community }) => {
  const anna = await community.join("anna");
  const { displayUrl } = await uploadDrawing(community, anna, 300);
  const { id } = await anna.publish({ body: `![Tower](${displayUrl})` });
  await page.setViewportSize({ width: 390, height: 360 });
  await page.route("**/media/**", (route) => route.abort());
  await page.goto(`/article/${id}`);
  await expect(button(page, "Retry")).toBeVisible();
  await page.unrouteAll();
  await button(page, "Retry").click();
  const picture = page.getByAltText("Tower");
  await expect.poll(() => picture.evaluate((image) => image.naturalHeight)).toBe(600);
  expect((await picture.boundingBox()).height).toBe(page.viewportSize().height * 1.5);
  await button(page, /^Open in full: Tower/).click();
  await expect(page.getByRole("dialog").getByAltText("Tower")).toBeInViewport({ ratio: 0.99 });
});
