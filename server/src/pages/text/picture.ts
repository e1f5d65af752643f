import { LARGE_PICTURE, type Picture } from "@tenvotes/contract";

import { markup, type Markup } from "../markup";
import { TEXTS } from "../texts";
import type { TextContext } from "./context";

/** The size of the copy that a text shows. */
export function shownSize({ width, height }: Picture): { width: number; height: number } {
  const scale = Math.min(1, LARGE_PICTURE.width / width);
  return { width: Math.round(width * scale), height: Math.max(1, Math.round(height * scale)) };
}

/** Its box has the picture's shape before it loads, so that the text under it never jumps. */
export function pictureHtml(picture: Picture, alt: string, { origin, language }: TextContext): Markup {
  const texts = TEXTS[language];
  const { width, height } = shownSize(picture);
  const image = markup`<img src="${origin + picture.displayUrl}" alt="${alt || texts.picture}" width="${width}" height="${height}" loading="lazy" style="aspect-ratio:${picture.width}/${picture.height}">`;
  const hint = picture.isLarge && markup` data-hint="${texts.inColour}"`;
  return markup`<a class="picture" href="${origin + picture.originalUrl}" style="max-width:${width}px"${hint}>${image}</a>`;
}
