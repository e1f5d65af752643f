import type { Comment } from "@tenvotes/contract";
import { sql } from "kysely";

import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";

const selectVoted = prepared((db, param: Params<{ userId: string; firstId: string; lastId: string }>) =>
  db
    .selectFrom("votes")
    .select("target_id")
    .where("target_type", "=", sql.lit("comment"))
    .where("user_id", "=", param("userId"))
    .where("target_id", ">=", param("firstId"))
    .where("target_id", "<=", param("lastId")),
);

export async function hasVoted(db: Db, userId: string, commentId: string): Promise<boolean> {
  return (await selectVoted.first(db, { userId, firstId: commentId, lastId: commentId })) !== undefined;
}

/** Marks the user's votes in a copy of the page, which is oldest first. With none to mark, gives the page itself. */
export async function withVotesOf<Page extends { items: Comment[] }>(
  db: Db,
  userId: string,
  page: Page,
): Promise<Page> {
  const [first, last] = [page.items[0], page.items.at(-1)];
  if (!first || !last) return page;
  const votes = await selectVoted.all(db, { userId, firstId: first.id, lastId: last.id });
  const voted = new Set(votes.map((vote) => vote.target_id));
  if (!page.items.some(({ id }) => voted.has(id))) return page;
  return {
    ...page,
    items: page.items.map((comment) => (voted.has(comment.id) ? { ...comment, voted: true } : comment)),
  };
}
