import { articleRoute, type Article } from "@tenvotes/contract";
import { splitIntoBlocks } from "@tenvotes/contract/markdown";

import { markup, type Markup } from "../markup";
import type { Step } from "../steps";
import { blockHtml } from "./blocks";
import type { TextContext } from "./context";
import { summaryOf, type Summary } from "./summary";

/** Blocks are drawn together until they weigh this much, which takes a few milliseconds. */
const STEP_WEIGHT = 500;

export interface DrawnText extends Summary {
  html: Markup;
}

/** An article's text as HTML, made in steps so that the hardest one holds nobody up. */
export async function drawText(
  article: Article,
  publicUrl: string,
  place: "page" | "feed",
  step: Step,
): Promise<DrawnText> {
  const highlighter =
    place === "page" && /```|~~~/.test(article.body) ? await import("@tenvotes/contract/highlight") : undefined;
  const blocks = await step(() => splitIntoBlocks(article.body));
  const summary = await step(() => summaryOf(article, blocks));
  const context: TextContext = {
    pictures: article.images,
    language: summary.language,
    publicUrl,
    origin: place === "feed" ? publicUrl : "",
    articleUrl: place === "feed" ? publicUrl + articleRoute(article.id) : "",
    highlight: highlighter?.createHighlighter(),
  };

  const drawn: Markup[] = [];
  function drawMore(): void {
    for (let weight = 0, block; weight < STEP_WEIGHT && (block = blocks[drawn.length]); weight += block.weight) {
      drawn.push(blockHtml(block, context));
    }
  }
  while (drawn.length < blocks.length) await step(drawMore);
  return { ...summary, html: markup`${drawn}` };
}
