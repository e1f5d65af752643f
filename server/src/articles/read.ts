import type { Article } from "@tenvotes/contract";
import { sql } from "kysely";

import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { picturesOfArticle } from "../images/usage";
import { orNotFound } from "../request-error";
import { cardOf, selectCards } from "./cards";

// Null unless the viewer follows the author.
const NEXT_UNREAD_ID = sql<string | null>`case when follows.follower_id is not null then (
  select later.id from articles as later
  where later.author_id = articles.author_id and later.status = 'published' and later.created_at >
    case when follows.last_read_at > articles.created_at then follows.last_read_at else articles.created_at end
  order by later.created_at limit 1
) end`;

const selectWholeArticle = prepared((db, param: Params<{ id: string }>) =>
  selectCards(db)
    .innerJoin("article_bodies", "article_bodies.article_id", "articles.id")
    .where("articles.id", "=", param("id"))
    .select(["body", "revision"]),
);

const selectViewerState = prepared((db, param: Params<{ id: string; viewerId: string }>) =>
  db
    .selectFrom("articles")
    .leftJoin("favorites", (join) =>
      join.onRef("favorites.article_id", "=", "articles.id").on("favorites.user_id", "=", param("viewerId")),
    )
    .leftJoin("follows", (join) =>
      join.onRef("follows.author_id", "=", "articles.author_id").on("follows.follower_id", "=", param("viewerId")),
    )
    .where("articles.id", "=", param("id"))
    .select(["favorites.id as favorite_id", "follower_id", NEXT_UNREAD_ID.as("next_unread_id")]),
);

export async function readArticleAsGuest(db: Db, id: string): Promise<Article> {
  const row = orNotFound(await selectWholeArticle.first(db, { id }));
  return {
    ...cardOf(row),
    body: row.body,
    images: row.body.includes("![") ? await picturesOfArticle(db, id) : [],
    revision: row.revision,
    favorited: false,
    following: false,
    nextUnreadId: null,
  };
}

/** Puts what is the viewer's own in a copy of a guest's article. With nothing to put, gives the article itself. */
export async function withViewerState(db: Db, viewerId: string, article: Article): Promise<Article> {
  const ties = orNotFound(await selectViewerState.first(db, { id: article.id, viewerId }));
  const [favorited, following] = [ties.favorite_id !== null, ties.follower_id !== null];
  return favorited || following ? { ...article, favorited, following, nextUnreadId: ties.next_unread_id } : article;
}

export async function readArticle(db: Db, viewerId: string, id: string): Promise<Article> {
  return withViewerState(db, viewerId, await readArticleAsGuest(db, id));
}
