import { SERVED_PAGE } from "@tenvotes/contract";

/** A part of the page, and the same part in the app once that is drawn. */
export interface Twins {
  served: Element;
  drawn: Element | undefined;
}

function isInView(element: Element): boolean {
  const { top, bottom } = element.getBoundingClientRect();
  return bottom > 0 && top < innerHeight;
}

/** The paragraphs, items, table rows and cards that the reader has on the screen. */
export function twinsInView(page: Element, app: Element): Twins[] {
  const drawnTexts = app.querySelectorAll(SERVED_PAGE.textParts);
  const drawnRows = new Map(
    [...app.querySelectorAll<HTMLElement>(SERVED_PAGE.rows)].map((row) => [row.dataset.row, row]),
  );
  return [
    ...[...page.querySelectorAll(SERVED_PAGE.textParts)].map((served, index) => ({ served, drawn: drawnTexts[index] })),
    ...[...page.querySelectorAll<HTMLElement>(SERVED_PAGE.rows)].map((served) => ({
      served,
      drawn: drawnRows.get(served.dataset.row),
    })),
  ].filter(({ served }) => isInView(served));
}

function topOf(element: Element): number {
  return element.getBoundingClientRect().top;
}

function scrollerOf(element: Element | null | undefined): Element | null | undefined {
  const parent = element?.parentElement;
  return !parent || /auto|scroll/.test(getComputedStyle(parent).overflowY) ? parent : scrollerOf(parent);
}

/** Eyes are rarely on the very first line of a screen. */
const READING_LINE = 0.2;

/** Scrolls the app towards where the page is. True if it was there already. */
export function align(twins: Twins[], app: Element): boolean {
  const offLine = ({ served }: Twins): number => Math.abs(topOf(served) - innerHeight * READING_LINE);
  const [read] = twins.filter(({ drawn }) => drawn).sort((a, b) => offLine(a) - offLine(b));
  // A list draws only the rows around its offset, so it first goes about as far as the page has.
  const scroller = scrollerOf(read?.drawn ?? app.querySelector(`${SERVED_PAGE.rows}, ${SERVED_PAGE.textParts}`));
  if (!scroller) return true;
  const distance = read?.drawn ? topOf(read.drawn) - topOf(read.served) : scrollY - scroller.scrollTop;
  if (Math.abs(distance) < 1) return true;
  scroller.scrollTop += distance;
  return false;
}
