import type { Context } from "../context";
import { inSteps } from "../db/batches";
import type { ArticleRow } from "../db/tables";
import { withdrawNotifications } from "../mentions/withdraw";
import { removeFromIndex } from "../search-index/entries";
import type { Viewer } from "../viewer";
import type { Write } from "../writes/transaction";
import { writeAs } from "../writes/write-as";
import { refreshLatestArticle } from "./latest";
import { lockOwnArticle } from "./lookup";
import { replaceTags } from "./tags";

/**
 * Erases the text of an article that is locked, as is its author. Its row stays for votes and reports to refer to.
 * With many notifications it takes only a batch of those, and gives false.
 */
export async function withdrawArticle(
  write: Write,
  article: ArticleRow,
  status: "deleted" | "removed",
): Promise<boolean> {
  const { db } = write;
  if (!(await withdrawNotifications(write, "article_id", article.id))) return false;
  await db
    .updateTable("articles")
    .set({ status, title: "", excerpt: "", tags: "[]" })
    .where("id", "=", article.id)
    .execute();
  await db.deleteFrom("article_bodies").where("article_id", "=", article.id).execute();
  await replaceTags(db, article, []);
  await removeFromIndex(write, article.id);
  await refreshLatestArticle.run(db, { authorId: article.author_id });
  return true;
}

export function deleteArticle(context: Context, viewer: Viewer, id: string): Promise<void> {
  return inSteps(() =>
    writeAs(context, viewer, async (write) => withdrawArticle(write, await lockOwnArticle(write, id), "deleted")),
  );
}
