import type { View } from "react-native";

import { rowAt } from "./row-range";
import type { ScrollAnchor } from "./scroll-anchor";

/** A browser rounds its scroll offset to whole pixels. */
const ROUNDING = 1;

/** What react-native-web lacks of `maintainVisibleContentPosition`. The browsers' own anchoring is not in Safari. */
export class DomAnchor implements ScrollAnchor {
  private scroller = document.createElement("div");
  private firstAnchor = 0;
  private held: { element: Element; top: number; offset: number; height: number } | null = null;
  /** What was asked to be shown is held itself, until the reader acts. */
  private shown: Element | null = null;

  private get content(): HTMLElement {
    return this.scroller.firstElementChild as HTMLElement;
  }

  attach(scroller: HTMLDivElement): () => void {
    this.scroller = scroller;
    // It reports after the layout and before the paint, as when a font arrives.
    const sizes = new ResizeObserver(() => this.settle());
    sizes.observe(this.content);
    scroller.addEventListener("click", this.release, true);
    return () => {
      sizes.disconnect();
      scroller.removeEventListener("click", this.release, true);
    };
  }

  offset = (): number => this.scroller.scrollTop;
  height = (): number => this.scroller.clientHeight;

  topOf = (view: View | Element): number =>
    (view as Element).getBoundingClientRect().top - this.content.getBoundingClientRect().top;

  show = (view: View, above = 0): void => {
    this.content.style.marginBottom = "";
    this.scroller.scrollTop = this.topOf(view) - above;
    this.shown = view as unknown as Element;
    this.remember();
  };

  afterMount(work: () => void): () => void {
    work();
    return () => undefined;
  }

  /** Undoes what the layout has moved since the last call. */
  settle(firstAnchor = this.firstAnchor): void {
    this.restore();
    this.firstAnchor = firstAnchor;
    this.remember();
  }

  private release = (): void => {
    this.shown = null;
    this.remember();
  };

  private restore(): void {
    if (!this.held?.element.isConnected) return;
    const { element, top, offset, height } = this.held;
    const { scrollTop, scrollHeight, clientHeight } = this.scroller;
    const end = scrollHeight - clientHeight;
    // When the content shrinks at its end, the browser has scrolled, not the reader.
    const from = offset > end && scrollTop >= end - ROUNDING ? offset : scrollTop;
    if (Math.abs(from - offset) > ROUNDING || height !== clientHeight) this.shown = null;
    const wanted = from + this.topOf(element) - top;
    if (this.shown && wanted > end + ROUNDING) {
      this.content.style.marginBottom = `${(parseFloat(this.content.style.marginBottom) || 0) + wanted - end}px`;
    }
    if (Math.abs(wanted - scrollTop) > ROUNDING / 2) this.scroller.scrollTop = wanted;
  }

  private remember(): void {
    const offset = this.offset();
    const children = [...this.content.children].slice(this.firstAnchor);
    const firstInView = children[rowAt(children.length, (index) => this.topOf(children[index] as Element), offset + 1)];
    const element = this.shown?.isConnected ? this.shown : firstInView;
    this.held = element ? { element, top: this.topOf(element), offset, height: this.height() } : null;
    // Inside the header, which is one child, only the browser can tell what is being read.
    this.scroller.style.overflowAnchor = element === this.content.firstElementChild ? "auto" : "none";
  }
}
