import type { Page } from "@playwright/test";

import { crash } from "./support/editor";
import { button, expect, expectAccessible, signIn, test } from "./support/fixtures";
import { words } from "./support/threads";

const LENGTHS = [60, 900, 240, 30, 1400, 410];
const PARAGRAPHS = Array.from({ length: 80 }, (_, index) => `No. ${index}. ${words(LENGTHS[index % LENGTHS.length])}`);
const BODY = [...PARAGRAPHS.slice(0, 10), "## Midway", ...PARAGRAPHS.slice(10)].join("\n\n");

/** The server's page has the same texts until the app takes over. */
function inApp(page: Page, text: RegExp) {
  return page.locator("#root").getByText(text).filter({ visible: true });
}

function paragraph(page: Page, number: number) {
  return inApp(page, new RegExp(`^No\\. ${number}\\. `));
}

async function restAt(page: Page, number: number) {
  await expect(inApp(page, /^Comments · /)).toBeAttached();
  await paragraph(page, number).evaluate((text) => text.scrollIntoView());
  await page.mouse.move(150, 300);
  await page.mouse.wheel(0, 30);
  await page.waitForTimeout(700);
}

/** Opens the address, and gives the paragraph at the top of each painted frame of the app, and where it stood. */
async function framesAt(page: Page, address: string): Promise<string[]> {
  await page.addInitScript(() => {
    window.frames_ = new Set();
    function record() {
      const list = document.querySelector("#root [role=main]")?.firstElementChild;
      const edge = list?.getBoundingClientRect().top;
      const first = [...(list?.querySelectorAll("[dir]") ?? [])].find(
        (text) => /^No\. /.test(text.textContent) && text.getBoundingClientRect().bottom > edge,
      );
      if (first?.checkVisibility({ opacityProperty: true, visibilityProperty: true })) {
        window.frames_.add(/\d+/.exec(first.textContent)[0]);
      }
    }
    // The newest observer is the last thing to run before a paint.
    requestAnimationFrame(function everyFrame() {
      const last = new ResizeObserver(() => [last.disconnect(), record()]);
      last.observe(document.documentElement);
      requestAnimationFrame(everyFrame);
    });
  });
  await page.goto(address);
  await expect(inApp(page, /^Comments · /)).toBeAttached();
  await page.waitForTimeout(700);
  return page.evaluate(() => [...window.frames_]);
}

for (const [whose, body, number] of [
  ["a guest's long", BODY, 46],
  ["a short", PARAGRAPHS.slice(0, 9).join("\n\n") + "[^a]\n\n[^a]: A note.", 4],
] as const) {
  test(`after a crash, ${whose} article has its paragraph in every frame, at any width`, async ({
    page,
    community,
  }) => {
    const article = await (await community.join("boris")).publish({ body: `A claim.[^a]\n\n${body}` });
    const address = `/article/${article.id}`;
    await page.goto(address);
    await restAt(page, number);
    const left = await paragraph(page, number).boundingBox();

    page = await crash(page);
    expect(await framesAt(page, address)).toEqual([`${number}`]);
    expect((await paragraph(page, number).boundingBox()).y).toBeCloseTo(left.y, -0.5);
    await expectAccessible(page);

    for (const width of [320, 600]) {
      page = await crash(page);
      await page.setViewportSize({ width, height: 500 });
      expect(await framesAt(page, address)).toEqual([`${number}`]);
    }

    await button(page, "To the top").click();
    await expect(page.getByRole("heading", { name: "A title" })).toBeInViewport();
    await expect(button(page, "To the top")).toBeHidden();
    expect(await framesAt(await crash(page), address)).toEqual(["0"]);
  });
}

test("Back keeps the place; an edit moves it, a heading's link wins, and finishing ends it", async ({
  page,
  community,
}) => {
  test.slow();
  const boris = await community.join("boris");
  const article = await boris.publish({ title: "On tea", body: BODY });
  const address = `/article/${article.id}`;
  const card = page.getByRole("link", { name: "On tea" });
  await signIn(page, await community.join("anna"));
  await page.goto("/sections");
  const readMark = page.getByRole("img", { name: "Opened before" });
  await expect(page.getByRole("tab", { name: "Sections" })).toBeVisible();
  await expect(readMark).toBeHidden();
  await card.click();
  await restAt(page, 22);
  await paragraph(page, 40).evaluate((text) => text.scrollIntoView());
  await button(page, "Back").click();
  await expect(readMark).toBeVisible();
  await expectAccessible(page);
  await card.click();
  await expect(paragraph(page, 40)).toBeInViewport();

  await restAt(page, 46);
  await boris.patch(`/articles/${article.id}`, { body: `One more.\n\nAnd ${words(2000)}\n\n${BODY}` });
  page = await crash(page);
  expect(await framesAt(page, address)).toEqual(["46"]);

  page = await crash(page);
  expect(await framesAt(page, `${address}#midway`)).toEqual(["10"]);
  await expect(button(page, "To the top")).toBeHidden();

  await inApp(page, /^Comments · /).scrollIntoViewIfNeeded();
  await page.waitForTimeout(700);
  expect(await framesAt(await crash(page), address)).toEqual(["0"]);
});
