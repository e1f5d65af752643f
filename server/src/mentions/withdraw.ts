import { sql } from "kysely";

import { BATCH_ROWS, deleteRows, lockedInOrder } from "../db/batches";
import { prepared, type Params, type Statement } from "../db/prepared";
import type { Write } from "../writes/transaction";
import { touchInboxes } from "./inbox-version";

type Column = "comment_id" | "article_id" | "user_id";

function prepareBatch(column: Column): Statement<{ id: string }, { id: string }> {
  return prepared((db, param: Params<{ id: string }>) =>
    db.selectFrom("notifications").select("id").where(column, "=", param("id")).limit(sql.lit(BATCH_ROWS)),
  );
}

const BATCHES = {
  comment_id: prepareBatch("comment_id"),
  article_id: prepareBatch("article_id"),
  user_id: prepareBatch("user_id"),
};

/** Deletes a batch of the notifications of a comment, an article or a user, with their mail. Says whether that was all. */
export async function withdrawNotifications(write: Write, of: Column, id: string): Promise<boolean> {
  const { db } = write;
  const ids = (await BATCHES[of].all(db, { id })).map((row) => row.id);
  if (ids.length === 0) return true;

  const locked = await db
    .selectFrom("notifications")
    .select("user_id")
    .where("id", "in", ids)
    .orderBy("id")
    .forUpdate()
    .execute();
  // The cascade would take the mail too, but in no order.
  await deleteRows(db, "outbox", lockedInOrder(db, "outbox", sql`notification_id in (${sql.join(ids)})`));
  await db.deleteFrom("notifications").where("id", "in", ids).execute();
  await touchInboxes(
    write,
    locked.map((row) => row.user_id),
  );
  return ids.length < BATCH_ROWS;
}
