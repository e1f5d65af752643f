import { LIMITS } from "@tenvotes/contract";

import { IS_PUBLISHED } from "../db/conditions";
import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { invalidField } from "../request-error";
import type { UserWrite } from "../writes/write-as";
import { removedAuthorsOf } from "./barred";
import { fileNamesOf, imageIdIn } from "./names";

interface PictureAccess {
  ownerId: string;
  isBarred: boolean;
  isServed: boolean;
}

const selectUse = prepared((db, param: Params<{ id: string }>) => {
  const showing = db
    .selectFrom("article_images")
    .innerJoin("articles", "articles.id", "article_images.article_id")
    .where("image_id", "=", param("id"))
    .where(IS_PUBLISHED)
    .select("article_id");
  const history = db.selectFrom("picture_history").where("image_id", "=", param("id")).select("article_id");
  return db
    .selectFrom("images")
    .where("id", "=", param("id"))
    .select(["id", "format", "owner_id", "digest"])
    .select(({ exists }) => [exists(showing).as("is_shown"), exists(history).as("was_shown")]);
});

async function findAccess(db: Db, fileName: string): Promise<PictureAccess | null> {
  const image = await selectUse.first(db, { id: imageIdIn(fileName) });
  if (!image || !fileNamesOf(image).includes(fileName)) return null;
  const removedAuthors = await removedAuthorsOf(db, image.digest);
  // A removal spares the copy that another author's article shows.
  const isBarred = image.is_shown ? removedAuthors.includes(image.owner_id) : removedAuthors.length > 0;
  // One that was never published may be in a draft.
  return { ownerId: image.owner_id, isBarred, isServed: !isBarred && Boolean(image.is_shown || !image.was_shown) };
}

export async function isServed(db: Db, fileName: string): Promise<boolean> {
  return (await findAccess(db, fileName))?.isServed ?? false;
}

/** The ids of the pictures that a body shows, if its author may show them all. */
export async function acceptPictures({ db, user }: UserWrite, fileNames: string[]): Promise<string[]> {
  const ids = [...new Set(fileNames.map(imageIdIn))];
  if (ids.length > LIMITS.picturesPerArticle) throw invalidField("body", "pictures_many");
  for (const fileName of fileNames) {
    const picture = await findAccess(db, fileName);
    if (picture?.ownerId !== user.id || picture.isBarred) throw invalidField("body", "picture_not_own");
  }
  return ids;
}
