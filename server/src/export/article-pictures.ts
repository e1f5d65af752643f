import { existsSync } from "node:fs";
import { join } from "node:path";

import { MEDIA_PATH } from "@tenvotes/contract";
import { listLinks } from "@tenvotes/contract/tidy";

import type { Context } from "../context";
import { mediaDir } from "../data-dir";
import type { ArticleRow, ImageRow } from "../db/tables";
import { isServed } from "../images/access";
import { fileNamesOf, imageIdIn } from "../images/names";
import { picturesOfArticle } from "../images/usage";
import { takeTurn } from "./take-turn";

export interface PictureToExport {
  /** The name by which the text knows it. The file always holds the colour original. */
  file: string;
  image: ImageRow;
  originalPath: string;
}

/** The author's own pictures that an article shows or links to. */
export async function picturesToExport(
  { db, settings }: Context,
  article: ArticleRow,
  body: string,
): Promise<PictureToExport[]> {
  const links = body.includes(MEDIA_PATH) ? await takeTurn(() => listLinks(body).map((link) => link.destination)) : [];
  const files = new Set(
    links.filter((link) => link.startsWith(MEDIA_PATH)).map((link) => link.slice(MEDIA_PATH.length)),
  );
  // A shown picture's address may be spelled with escapes.
  for (const { displayUrl, originalUrl } of await picturesOfArticle(db, article.id)) {
    if (!links.includes(originalUrl)) files.add(displayUrl.slice(MEDIA_PATH.length));
  }
  if (files.size === 0) return [];

  const ids = [...files].map(imageIdIn);
  const images = await db.selectFrom("images").selectAll().where("id", "in", ids).execute();
  const pictures: PictureToExport[] = [];
  for (const image of images.filter(({ owner_id }) => owner_id === article.author_id)) {
    const names = fileNamesOf(image);
    const originalPath = join(mediaDir(settings), names[0]);
    // One lost file must not keep a person from all the rest.
    if (!(await isServed(db, names[0])) || !existsSync(originalPath)) continue;
    pictures.push(...names.filter((name) => files.has(name)).map((file) => ({ file, image, originalPath })));
  }
  return pictures;
}
