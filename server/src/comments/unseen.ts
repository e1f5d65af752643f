// A row for each comment that its article's author has yet to see. Seeing deletes rows, so nothing can move back.
import { expressionBuilder } from "kysely";

import { lockOwnArticle } from "../articles/lookup";
import type { Context } from "../context";
import { BATCH_ROWS, deleteRows, inSteps, lockedBatch } from "../db/batches";
import { prepared, type Params } from "../db/prepared";
import type { CommentRow, Db, Tables } from "../db/tables";
import { RequestError } from "../request-error";
import type { Viewer } from "../viewer";
import { writeAs } from "../writes/write-as";
import { selectComment } from "./read";

// Through users, so that nothing piles up for a deleted account.
const insertUnseen = prepared(
  (db, param: Params<{ authorId: string; articleId: string; commentId: string; fromId: string }>) =>
    db
      .insertInto("unseen_comments")
      .columns(["user_id", "article_id", "comment_id", "from_user_id"])
      .expression(
        db
          .selectFrom("users")
          .where("id", "=", param("authorId"))
          .where("username", "is not", null)
          .select((eb) => [
            "id",
            ...(["articleId", "commentId", "fromId"] as const).map((name) => eb.cast(param(name), "text").as(name)),
          ]),
      ),
);

const deleteUnseen = prepared((db, param: Params<{ articleId: string; commentId: string }>) =>
  db
    .deleteFrom("unseen_comments")
    .where("user_id", "=", db.selectFrom("articles").select("author_id").where("id", "=", param("articleId")))
    .where("article_id", "=", param("articleId"))
    .where("comment_id", "=", param("commentId")),
);

/** The article is locked. Mutes apply when the rows are read, since they can be undone. */
export async function recordUnseen(db: Db, comment: CommentRow, authorId: string): Promise<void> {
  if (comment.author_id === authorId) return;
  const { article_id: articleId, id: commentId, author_id: fromId } = comment;
  await insertUnseen.run(db, { authorId, articleId, commentId, fromId });
}

export async function withdrawUnseen(db: Db, articleId: string, commentId: string): Promise<void> {
  await deleteUnseen.run(db, { articleId, commentId });
}

export function markCommentsSeen(context: Context, viewer: Viewer, articleId: string, lastId: string): Promise<void> {
  const eb = expressionBuilder<Tables, "unseen_comments">();
  const isSeen = eb.and({ user_id: viewer.id, article_id: articleId }).and("comment_id", "<=", lastId);
  return inSteps(() =>
    writeAs(context, viewer, async (write) => {
      const { db } = write;
      await lockOwnArticle(write, articleId);
      const last = await selectComment.first(db, { id: lastId });
      if (last?.article_id !== articleId) throw new RequestError("not_found");
      return (await deleteRows(db, "unseen_comments", lockedBatch(db, "unseen_comments", isSeen))) < BATCH_ROWS;
    }),
  );
}
