import { sql } from "kysely";

import { findExistingUser, selectUser } from "../accounts/users";
import { findVisibleArticle } from "../articles/lookup";
import type { Context } from "../context";
import { BATCH_ROWS, deleteRows, lockedBatch } from "../db/batches";
import { prepared, preparedInsertIfNew, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { orNotFound, invalidField } from "../request-error";
import type { Viewer } from "../viewer";
import { writeAs, type UserWrite } from "../writes/write-as";

interface Pair {
  followerId: string;
  authorId: string;
}

const insertFollow = preparedInsertIfNew("follows");

const deleteFollow = prepared((db, param: Params<Pair>) =>
  db.deleteFrom("follows").where("follower_id", "=", param("followerId")).where("author_id", "=", param("authorId")),
);

const changeFollowerCount = prepared((db, param: Params<{ authorId: string; by: number }>) =>
  db
    .updateTable("users")
    .set((eb) => ({ follower_count: eb("follower_count", "+", param("by")) }))
    .where("id", "=", param("authorId")),
);

const moveMarkerOn = prepared((db, param: Params<Pair & { to: number }>) =>
  db
    .updateTable("follows")
    .set({ last_read_at: param("to") })
    .where("follower_id", "=", param("followerId"))
    .where("author_id", "=", param("authorId"))
    .where("last_read_at", "<", param("to")),
);

const selectFollowed = prepared((db, param: Params<{ userId: string }>) =>
  db.selectFrom("follows").select("author_id").where("follower_id", "=", param("userId")).limit(sql.lit(BATCH_ROWS)),
);

/** Only later articles count as unread. Following again keeps the marker. */
export async function follow(context: Context, viewer: Viewer, authorId: string): Promise<void> {
  if (authorId === viewer.id) throw invalidField("authorId", "is_oneself");
  async function add({ db, now }: UserWrite): Promise<void> {
    orNotFound(await findExistingUser(db, authorId));
    const row = { follower_id: viewer.id, author_id: authorId, last_read_at: now, created_at: now };
    if (await insertFollow.run(db, row)) await changeFollowerCount.run(db, { authorId, by: 1 });
  }
  await writeAs(context, viewer, add, [authorId]);
}

async function endFollow(db: Db, pair: Pair): Promise<void> {
  if (await deleteFollow.run(db, pair)) await changeFollowerCount.run(db, { authorId: pair.authorId, by: -1 });
}

export function unfollow(context: Context, viewer: Viewer, authorId: string): Promise<void> {
  async function remove({ db }: UserWrite): Promise<void> {
    orNotFound(await selectUser.first(db, { id: authorId }));
    await endFollow(db, { followerId: viewer.id, authorId });
  }
  return writeAs(context, viewer, remove, [authorId]);
}

export async function markArticleRead(db: Db, followerId: string, articleId: string): Promise<void> {
  const article = await findVisibleArticle(db, articleId);
  await moveMarkerOn.run(db, { followerId, authorId: article.author_id, to: article.created_at });
}

export async function someFollowedBy(db: Db, userId: string): Promise<string[]> {
  return (await selectFollowed.all(db, { userId })).map((row) => row.author_id);
}

/** Drops the follows of these locked authors and a batch of the user's followers. Says whether that was all. */
export async function dropFollowsOf(db: Db, userId: string, authorIds: string[]): Promise<boolean> {
  for (const authorId of authorIds) await endFollow(db, { followerId: userId, authorId });
  const followers = await deleteRows(db, "follows", lockedBatch(db, "follows", sql`author_id = ${userId}`));
  await changeFollowerCount.run(db, { authorId: userId, by: -followers });
  return followers < BATCH_ROWS && (await someFollowedBy(db, userId)).length === 0;
}
