import type { Favorite, Page } from "@tenvotes/contract";

import { cardOf, selectCards } from "../articles/cards";
import { findVisibleArticle, selectArticle } from "../articles/lookup";
import type { Context } from "../context";
import { newId, PAST_EVERY_KEY } from "../db/ids";
import { prepared, preparedInsertIfNew, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { idPosition, PAGE_LIMIT, pageOf, readCursor } from "../http/paging";
import { orNotFound } from "../request-error";
import type { Viewer } from "../viewer";
import { writeAs } from "../writes/write-as";

const LIST = "favorites";

const insertFavorite = preparedInsertIfNew("favorites");

const deleteFavorite = prepared((db, param: Params<{ userId: string; articleId: string }>) =>
  db.deleteFrom("favorites").where("user_id", "=", param("userId")).where("article_id", "=", param("articleId")),
);

const selectFavorites = prepared((db, param: Params<{ userId: string; beforeId: string }>) =>
  selectCards(db)
    .innerJoin("favorites", "favorites.article_id", "articles.id")
    .where("favorites.user_id", "=", param("userId"))
    .where("favorites.id", "<", param("beforeId"))
    .orderBy("favorites.id", "desc")
    .limit(PAGE_LIMIT)
    .select("favorites.id as favorite_id"),
);

/** `place` puts a removed favorite back where it was. It is an id, and so cannot be later than now. */
export function addFavorite(context: Context, viewer: Viewer, articleId: string, place?: string): Promise<void> {
  return writeAs(context, viewer, async ({ db, now }) => {
    await findVisibleArticle(db, articleId);
    const newest = newId(now);
    const id = place && place < newest ? place : newest;
    await insertFavorite.run(db, { user_id: viewer.id, article_id: articleId, id });
  });
}

export async function removeFavorite(db: Db, userId: string, articleId: string): Promise<void> {
  orNotFound(await selectArticle.first(db, { id: articleId }));
  await deleteFavorite.run(db, { userId, articleId });
}

export async function listFavorites(db: Db, userId: string, cursor?: string): Promise<Page<Favorite>> {
  const [beforeId] = readCursor(LIST, idPosition, cursor) ?? [PAST_EVERY_KEY];
  const rows = await selectFavorites.all(db, { userId, beforeId });
  return pageOf(
    LIST,
    rows,
    (row) => ({ ...cardOf(row), place: row.favorite_id }),
    (row) => [row.favorite_id],
  );
}
