import type { CommentedArticle, Page } from "@tenvotes/contract";

import { IS_PUBLISHED } from "../db/conditions";
import { PAST_EVERY_KEY } from "../db/ids";
import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { idPosition, PAGE_LIMIT, pageOf, readCursor } from "../http/paging";

const LIST = "commented";

// It walks the table's own order and stops at the page's end, so the author's other articles cost nothing.
const selectCommented = prepared((db, param: Params<{ userId: string; beforeId: string }>) =>
  db
    .selectFrom("unseen_comments")
    .where("user_id", "=", param("userId"))
    .where("article_id", "<", param("beforeId"))
    .where("from_user_id", "not in", db.selectFrom("mutes").select("muted_id").where("user_id", "=", param("userId")))
    .groupBy("article_id")
    .having((eb) =>
      eb.exists(eb.selectFrom("articles").select("id").whereRef("id", "=", "article_id").where(IS_PUBLISHED)),
    )
    .orderBy("article_id", "desc")
    .limit(PAGE_LIMIT)
    .select((eb) => [
      "article_id as articleId",
      eb
        .selectFrom("articles")
        .select("title")
        .whereRef("id", "=", "article_id")
        .$asScalar()
        .$notNull()
        .as("articleTitle"),
      eb.fn.countAll<number>().as("newCount"),
      eb.fn.min<string>("comment_id").as("firstNewId"),
    ]),
);

/** One's own articles with unseen comments, the newest article first. */
export async function listCommented(db: Db, userId: string, cursor?: string): Promise<Page<CommentedArticle>> {
  const [beforeId] = readCursor(LIST, idPosition, cursor) ?? [PAST_EVERY_KEY];
  return pageOf(
    LIST,
    await selectCommented.all(db, { userId, beforeId }),
    (row) => row,
    (row) => [row.articleId],
  );
}
