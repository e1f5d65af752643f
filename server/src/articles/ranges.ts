import { sql } from "kysely";

import { IS_PUBLISHED } from "../db/conditions";
import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";

/** How many rows one query walks, in a few milliseconds. */
export const RANGE_STEP = 2500;

/** The ids above `after`, up to and with `last`. */
export interface IdRange {
  after: string;
  last: string;
}

export interface ArticleChange {
  id: string;
  changed_at: number;
}

const selectStepEnd = prepared((db, param: Params<{ after: string }>) =>
  db
    .selectFrom("articles")
    .where(IS_PUBLISHED)
    .where("id", ">", param("after"))
    .orderBy("id")
    .limit(sql.lit(1))
    .offset(sql.lit(RANGE_STEP - 1))
    .select("id"),
);

const selectChanges = prepared((db, param: Params<IdRange>) =>
  db
    .selectFrom("articles")
    .where(IS_PUBLISHED)
    .where("id", ">", param("after"))
    .where("id", "<=", param("last"))
    .orderBy("id")
    .limit(sql.lit(RANGE_STEP))
    .select(["id", sql<number>`coalesce(edited_at, created_at)`.as("changed_at")]),
);

/** The id of the visible article that is `RANGE_STEP` places after this one, if there are that many. */
export async function findStepEnd(db: Db, after: string): Promise<string | undefined> {
  return (await selectStepEnd.first(db, { after }))?.id;
}

/** The first `RANGE_STEP` visible articles of a range. */
export function listChanges(db: Db, range: IdRange): Promise<ArticleChange[]> {
  return selectChanges.all(db, range);
}
