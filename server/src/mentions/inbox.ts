import type { Notification, NotificationPage } from "@tenvotes/contract";
import { sql, type Expression, type SelectQueryBuilder } from "kysely";

import { PAST_EVERY_KEY } from "../db/ids";
import { prepared, type Params } from "../db/prepared";
import type { Db, NotificationRow, Tables } from "../db/tables";
import { idPosition, PAGE_LIMIT, pageOf, readCursor } from "../http/paging";
import { AUTHOR_COLUMNS, authorOf, type AuthorColumns } from "../people/authors";
import { isoTime } from "../time";

const LIST = "notifications";
export const IS_UNREAD = sql<boolean>`is_read = 0`;

type InboxRow = NotificationRow & AuthorColumns & { title: string; mute_id: string | null };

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
    .select([...AUTHOR_COLUMNS, "articles.title"])
    .select(({ selectFrom }) =>
      selectFrom("mutes")
        .select("mutes.id")
        .whereRef("mutes.user_id", "=", "notifications.user_id")
        .whereRef("muted_id", "=", "notifications.from_user_id")
        .as("mute_id"),
    );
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

function notificationOf(row: InboxRow): Notification {
  return {
    id: row.id,
    commentId: row.comment_id,
    articleId: row.article_id,
    articleTitle: row.title,
    from: authorOf(row),
    fromMuted: row.mute_id !== null,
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
