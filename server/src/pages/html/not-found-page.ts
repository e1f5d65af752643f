import { markup } from "../markup";
import { TEXTS } from "../texts";
import type { PageParts } from "./layout";
import { wordmarkBar } from "./parts";

/** It has no text to take a language from. The app then says the same in the reader's. */
export function notFoundPage(): PageParts {
  const { notFound, notFoundHint, toSections } = TEXTS.en;
  return {
    preview: { language: "en", title: notFound, description: notFoundHint },
    data: {},
    bar: wordmarkBar("en"),
    main: markup`<div class="empty"><h1 class="section">${notFound}</h1><p>${notFoundHint}</p><a class="button" href="/sections">${toSections}</a></div>`,
  };
}
