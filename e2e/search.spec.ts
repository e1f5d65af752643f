import { button, expect, expectAccessible, shown, signIn, test } from "./support/fixtures";

const DAY = 24 * 3600_000;
const BODY =
  "The kettle had been on since dawn, and nobody in the house could say who had first thought of it. ".repeat(30);

function field(page, name = "Search") {
  return page.getByRole("textbox", { name, exact: true });
}

function link(page, name) {
  return page.getByRole("link", { name, exact: true });
}

test("a guest searches as they type, and Back returns to the same results and place", async ({ page, community }) => {
  const anna = await community.join("anna");
  for (let number = 1; number <= 45; number++) {
    await anna.publish({ title: `Number ${number}`, body: `${BODY}Then we compiled C++.`, tags: ["tea"] });
  }
  await page.goto("/sections");
  await button(page, "Search").tap();
  await expect(field(page)).toBeFocused();
  await expect(link(page, "#tea")).toHaveCount(1);
  await page.keyboard.type("c++ compiling & ", { delay: 60 });
  await expect(page).toHaveURL((url) => url.searchParams.get("q") === "c++ compiling &");
  await expect(shown(page, /^compiled$/).first()).toBeInViewport({ ratio: 1 });
  await expect(field(page)).toBeFocused();

  const deep = link(page, "Number 15");
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(deep).toBeInViewport({ ratio: 1, timeout: 150 });
  }).toPass({ intervals: [50] });
  await page.waitForTimeout(500);
  const place = await deep.boundingBox();
  await deep.tap();
  await expect(page).toHaveURL(/\/article\//);
  await page.goBack();
  await expect.poll(() => deep.boundingBox()).toEqual(place);

  await field(page).fill("kettles c++");
  await expect(link(page, "Number 45")).toBeInViewport();
  await page.reload();
  await expect(field(page)).toHaveValue("kettles c++");
  await expect(link(page, "Number 45")).toBeInViewport();
  await button(page, "Clear").tap();
  await expect(page).toHaveURL(/\/search$/);
  await expect(shown(page, "Most used tags")).toBeVisible();
});

test("mid leads on to the earlier articles, also when it is empty", async ({ page, community }) => {
  const anna = await community.join("anna");
  for (const title of ["Oldest", "Older"]) await anna.publish({ title });
  community.clock.advance(3 * DAY);
  await page.goto("/sections");
  await button(page, "Earlier articles").tap();
  await expect(link(page, /^Old/)).toHaveText(["Older", "Oldest"]);

  await anna.publish({ title: "Old news" });
  await page.goto("/sections");
  await expect(link(page, /^Old/)).toHaveText(["Old news"]);
  await button(page, "Earlier articles").tap();
  await expect(link(page, /^Old/)).toHaveText(["Older", "Oldest"]);
});

test("the tags field suggests the most used tags, and keeps the keyboard", async ({ page, community }, info) => {
  const anna = await community.join("anna");
  await anna.publish({ tags: ["tea", "travel", "cake"] });
  await signIn(page, anna);
  await page.goto("/editor");
  await field(page, "Tags").fill("home, T");
  await expect(button(page, /^Add #/)).toHaveText(["#tea", "#travel"]);
  await expectAccessible(page);
  await page.screenshot({ path: info.outputPath("tags.png") });
  await button(page, "Add #travel").tap();
  await page.keyboard.type("c");
  await button(page, "Add #cake").tap();
  await expect(field(page, "Tags")).toHaveValue("home, travel, cake, ");
});

test("three cards with two lines of title, an opening and tags fit the screen", async ({ page, community }, info) => {
  const anna = await community.join("anna");
  for (let count = 0; count < 4; count++) {
    await anna.publish({
      title: "What a winter of cold tea taught me about patience",
      body: BODY,
      tags: ["tea", "winter", "home"],
    });
  }
  await signIn(page, anna);
  await page.goto("/sections");
  await expect(shown(page, /3 min read/).first()).toBeVisible();
  await page.screenshot({ path: info.outputPath("cards.png") });
  await expect(page.getByRole("img", { name: /^Pluses/ }).nth(2)).toBeInViewport({ ratio: 1 });
});

for (const [locale, width] of [
  ["en-GB", 390],
  ["ru-RU", 320],
] as const) {
  test.describe(`in ${locale} at ${width} px`, () => {
    test.use({ locale, viewport: { width, height: 844 } });

    test("the search screen is accessible and fits", async ({ page, community }, info) => {
      const [writer] = [await community.join("tea_".padEnd(24, "W")), await community.join("teacher")];
      await writer.publish({ title: "על התה", body: "בבוקר שתינו תה קר, ואחר כך ירד גשם. tea ".repeat(9) });
      await writer.publish({
        title: "Зимой под ёлками",
        body: `${"Было холодно и тихо. ".repeat(90)}Мы заварили tea и долго молчали. ${BODY}`,
      });
      await writer.publish({ title: "Teas of the north", body: BODY, tags: ["tea", "tea-".padEnd(30, "ш")] });
      for (const [index, address] of [
        "/search",
        "/search?q=tea",
        "/search?q=none",
        "/earlier",
        "/sections",
      ].entries()) {
        await page.goto(address);
        await expect(page.getByRole("main")).toBeVisible();
        await expect(page.getByRole("progressbar")).toHaveCount(0);
        await expectAccessible(page);
        await page.screenshot({ path: info.outputPath(`${index}.png`) });
      }
    });
  });
}
