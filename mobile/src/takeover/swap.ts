import { currentSession } from "@/storage/session-store";

import { servedPage } from "./served-page";
import { align, twinsInView } from "./twins";

/** A fling cannot be handed from one scroller to another, so the app waits until the page has been still this long. */
const REST_MS = 150;
/** An app that has drawn nothing new for this long will not match the page: the article may have changed. */
const GIVE_UP_MS = 1000;
/** Lists move their rows after measuring them. */
const ALIGNED_FRAMES = 3;

function nextFrame(): Promise<unknown> {
  return new Promise(requestAnimationFrame);
}

/** Gives the function that says whether the reader has let go of the page. */
function watchReader(page: Element, signal: AbortSignal): () => boolean {
  let scrolledAt = scrollY > 0 ? performance.now() : -Infinity;
  function onScroll(): void {
    scrolledAt = performance.now();
    if (scrollY > 0) servedPage.set("scrolled");
  }
  addEventListener("scroll", onScroll, { signal });
  return () => !page.hasAttribute("data-held") && performance.now() - scrolledAt > REST_MS;
}

/** A guest's `/` is on its way to the sections. */
function hasScreen(app: Element): boolean {
  return app.querySelector("[role=main]") !== null && (location.pathname !== "/" || currentSession.get() !== null);
}

/** A thread is transparent until it stands at its linked comment. */
function isPainted(element: Element | undefined): boolean {
  return element !== undefined && element.checkVisibility?.({ opacityProperty: true }) !== false;
}

/**
 * Shows the app in the very task that drew it. A scroll that began during that task is only reported with the next
 * frame, before its paint, so until then the page can come back.
 */
async function swapUnlessScrolled(page: HTMLElement, app: HTMLElement): Promise<boolean> {
  document.body.style.paddingBottom = `${page.offsetHeight}px`;
  page.remove();
  await nextFrame();
  const hasScrolled = scrollY > 0;
  if (hasScrolled) app.before(page);
  document.body.style.paddingBottom = "";
  return !hasScrolled;
}

/** Removes the page, which shows the app, once the reader would see nothing move. */
export async function swapWhenAligned(page: HTMLElement, app: HTMLElement): Promise<void> {
  const watching = new AbortController();
  const isAtRest = watchReader(page, watching.signal);
  let changedAt = performance.now();
  let onChange: (value?: unknown) => void;
  const changes = new MutationObserver(() => {
    changedAt = performance.now();
    if (servedPage.get() === "shown") onChange();
  });
  changes.observe(app, { childList: true, subtree: true });

  for (let alignedFrames = 0; alignedFrames < ALIGNED_FRAMES;) {
    await Promise.race([nextFrame(), new Promise((resolve) => (onChange = resolve))]);
    if (!isAtRest() || !hasScreen(app)) {
      alignedFrames = 0;
      continue;
    }
    const isScrolled = servedPage.get() === "scrolled";
    // At the top, the first part tells: a text that opens at a comment is folded after it.
    const twins = twinsInView(page, app).slice(0, isScrolled ? undefined : 1);
    const isDrawn = twins.every(({ drawn }) => isPainted(drawn));
    const isStuck = performance.now() - changedAt > GIVE_UP_MS && !app.querySelector("[role=progressbar]");
    if (isScrolled) alignedFrames = (align(twins, app) && isDrawn) || isStuck ? alignedFrames + 1 : 0;
    else if ((isDrawn || isStuck) && (await swapUnlessScrolled(page, app))) break;
  }

  page.remove();
  changes.disconnect();
  watching.abort();
  servedPage.set("gone");
}
