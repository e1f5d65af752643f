import { sql } from "kysely";

import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { invalidField } from "../request-error";

/** A removal bars the bytes of all that the article ever showed. Only its status says so, so undoing it lifts the bar. */
const selectRemovals = prepared((db, param: Params<{ digest: string }>) =>
  db
    .selectFrom("picture_history")
    .innerJoin("articles", "articles.id", "picture_history.article_id")
    .where("picture_history.digest", "=", param("digest"))
    .where("articles.status", "=", sql.lit("removed"))
    .select(sql<string | null>`author_id`.as("author_id"))
    .union(
      db
        .selectFrom("barred_pictures")
        .where("digest", "=", param("digest"))
        .select(sql<null>`null`.as("author_id")),
    ),
);

/** The authors of the removed articles that showed these bytes. A bar that 0.1.0 recorded has null for its author. */
export async function removedAuthorsOf(db: Db, digest: string): Promise<(string | null)[]> {
  return (await selectRemovals.all(db, { digest })).map((removal) => removal.author_id);
}

export async function refuseIfBarred(db: Db, digest: string): Promise<void> {
  if ((await removedAuthorsOf(db, digest)).length > 0) throw invalidField("file", "picture_removed");
}
