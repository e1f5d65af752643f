import { expect, type Page } from "@playwright/test";

/** Keeps the app's script from arriving. Gives the function that lets it through. */
export async function holdScript(page: Page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route("**/_expo/**/entry-*.js", (route) => released.then(() => route.continue()));
  return () => release();
}

/** Opens a page whose script is held, and waits until it has its fonts. */
export async function openServed(page: Page, address: string) {
  await page.goto(address, { waitUntil: "commit" });
  await page.waitForFunction(() => document.readyState !== "loading" && document.querySelector(".served").offsetHeight);
  await page.waitForFunction(() => [...document.fonts].every(({ status }) => status !== "loading"));
}

export function appHasTakenOver(page: Page) {
  return expect(page.locator(".served")).toHaveCount(0, { timeout: 60_000 });
}

/** Makes `goto` and `reload` end once the app has taken over. A test of the server's own page gives `waitUntil`. */
export function waitForAppAfterLoads(page: Page) {
  for (const name of ["goto", "reload"]) {
    const load = page[name].bind(page);
    page[name] = async (...given) => {
      const response = await load(...given);
      if (!given.at(-1)?.waitUntil) await appHasTakenOver(page);
      return response;
    };
  }
}

/** Notes the top of this text in each frame that is painted, or null. Gives the function that ends the film. */
export async function filmText(page: Page, text: string): Promise<() => Promise<(number | null)[]>> {
  await page.evaluate((wanted) => {
    window.tops = [];
    function record() {
      const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
      const painted = { opacityProperty: true, visibilityProperty: true };
      while (walker.nextNode()) {
        const node = walker.currentNode;
        if (!node.data.startsWith(wanted) || !node.parentElement.checkVisibility(painted)) continue;
        const range = new Range();
        range.selectNode(node);
        return window.tops.push(range.getBoundingClientRect().top);
      }
      window.tops.push(null);
    }
    // The newest observer is the last thing to run before a paint.
    requestAnimationFrame(function everyFrame() {
      const last = new ResizeObserver(() => [last.disconnect(), record()]);
      last.observe(document.documentElement);
      requestAnimationFrame(everyFrame);
    });
  }, text);
  return async () => {
    await appHasTakenOver(page);
    await page.waitForTimeout(1000);
    return page.evaluate(() => window.tops);
  };
}

/** Every frame has the text, in one place. */
export function expectStill(tops: (number | null)[]) {
  expect(tops.length).toBeGreaterThan(1);
  expect(tops).not.toContain(null);
  expect(Math.max(...tops) - Math.min(...tops)).toBeLessThanOrEqual(1.5);
}
