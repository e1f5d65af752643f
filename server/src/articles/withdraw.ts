import type { Context } from "../context";
import type { ArticleRow } from "../db/tables";
import { withdrawNotifications } from "../mentions/notify";
import type { Viewer } from "../viewer";
import type { Write } from "../writes/transaction";
import { writeAs } from "../writes/write-as";
import { refreshLatestArticle } from "./latest";
import { lockOwnArticle } from "./lookup";
import { replaceTags } from "./tags";

/** Erases the text of a locked article. Its row stays for votes and reports to refer to. */
export async function withdrawArticle(write: Write, article: ArticleRow, status: "deleted" | "removed"): Promise<void> {
  const { db } = write;
  await db.updateTable("articles").set({ status, title: "", tags: "[]" }).where("id", "=", article.id).execute();
  await db.deleteFrom("article_bodies").where("article_id", "=", article.id).execute();
  await replaceTags(db, article, []);
  await refreshLatestArticle.run(db, { authorId: article.author_id });
  await withdrawNotifications(write, "article_id", article.id);
}

export function deleteArticle(context: Context, viewer: Viewer, id: string): Promise<void> {
  return writeAs(context, viewer, async (write) => withdrawArticle(write, await lockOwnArticle(write, id), "deleted"));
}
