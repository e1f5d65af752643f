import { lockVisibleArticle } from "../articles/lookup";
import type { Context } from "../context";
import type { CommentRow } from "../db/tables";
import { withdrawNotifications } from "../mentions/withdraw";
import { orNotFound, RequestError } from "../request-error";
import type { Viewer } from "../viewer";
import type { Write } from "../writes/transaction";
import { writeAs } from "../writes/write-as";
import { changeCommentCount } from "./post";
import { selectComment } from "./read";
import { withdrawUnseen } from "./unseen";

/** Erases the text and leaves its place in the thread, whose article is locked. One that is gone stays as it is. */
export async function withdrawComment(
  write: Write,
  { id, article_id }: CommentRow,
  status: "deleted_by_author" | "removed",
): Promise<void> {
  const { db } = write;
  const { numUpdatedRows } = await db
    .updateTable("comments")
    .set({ status, text: "" })
    .where("id", "=", id)
    .where("status", "=", "visible")
    .executeTakeFirst();
  if (!numUpdatedRows) return;
  await changeCommentCount.run(db, { articleId: article_id, by: -1 });
  await db.deleteFrom("comment_mentions").where("article_id", "=", article_id).where("comment_id", "=", id).execute();
  await withdrawUnseen(db, article_id, id);
  await withdrawNotifications(write, "comment_id", id);
}

export function deleteComment(context: Context, viewer: Viewer, id: string): Promise<void> {
  return writeAs(context, viewer, async (write) => {
    const comment = orNotFound(await selectComment.first(write.db, { id }));
    const article = await lockVisibleArticle(write.db, comment.article_id);
    if (viewer.id !== comment.author_id && viewer.id !== article.author_id) throw new RequestError("forbidden");
    await withdrawComment(write, comment, "deleted_by_author");
  });
}
