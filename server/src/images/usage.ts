import { LIMITS, type Picture } from "@tenvotes/contract";

import { IS_PUBLISHED } from "../db/conditions";
import { prepared, preparedInsert, type Params } from "../db/prepared";
import type { ArticleRow, Db } from "../db/tables";
import { invalidField } from "../request-error";
import type { UserWrite } from "../writes/write-as";
import { fileNamesOf, imageIdIn, pictureOf, type NamedImage } from "./names";

/** A picture shares the fate of the articles that show it. The first of these that any of them has decides. */
const STANDINGS = ["published", "removed", "deleted"] as const;

interface PictureStanding {
  ownerId: string;
  standing: ArticleRow["status"] | "unused";
}

const selectUses = prepared((db, param: Params<{ id: string }>) =>
  db
    .selectFrom("images")
    .leftJoin("article_images", "article_images.image_id", "images.id")
    .leftJoin("articles", "articles.id", "article_images.article_id")
    .where("images.id", "=", param("id"))
    .select(["images.id", "format", "owner_id", "articles.status"])
    .distinct(),
);

const selectOfArticle = prepared((db, param: Params<{ articleId: string }>) =>
  db
    .selectFrom("article_images")
    .innerJoin("images", "images.id", "article_images.image_id")
    .where("article_id", "=", param("articleId"))
    .orderBy("position")
    .selectAll("images"),
);

const insertUse = preparedInsert("article_images");
const deleteUses = prepared((db, param: Params<{ articleId: string }>) =>
  db.deleteFrom("article_images").where("article_id", "=", param("articleId")),
);

async function standingOf(db: Db, fileName: string): Promise<PictureStanding | null> {
  const uses = await selectUses.all(db, { id: imageIdIn(fileName) });
  if (!uses[0] || !fileNamesOf(uses[0]).includes(fileName)) return null;
  const standing = STANDINGS.find((status) => uses.some((use) => use.status === status)) ?? "unused";
  return { ownerId: uses[0].owner_id, standing };
}

export async function isServed(db: Db, fileName: string): Promise<boolean> {
  const picture = await standingOf(db, fileName);
  return picture?.standing === "published" || picture?.standing === "unused";
}

/** The ids of the pictures that a body shows, if its author may show them all. */
export async function acceptPictures({ db, user }: UserWrite, fileNames: string[]): Promise<string[]> {
  const ids = [...new Set(fileNames.map(imageIdIn))];
  if (ids.length > LIMITS.picturesPerArticle) throw invalidField("body", "pictures_many");
  for (const fileName of fileNames) {
    const picture = await standingOf(db, fileName);
    if (picture?.ownerId !== user.id || picture.standing === "removed") throw invalidField("body", "picture_not_own");
  }
  return ids;
}

export async function attachPictures(db: Db, articleId: string, imageIds: string[]): Promise<void> {
  await deleteUses.run(db, { articleId });
  for (const [position, id] of imageIds.entries()) {
    await insertUse.run(db, { article_id: articleId, image_id: id, position });
  }
}

export async function picturesOfArticle(db: Db, articleId: string): Promise<Picture[]> {
  return (await selectOfArticle.all(db, { articleId })).map(pictureOf);
}

/** Deletes the rows of the owner's uploads that no visible article shows, and gives them so that their files can follow. */
export function deleteUnusedImages(db: Db, ownerId: string): Promise<NamedImage[]> {
  const shown = db
    .selectFrom("articles")
    .innerJoin("article_images", "article_images.article_id", "articles.id")
    .where("author_id", "=", ownerId)
    .where(IS_PUBLISHED)
    .select("image_id");
  return db
    .deleteFrom("images")
    .where("owner_id", "=", ownerId)
    .where("id", "not in", shown)
    .returning(["id", "format"])
    .execute();
}
