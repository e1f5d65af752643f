import { prepared } from "../db/prepared";
import type { ArticleRow, Db } from "../db/tables";
import { found, Refusal } from "../http/refusal";
import type { UserWrite } from "../writes/write-as";

/** Both find deleted and removed articles too. */
export const selectArticle = prepared((db, { id }: { id: string }) =>
  db.selectFrom("articles").selectAll().where("id", "=", id),
);
export const lockArticle = prepared((db, { id }: { id: string }) =>
  db.selectFrom("articles").selectAll().where("id", "=", id).forNoKeyUpdate(),
);

function visible(article: ArticleRow | undefined): ArticleRow {
  return found(article?.status === "published" ? article : undefined);
}

export async function findVisibleArticle(db: Db, id: string): Promise<ArticleRow> {
  return visible(await selectArticle.first(db, { id }));
}

export async function lockVisibleArticle(db: Db, id: string): Promise<ArticleRow> {
  return visible(await lockArticle.first(db, { id }));
}

export async function lockOwnArticle({ db, user }: UserWrite, id: string): Promise<ArticleRow> {
  const article = await lockVisibleArticle(db, id);
  if (article.author_id !== user.id) throw new Refusal("forbidden");
  return article;
}
