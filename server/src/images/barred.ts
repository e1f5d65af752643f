import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { invalidField } from "../request-error";

const selectBar = prepared((db, param: Params<{ digest: string }>) =>
  db.selectFrom("barred_pictures").select("digest").where("digest", "=", param("digest")),
);

/** From now on nobody may upload the files that this article's pictures were made from. */
export async function barPicturesOf(db: Db, articleId: string): Promise<void> {
  const digests = db
    .selectFrom("article_images")
    .innerJoin("images", "images.id", "article_images.image_id")
    .where("article_id", "=", articleId)
    .where("digest", "is not", null)
    .select("digest");
  await db
    .insertInto("barred_pictures")
    .columns(["digest"])
    .expression(digests)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function refuseIfBarred(db: Db, digest: string): Promise<void> {
  if (await selectBar.first(db, { digest })) throw invalidField("file", "picture_removed");
}
