import type { Notification, NotificationPage } from "@tenvotes/contract";
import { sql, type Expression, type SelectQueryBuilder } from "kysely";

import type { Context } from "../context";
import { inSteps, lockedBatch } from "../db/batches";
import { PAST_EVERY_KEY } from "../db/ids";
import { prepared, type Params } from "../db/prepared";
import type { Db, NotificationRow, Tables } from "../db/tables";
import { idPosition, PAGE_LIMIT, pageOf, readCursor } from "../http/paging";
import { AUTHOR_COLUMNS, authorOf, type AuthorColumns } from "../people/authors";
import { orNotFound } from "../request-error";
import { isoTime } from "../time";
import { transact } from "../writes/transaction";
import { touchInboxes } from "./inbox-version";

const LIST = "notifications";
const IS_UNREAD = sql<boolean>`is_read = 0`;

type InboxRow = NotificationRow & AuthorColumns & { title: string };

function selectInbox(
  db: Db,
  userId: Expression<string>,
): SelectQueryBuilder<Tables, "notifications" | "users" | "articles", InboxRow> {
  return db
    .selectFrom("notifications")
    .innerJoin("users", "users.id", "notifications.from_user_id")
    .innerJoin("articles", "articles.id", "notifications.article_id")
    .where("notifications.user_id", "=", userId)
    .orderBy("notifications.id", "desc")
    .selectAll("notifications")
    .select([...AUTHOR_COLUMNS, "articles.title"]);
}

const selectPage = prepared((db, param: Params<{ userId: string; beforeId: string }>) =>
  selectInbox(db, param("userId")).where("notifications.id", "<", param("beforeId")).limit(PAGE_LIMIT),
);
const selectOne = prepared((db, param: Params<{ userId: string; id: string }>) =>
  selectInbox(db, param("userId")).where("notifications.id", "=", param("id")),
);
const selectLatestUnread = prepared((db, param: Params<{ userId: string }>) =>
  selectInbox(db, param("userId")).where(IS_UNREAD).limit(sql.lit(1)),
);
const selectUnreadCount = prepared((db, param: Params<{ userId: string }>) =>
  db
    .selectFrom("notifications")
    .select(db.fn.countAll<number>().as("count"))
    .where("user_id", "=", param("userId"))
    .where(IS_UNREAD),
);
const markOne = prepared((db, param: Params<{ id: string }>) =>
  db.updateTable("notifications").set({ is_read: 1 }).where("id", "=", param("id")).where(IS_UNREAD),
);
const markBatch = prepared((db, param: Params<{ userId: string }>) =>
  db
    .updateTable("notifications")
    .set({ is_read: 1 })
    .where(lockedBatch(db, "notifications", sql`user_id = ${param("userId")} and ${IS_UNREAD}`)),
);

function notificationOf(row: InboxRow): Notification {
  return {
    id: row.id,
    commentId: row.comment_id,
    articleId: row.article_id,
    articleTitle: row.title,
    from: authorOf(row),
    excerpt: row.excerpt,
    read: Boolean(row.is_read),
    emailed: Boolean(row.emailed),
    createdAt: isoTime(row.created_at),
  };
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  return (await selectUnreadCount.first(db, { userId }))?.count ?? 0;
}

export async function findNotification(db: Db, userId: string, id: string): Promise<Notification | undefined> {
  const row = await selectOne.first(db, { userId, id });
  return row && notificationOf(row);
}

export async function findLatestUnread(db: Db, userId: string): Promise<Notification | undefined> {
  const row = await selectLatestUnread.first(db, { userId });
  return row && notificationOf(row);
}

export async function listNotifications(db: Db, userId: string, cursor?: string): Promise<NotificationPage> {
  const [beforeId] = readCursor(LIST, idPosition, cursor) ?? [PAST_EVERY_KEY];
  const rows = await selectPage.all(db, { userId, beforeId });
  return { ...pageOf(LIST, rows, notificationOf, (row) => [row.id]), unreadCount: await countUnread(db, userId) };
}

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
      return !(await selectLatestUnread.first(write.db, { userId }));
    }),
  );
}
