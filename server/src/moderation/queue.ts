import type { Page, Report } from "@tenvotes/contract";
import { sql } from "kysely";

import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { idPosition, PAGE_LIMIT, pageOf, readCursor } from "../http/paging";
import { AUTHOR_COLUMNS, authorOf } from "../people/authors";
import { isoTime } from "../time";

const LIST = "reports";

export const IS_OPEN = sql<boolean>`state = 'open'`;

const selectOpenReports = prepared((db, param: Params<{ afterId: string }>) =>
  db
    .selectFrom("reports")
    .innerJoin("users", "users.id", "reports.reporter_id")
    .innerJoin("users as target", "target.id", "reports.target_author_id")
    .where(IS_OPEN)
    .where("reports.id", ">", param("afterId"))
    .orderBy("reports.id")
    .limit(PAGE_LIMIT)
    .selectAll("reports")
    .select([...AUTHOR_COLUMNS, "target.username as target_name", "target.monster_seed as target_seed"]),
);

export async function listOpenReports(db: Db, cursor?: string): Promise<Page<Report>> {
  const [afterId] = readCursor(LIST, idPosition, cursor) ?? [""];
  return pageOf(
    LIST,
    await selectOpenReports.all(db, { afterId }),
    (row) => ({
      id: row.id,
      reporter: authorOf(row),
      targetType: row.target_type,
      targetId: row.target_id,
      targetAuthor: authorOf({
        author_id: row.target_author_id,
        username: row.target_name,
        monster_seed: row.target_seed,
      }),
      articleId: row.article_id,
      excerpt: row.excerpt,
      reason: row.reason,
      state: row.state,
      createdAt: isoTime(row.created_at),
    }),
    (row) => [row.id],
  );
}
