import type { Me } from "@tenvotes/contract";

import { meOf } from "../accounts/me";
import type { Context } from "../context";
import { IS_PUBLISHED } from "../db/conditions";
import type { UserRow } from "../db/tables";
import { isoTime } from "../time";
import type { ZipEntry } from "./article-files";
import { inBatches } from "./batches";

const SETTINGS: (keyof Me)[] = [
  "id",
  "username",
  "monsterSeed",
  "signInEmail",
  "email",
  "emailVerified",
  "emailMentions",
  "language",
  "createdAt",
];

/** A JSON array, written an item at a time. */
function jsonList<Row>(name: string, rows: AsyncIterable<Row>, itemOf: (row: Row) => object): ZipEntry {
  async function* lines(): AsyncGenerator<string> {
    let separator = "";
    yield "[";
    for await (const row of rows) {
      yield `${separator}\n  ${JSON.stringify(itemOf(row))}`;
      separator = ",";
    }
    yield "\n]\n";
  }
  return { name, input: lines() };
}

/** What a person has here besides articles. It holds no password hash or token, and nobody else's text but titles. */
export function* personalFiles({ db, clock }: Context, user: UserRow): Generator<ZipEntry> {
  const comments = db
    .selectFrom("comments")
    .innerJoin("articles", "articles.id", "comments.article_id")
    .where("comments.author_id", "=", user.id)
    .where("comments.status", "=", "visible")
    .select(["comments.id", "article_id", "title", "articles.status", "text", "score", "comments.created_at"]);
  yield jsonList("comments.json", inBatches(comments, "comments.id"), (row) => ({
    id: row.id,
    articleId: row.article_id,
    articleTitle: row.status === "published" ? row.title : null,
    text: row.text,
    score: row.score,
    createdAt: isoTime(row.created_at),
  }));

  const follows = db
    .selectFrom("follows")
    .innerJoin("users", "users.id", "follows.author_id")
    .where("follower_id", "=", user.id)
    .select(["author_id", "username", "follows.created_at"]);
  yield jsonList("follows.json", inBatches(follows, "author_id"), (row) => ({
    authorId: row.author_id,
    username: row.username,
    followedAt: isoTime(row.created_at),
  }));

  const favorites = db
    .selectFrom("favorites")
    .innerJoin("articles", "articles.id", "favorites.article_id")
    .innerJoin("users", "users.id", "articles.author_id")
    .where("user_id", "=", user.id)
    .where(IS_PUBLISHED)
    .select(["article_id", "title", "username"]);
  yield jsonList("favorites.json", inBatches(favorites, "favorites.id"), (row) => ({
    articleId: row.article_id,
    title: row.title,
    author: row.username,
  }));

  const mutes = db
    .selectFrom("mutes")
    .innerJoin("users", "users.id", "mutes.muted_id")
    .where("user_id", "=", user.id)
    .select(["muted_id", "username"]);
  yield jsonList("mutes.json", inBatches(mutes, "muted_id"), (row) => ({
    userId: row.muted_id,
    username: row.username,
  }));

  const me = meOf(user, { linkedAt: null }, clock.now());
  yield { name: "settings.json", input: `${JSON.stringify(me, SETTINGS, 2)}\n` };
}
