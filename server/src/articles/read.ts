import type { Article } from "@tenvotes/contract";
import { sql } from "kysely";

import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import { found } from "../http/refusal";
import { picturesOfArticle } from "../images/usage";
import { cardOf, selectCards } from "./cards";

// Null unless the viewer follows the author.
const NEXT_UNREAD_ID = sql<string | null>`case when follows.follower_id is not null then (
  select later.id from articles as later
  where later.author_id = articles.author_id and later.status = 'published' and later.created_at >
    case when follows.last_read_at > articles.created_at then follows.last_read_at else articles.created_at end
  order by later.created_at limit 1
) end`;

const selectWholeArticle = prepared((db, { id, viewerId }: { id: string; viewerId: string }) =>
  selectCards(db)
    .innerJoin("article_bodies", "article_bodies.article_id", "articles.id")
    .leftJoin("favorites", (join) =>
      join.onRef("favorites.article_id", "=", "articles.id").on("favorites.user_id", "=", viewerId),
    )
    .leftJoin("follows", (join) =>
      join.onRef("follows.author_id", "=", "articles.author_id").on("follows.follower_id", "=", viewerId),
    )
    .where("articles.id", "=", id)
    .select(["body", "revision", "favorites.id as favorite_id", "follower_id", NEXT_UNREAD_ID.as("next_unread_id")]),
);

export async function readArticle(db: Db, viewerId: string, id: string): Promise<Article> {
  const row = found(await selectWholeArticle.first(db, { id, viewerId }));
  return {
    ...cardOf(row),
    body: row.body,
    images: row.body.includes("![") ? await picturesOfArticle(db, id) : [],
    revision: row.revision,
    favorited: row.favorite_id !== null,
    following: row.follower_id !== null,
    nextUnreadId: row.next_unread_id,
  };
}
