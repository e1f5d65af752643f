import { sql } from "kysely";

import { IS_PUBLISHED } from "../db/conditions";
import { prepared, type Params } from "../db/prepared";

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
