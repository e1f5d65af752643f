import { SERVED_PAGE, type PageData } from "@tenvotes/contract";

import { loadHighlighter } from "@/markdown/highlighter";
import { accountCache } from "@/queries/account-cache";
import { storePageData } from "@/queries/page-data";
import { currentSession } from "@/storage/session-store";
import { fonts } from "@/theme/fonts";

import { servedPage } from "./served-page";
import { swapWhenAligned } from "./swap";

/** The page is readable meanwhile, but its reader may be waiting for a button. */
const LONGEST_PREPARATION_MS = 3000;

/** For the back button a browser shows its old copy of a page, without asking the server. */
function isOldCopy(): boolean {
  const [navigation] = performance.getEntriesByType("navigation") as PerformanceNavigationTiming[];
  return navigation?.type === "back_forward";
}

/**
 * Resolves when the app may be mounted: with the page's data, and with what would otherwise arrive after its first
 * paint. It then stays unseen until it stands where the page does.
 */
export async function beginTakeover(): Promise<void> {
  const page = document.querySelector<HTMLElement>(SERVED_PAGE.content);
  const app = document.getElementById("root");
  if (!page || !app) return;
  const data: PageData = JSON.parse(document.querySelector(SERVED_PAGE.data)?.textContent ?? "{}");
  const stored = storePageData(accountCache.get().client, data, {
    isMember: !!currentSession.get(),
    isOld: isOldCopy(),
  });

  await Promise.race([
    Promise.allSettled([
      stored.ownState,
      document.fonts.load(`1em ${fonts.icons}`),
      page.querySelector("pre span") && loadHighlighter(),
    ]),
    new Promise((resolve) => setTimeout(resolve, LONGEST_PREPARATION_MS)),
  ]);
  // A browser shares the canonical address, which is wrong once the reader goes on to another screen.
  addEventListener("click", () => document.querySelector("link[rel=canonical]")?.remove(), {
    capture: true,
    once: true,
  });
  servedPage.set(scrollY > 0 ? "scrolled" : "shown");
  void swapWhenAligned(page, app).then(stored.release);
}
