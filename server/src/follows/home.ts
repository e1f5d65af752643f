import type { FollowedAuthor, Page } from "@tenvotes/contract";
import { sql } from "kysely";
import * as z from "zod";

import { IS_PUBLISHED } from "../db/conditions";
import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { PAGE_LIMIT, pageOf, readCursor } from "../http/paging";
import { AUTHOR_COLUMNS, existingAuthorOf } from "../people/authors";
import { isoTime } from "../time";

const LIST = "home";
const homePosition = z.tuple([z.int32(), z.int(), z.string()]);
const BEFORE_THE_FIRST: z.infer<typeof homePosition> = [2, 0, ""];

const HAS_UNREAD = sql<number>`case when users.latest_article_at > follows.last_read_at then 1 else 0 end`;

interface HomeArgs {
  userId: string;
  hasUnread: number;
  latestAt: number;
  authorId: string;
}

// The page is chosen from the authors' rows alone; only those on it with unread articles have them counted.
const selectHome = prepared((db, param: Params<HomeArgs>) =>
  db
    .selectFrom(
      db
        .selectFrom("follows")
        .innerJoin("users", "users.id", "follows.author_id")
        .where("follower_id", "=", param("userId"))
        .where("username", "is not", null)
        .where(
          sql<boolean>`(${HAS_UNREAD}, latest_article_at, users.id) < (${param("hasUnread")}, ${param("latestAt")}, ${param("authorId")})`,
        )
        .select([...AUTHOR_COLUMNS, "latest_article_at", "last_read_at", HAS_UNREAD.as("has_unread")])
        .orderBy("has_unread", "desc")
        .orderBy("latest_article_at", "desc")
        .orderBy("users.id", "desc")
        .limit(PAGE_LIMIT)
        .as("page"),
    )
    .selectAll("page")
    .select((eb) => {
      const unread = eb
        .selectFrom("articles")
        .whereRef("articles.author_id", "=", "page.author_id")
        .whereRef("articles.created_at", ">", "page.last_read_at")
        .where(IS_PUBLISHED);
      const count = unread.select(eb.fn.countAll<number>().as("count"));
      const first = unread.select("articles.id").orderBy("articles.created_at").limit(sql.lit(1));
      return [
        sql<number | null>`case when has_unread = 1 then ${count} end`.as("unread_count"),
        sql<string | null>`case when has_unread = 1 then ${first} end`.as("first_unread_id"),
      ];
    })
    .orderBy("has_unread", "desc")
    .orderBy("latest_article_at", "desc")
    .orderBy("author_id", "desc"),
);

export async function listFollowed(db: Db, userId: string, cursor?: string): Promise<Page<FollowedAuthor>> {
  const [hasUnread, latestAt, authorId] = readCursor(LIST, homePosition, cursor) ?? BEFORE_THE_FIRST;
  return pageOf(
    LIST,
    await selectHome.all(db, { userId, hasUnread, latestAt, authorId }),
    (row) => ({
      author: existingAuthorOf(row),
      unreadCount: row.unread_count ?? 0,
      firstUnreadId: row.first_unread_id,
      latestAt: row.latest_article_at ? isoTime(row.latest_article_at) : null,
    }),
    (row) => [row.has_unread, row.latest_article_at, row.author_id],
  );
}
