import type { Page } from "@playwright/test";

import { longArticle } from "./samples";

const LENGTHS = [10, 240, 30, 4980, 90, 700, 12, 12, 2100, 55, 400, 18, 1300];

export function words(length: number) {
  return "Some more words, и ещё немного. ".repeat(160).slice(0, length).trim();
}

/** A long article by boris with comments from one line to 5,000 characters. Each begins "No. <its number>." */
export async function unevenThread(
  community,
  count: number,
  texts: Record<number, string>,
  body = longArticle(40_000),
) {
  const anna = await community.join("anna");
  const boris = await community.join("boris");
  const article = await boris.publish({ body });
  const links = {};
  for (let number = 1; number <= count; number++) {
    const { id } = await boris.comment(
      article,
      `No. ${number}. ${texts[number] ?? words(LENGTHS[number % LENGTHS.length])}`,
    );
    links[number] = `/article/${article.id}?comment=${id}`;
  }
  return { anna, boris, article, links };
}

/** A slow phone on a slow line. */
export async function slowDown(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setCPUThrottlingRate", { rate: 4 });
  await page.route("**/api/articles/**", async (route) => {
    await new Promise((resolve) => setTimeout(resolve, route.request().url().includes("/comments") ? 700 : 200));
    await route.continue();
  });
}

/** The tops of the comments that one frame paints, by their numbers, and of the name in the highlighted one. */
export type Frame = Record<string, number>;

/** Records every frame of every page from now on. Gives the function that takes those with comments in them so far. */
export async function filmComments(page: Page): Promise<() => Promise<Frame[]>> {
  await page.addInitScript(() => {
    window.filmed = [];
    function record() {
      const frame = {};
      const painted = { opacityProperty: true, visibilityProperty: true };
      for (const row of document.querySelectorAll("[role=article]")) {
        const screen = row.closest("[role=main]").firstElementChild.getBoundingClientRect();
        const { top, bottom } = row.getBoundingClientRect();
        if (!row.checkVisibility(painted) || bottom <= screen.top || top >= screen.bottom) continue;
        frame[/No\. (\d+)\./.exec(row.textContent)?.[1]] = top;
        const name = [...row.querySelectorAll("[aria-current=true] [role=link]")].find(
          (link) => link.textContent === "@anna",
        );
        const line = name?.getBoundingClientRect();
        if (line && line.top >= screen.top && line.bottom <= screen.bottom) frame.name = line.top;
      }
      if (Object.keys(frame).length > 0 || window.filmed.length > 0) window.filmed.push(frame);
    }
    // The newest observer is the last thing to run before a paint.
    requestAnimationFrame(function everyFrame() {
      const last = new ResizeObserver(() => [last.disconnect(), record()]);
      last.observe(document.documentElement);
      requestAnimationFrame(everyFrame);
    });
  });
  return async () => {
    await page.waitForFunction(() => window.filmed.length > 0);
    await page.waitForTimeout(1200);
    return page.evaluate(() => window.filmed.splice(0));
  };
}

/** How far something moved over the frames. Infinite if any frame lacks it. */
export function movement(frames: Frame[], key: string | number) {
  const tops = frames.map((frame) => frame[key]);
  return tops.includes(undefined) ? Infinity : Math.max(...tops) - Math.min(...tops);
}
