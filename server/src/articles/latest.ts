import { sql } from "kysely";

import { IS_PUBLISHED } from "../db/conditions";
import { prepared, type Params } from "../db/prepared";

/**
 * For an author with an article dated ahead by a wrong clock. Whoever read that one has their marker past today, which
 * would hide every new article until then.
 */
export const pullBackMarkers = prepared((db, param: Params<{ authorId: string; to: number }>) =>
  db
    .updateTable("follows")
    .set({ last_read_at: param("to") })
    .where("author_id", "=", param("authorId"))
    .where("last_read_at", ">", param("to")),
);

/** Home sorts by the time of each author's newest article, so that time is kept on the author's row. */
export const refreshLatestArticle = prepared((db, param: Params<{ authorId: string }>) => {
  const newest = db
    .selectFrom("articles")
    .select("articles.created_at")
    .where("author_id", "=", param("authorId"))
    .where(IS_PUBLISHED)
    .orderBy("articles.created_at", "desc")
    .limit(sql.lit(1));
  return db
    .updateTable("users")
    .set({ latest_article_at: sql`coalesce(${newest}, 0)` })
    .where("id", "=", param("authorId"));
});
