import { prepared, type Params } from "../db/prepared";
import type { ArticleRow, Db } from "../db/tables";
import { orNotFound, RequestError } from "../request-error";
import type { UserWrite } from "../writes/write-as";

/** Both find deleted and removed articles too. */
export const selectArticle = prepared((db, param: Params<{ id: string }>) =>
  db.selectFrom("articles").selectAll().where("id", "=", param("id")),
);
export const lockArticle = prepared((db, param: Params<{ id: string }>) =>
  db.selectFrom("articles").selectAll().where("id", "=", param("id")).forNoKeyUpdate(),
);

function visible(article: ArticleRow | undefined): ArticleRow {
  return orNotFound(article?.status === "published" ? article : undefined);
}

export async function findVisibleArticle(db: Db, id: string): Promise<ArticleRow> {
  return visible(await selectArticle.first(db, { id }));
}

export async function lockVisibleArticle(db: Db, id: string): Promise<ArticleRow> {
  return visible(await lockArticle.first(db, { id }));
}

export async function lockOwnArticle({ db, user }: UserWrite, id: string): Promise<ArticleRow> {
  const article = await lockVisibleArticle(db, id);
  if (article.author_id !== user.id) throw new RequestError("forbidden");
  return article;
}
