import { sql } from "kysely";

import type { Context } from "../context";
import { inSteps, lockedBatch, lockedInOrder } from "../db/batches";
import { prepared, type Params } from "../db/prepared";
import { orNotFound } from "../request-error";
import { transact } from "../writes/transaction";
import { findLatestUnread, findNotification, IS_UNREAD } from "./inbox";
import { touchInboxes } from "./inbox-version";

const markOne = prepared((db, param: Params<{ id: string }>) =>
  db.updateTable("notifications").set({ is_read: 1 }).where("id", "=", param("id")).where(IS_UNREAD),
);
const markBatch = prepared((db, param: Params<{ userId: string }>) =>
  db
    .updateTable("notifications")
    .set({ is_read: 1 })
    .where(lockedBatch(db, "notifications", sql`user_id = ${param("userId")} and ${IS_UNREAD}`)),
);

export function markNotificationRead(context: Context, userId: string, id: string): Promise<void> {
  return transact(context, async (write) => {
    orNotFound(await findNotification(write.db, userId, id));
    if (await markOne.run(write.db, { id })) await touchInboxes(write, [userId]);
  });
}

export function markAllNotificationsRead(context: Context, userId: string): Promise<void> {
  return inSteps(() =>
    transact(context, async (write) => {
      if (!(await markBatch.run(write.db, { userId }))) return true;
      await touchInboxes(write, [userId]);
      return !(await findLatestUnread(write.db, userId));
    }),
  );
}

/** Comments that left this user no unread notification are passed over. */
export async function markCommentsSeen(context: Context, userId: string, commentIds: string[]): Promise<void> {
  if (commentIds.length === 0) return;
  const seen = sql<boolean>`comment_id in (${sql.join(commentIds)}) and user_id = ${userId}`;
  await transact(context, async (write) => {
    const { numUpdatedRows } = await write.db
      .updateTable("notifications")
      .set({ is_read: 1 })
      .where(lockedInOrder(write.db, "notifications", seen))
      .where(IS_UNREAD)
      .executeTakeFirst();
    if (numUpdatedRows) await touchInboxes(write, [userId]);
  });
}
