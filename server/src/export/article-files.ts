import { createReadStream } from "node:fs";

import type { Context } from "../context";
import { IS_PUBLISHED } from "../db/conditions";
import type { ArticleRow } from "../db/tables";
import { isoTime } from "../time";
import { picturesToExport } from "./article-pictures";
import { inBatches } from "./batches";
import { addressesToFiles, filesToAddresses, writeArticleFile, type Exported } from "./format";
import { takeTurn } from "./take-turn";

export interface ZipEntry {
  name: string;
  input: string | AsyncIterable<string | Uint8Array>;
}

const SLUG_LENGTH = 40;

/** Only letters, digits and hyphens, which every system takes. The id keeps equal titles apart. */
function folderOf({ id, title, created_at }: ArticleRow): string {
  const words = title.toLowerCase().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  const slug = [...words.join("-")].slice(0, SLUG_LENGTH).join("");
  return `articles/${isoTime(created_at).slice(0, 10)}-${slug}-${id}`.replace(/-+/g, "-");
}

async function* filesOfArticle(context: Context, article: ArticleRow, signal: AbortSignal): AsyncGenerator<ZipEntry> {
  const stored = context.db.selectFrom("article_bodies").select("body").where("article_id", "=", article.id);
  const body = (await stored.executeTakeFirst())?.body;
  if (body === undefined) return;

  const pictures = await picturesToExport(context, article, body);
  const files = pictures.map(({ file }) => file);
  const withFiles = await takeTurn(() => addressesToFiles(body, files));
  const comesBack = await takeTurn(() => filesToAddresses(withFiles, files) === body);

  const fields: Exported = {
    title: article.title,
    date: isoTime(article.created_at),
    updated: article.edited_at === null ? undefined : isoTime(article.edited_at),
    tags: JSON.parse(article.tags) as string[],
    tenvotes: {
      format: "1",
      id: article.id,
      pictureLinks: comesBack ? "files" : "addresses",
      pictures: pictures.map(({ file, image }) => ({ file, bytes: image.bytes, digest: image.digest ?? undefined })),
    },
  };
  const folder = folderOf(article);
  yield { name: `${folder}/index.md`, input: writeArticleFile(fields, comesBack ? withFiles : body) };
  for (const { file, originalPath } of pictures) {
    signal.throwIfAborted();
    yield { name: `${folder}/${file}`, input: createReadStream(originalPath, { signal }) };
  }
}

/** A folder for each visible article, with its markdown and its pictures. `signal` closes a file that is half sent. */
export async function* articleFiles(context: Context, userId: string, signal: AbortSignal): AsyncGenerator<ZipEntry> {
  const articles = context.db.selectFrom("articles").selectAll().where("author_id", "=", userId).where(IS_PUBLISHED);
  for await (const article of inBatches(articles, "id")) yield* filesOfArticle(context, article, signal);
}
