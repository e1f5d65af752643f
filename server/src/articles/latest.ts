import { sql } from "kysely";

import { prepared } from "../db/prepared";
import { IS_PUBLISHED } from "./cards";

/** Home sorts by the time of each author's newest article, so that time is kept on the author's row. */
export const refreshLatestArticle = prepared((db, { authorId }: { authorId: string }) => {
  const newest = db
    .selectFrom("articles")
    .select("articles.created_at")
    .where("author_id", "=", authorId)
    .where(IS_PUBLISHED)
    .orderBy("articles.created_at", "desc")
    .limit(sql.lit(1));
  return db
    .updateTable("users")
    .set({ latest_article_at: sql`coalesce(${newest}, 0)` })
    .where("id", "=", authorId);
});
