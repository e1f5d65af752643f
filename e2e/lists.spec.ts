import { button, expect, expectAccessible, shown, signIn, tab, test } from "./support/fixtures";

async function scrollTo(page, title) {
  const link = page.getByRole("link", { name: title, exact: true });
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(link).toBeInViewport({ ratio: 1, timeout: 150 });
  }).toPass({ intervals: [50] });
  await page.waitForTimeout(500);
  return link;
}

test("a section keeps its place while another is shown", async ({ page, community }) => {
  const anna = await community.join("anna");
  for (let number = 1; number <= 45; number++) await anna.publish({ title: `Number ${number}` });
  await page.goto("/sections");
  const deep = await scrollTo(page, "Number 15");
  const place = await deep.boundingBox();
  await tab(page, "top").tap();
  await expect(shown(page, /enters top/)).toBeVisible();
  await expect(shown(page, /^Number/)).toHaveCount(0);
  await expectAccessible(page);
  await tab(page, "mid").tap();
  expect(await deep.boundingBox()).toEqual(place);
});

test("Undo puts a favorite back where it was, and the list stays", async ({ page, community }) => {
  const anna = await community.join("anna");
  for (let number = 1; number <= 45; number++)
    await anna.put(`/favorites/${(await anna.publish({ title: `Number ${number}` })).id}`);
  await signIn(page, anna);
  await page.goto("/favorites");
  const deep = await scrollTo(page, "Number 15");
  const place = await deep.boundingBox();
  await deep.locator("..").getByLabel("Remove from favorites").tap();
  await expect(deep).toHaveCount(0);
  await button(page, "Undo").tap();
  await expect.poll(() => deep.boundingBox()).toEqual(place);
  await page.reload();
  await expect(shown(page, /^Number/).first()).toHaveText("Number 45");
});

test("a proxy's error page is not taken for being offline", async ({ page }) => {
  await page.route("**/api/articles*", (route) =>
    route.fulfill({ status: 502, contentType: "text/html", body: "<h1>Bad Gateway</h1>" }),
  );
  // The first section comes with the page.
  await page.goto("/sections?section=top");
  await page.getByRole("tab", { name: "mid" }).tap();
  await expect(shown(page, /The server is unavailable/)).toBeVisible();
  await expect(shown(page, /offline/)).toHaveCount(0);
  await page.unrouteAll();
  await button(page, "Retry").tap();
  await expect(shown(page, "Nothing new yet")).toBeVisible();
});
