import type { Picture } from "@tenvotes/contract";

import { prepared, preparedInsert, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { pictureOf, type NamedImage } from "./names";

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

const recordUses = prepared((db, param: Params<{ articleId: string }>) =>
  db
    .insertInto("picture_history")
    .columns(["article_id", "image_id", "digest"])
    .expression(
      db
        .selectFrom("article_images")
        .innerJoin("images", "images.id", "article_images.image_id")
        .where("article_id", "=", param("articleId"))
        .select(["article_id", "image_id", "digest"]),
    )
    .onConflict((conflict) => conflict.doNothing()),
);

export async function attachPictures(db: Db, articleId: string, imageIds: string[]): Promise<void> {
  await deleteUses.run(db, { articleId });
  for (const [position, id] of imageIds.entries()) {
    await insertUse.run(db, { article_id: articleId, image_id: id, position });
  }
  if (imageIds.length > 0) await recordUses.run(db, { articleId });
}

export async function picturesOfArticle(db: Db, articleId: string): Promise<Picture[]> {
  return (await selectOfArticle.all(db, { articleId })).map(pictureOf);
}

/** Deletes the rows of the owner's uploads that no stored text shows, and gives them so that their files can follow. */
export function deleteUnusedImages(db: Db, ownerId: string): Promise<NamedImage[]> {
  const shown = db
    .selectFrom("articles")
    .innerJoin("article_bodies", "article_bodies.article_id", "articles.id")
    .innerJoin("article_images", "article_images.article_id", "articles.id")
    .where("author_id", "=", ownerId)
    .select("image_id");
  return db
    .deleteFrom("images")
    .where("owner_id", "=", ownerId)
    .where("id", "not in", shown)
    .returning(["id", "format"])
    .execute();
}
