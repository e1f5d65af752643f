import { sql } from "kysely";

import { OperatorError } from "../operator-error";
import type { Db, Tables } from "./tables";

export type RowCounts = Record<string, number>;
type Row = Record<string, unknown>;

/** Every table with its primary key, in an order where each refers only to earlier ones. */
export const PRIMARY_KEYS: { [Name in keyof Tables]: (keyof Tables[Name] & string)[] } = {
  users: ["id"],
  sessions: ["token_hash"],
  mailed_tokens: ["token_hash"],
  throttles: ["key"],
  idempotency_keys: ["user_id", "key"],
  articles: ["id"],
  article_bodies: ["article_id"],
  article_tags: ["tag", "article_id"],
  search_entries: ["position"],
  search_texts: ["article_id"],
  search_backfill: ["before_id"],
  images: ["id"],
  barred_pictures: ["digest"],
  article_images: ["article_id", "position"],
  picture_history: ["image_id", "article_id"],
  comments: ["id"],
  comment_mentions: ["article_id", "comment_id", "position"],
  article_people: ["article_id", "username_key"],
  unseen_comments: ["user_id", "article_id", "comment_id"],
  notifications: ["id"],
  inboxes: ["user_id"],
  mutes: ["user_id", "muted_id"],
  outbox: ["id"],
  votes: ["id"],
  follows: ["follower_id", "author_id"],
  favorites: ["user_id", "article_id"],
  reports: ["id"],
  imported_posts: ["article_id"],
};

/** FTS5's own tables. Triggers fill them from `search_entries`, so they are never copied. */
export function isTextIndex(table: string): boolean {
  return table.startsWith("search_index");
}

/** Keeps a batch of the widest table under SQLite's 32,766 parameters, and one of the longest bodies in memory. */
const BATCH_ROWS = 500;

/** Asks the database for its tables, so that one missing from the list above cannot go unnoticed. */
export async function countRows(db: Db): Promise<RowCounts> {
  const counts: RowCounts = {};
  for (const { name, schema, isView } of await db.introspection.getTables()) {
    // Extensions and other programs may keep tables of their own in PostgreSQL.
    if (isView || isTextIndex(name) || (schema && !(name in PRIMARY_KEYS))) continue;
    const { rows } = await sql<{ count: number }>`select count(*) as count from ${sql.table(name)}`.execute(db);
    counts[name] = rows[0]?.count ?? 0;
  }
  return counts;
}

async function copyTable(source: Db, target: Db, table: string, key: string[]): Promise<void> {
  const keyColumns = sql.join(key.map(sql.ref));
  let after = sql``;
  for (;;) {
    const batch = sql<Row>`select * from ${sql.table(table)} ${after} order by ${keyColumns} limit ${BATCH_ROWS}`;
    const { rows } = await batch.execute(source);
    const last = rows.at(-1);
    if (!last) return;
    await target
      .insertInto(table as keyof Tables)
      .values(rows)
      .execute();
    after = sql`where (${keyColumns}) > (${sql.join(key.map((column) => last[column]))})`;
  }
}

/** Copies every row into an empty database of either engine, or nothing. The source must not change meanwhile. */
export function copyRows(source: Db, target: Db): Promise<RowCounts> {
  return target.transaction().execute(async (filling) => {
    if (Object.values(await countRows(filling)).some(Boolean)) {
      throw new OperatorError("The database to be filled already holds a community; name an empty one.");
    }
    for (const [table, key] of Object.entries(PRIMARY_KEYS)) await copyTable(source, filling, table, key);

    const [expected, copied] = [await countRows(source), await countRows(filling)];
    const short = Object.keys(expected).find((table) => copied[table] !== expected[table]);
    if (short) throw new OperatorError(`The rows of ${short} were not all copied, so nothing was kept.`);
    return copied;
  });
}
