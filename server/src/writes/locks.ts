import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";

/*
 * THE ORDER OF LOCKING. On PostgreSQL an update or a delete locks its rows until the commit. Every transaction takes
 * them in this order, so no two can wait for each other, and nothing is ever retried:
 *
 *   1. users, by id, all at the start: the actor, and anyone else whose row it will change
 *   2. one article, then one comment
 *   3. what belongs to a user: sessions, tokens, throttles, follows, mutes, favorites, unseen comments, keys
 *   4. notifications, then waiting mail, then inboxes
 *   5. the actor's pictures, then reports
 *
 * Several rows of one table are taken in the order of their keys, through `db/batches.ts`, unless a row that is
 * already locked keeps every other writer away from them. Upkeep skips locked rows instead.
 *
 * An insert also waits while a user that it refers to is being deleted, so one that names another user comes before 4.
 */

const selectForChange = prepared((db, param: Params<{ id: string }>) =>
  db.selectFrom("users").select("id").where("id", "=", param("id")).forNoKeyUpdate(),
);

const selectForDeletion = prepared((db, param: Params<{ id: string }>) =>
  db.selectFrom("users").select("id").where("id", "=", param("id")).forUpdate(),
);

export async function lockUsers(db: Db, ids: string[]): Promise<void> {
  for (const id of ids.toSorted()) await selectForChange.first(db, { id });
}

/** Erasing the unique address needs this stronger lock. Taken at that moment, it would come out of order. */
export async function lockUserForDeletion(db: Db, id: string): Promise<void> {
  await selectForDeletion.first(db, { id });
}
