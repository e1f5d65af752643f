import { sql } from "kysely";

import { engineNameOf } from "../db/engine-name";
import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { queryOf, type Clauses } from "./match";
import { IS_SAMPLE } from "./stretches";

/** As many as FTS5 makes in a few milliseconds. */
const FEW_LOOKUPS = 6000;

const selectMatchAfter = prepared((db, param: Params<{ query: string; count: number }>) =>
  db.selectNoFrom(
    sql<number | null>`(
      select rowid from search_index where search_index match ${param("query")} limit 1 offset ${param("count")}
    )`.as("position"),
  ),
);

// `is true` keeps the planner from the text index, which would collect every match.
const selectMatchingSample = prepared((db, param: Params<{ query: string }>) =>
  db
    .selectFrom("search_entries")
    .select("position")
    .where(IS_SAMPLE)
    .where(sql<boolean>`(terms @@ (select ${param("query")}::tsquery)) is true`)
    .orderBy("position", "desc")
    .limit(sql.lit(1)),
);

/** FTS5 walks one clause newest first and stops at the limit. Of several, the rarest leads the others. */
async function isCheapForSqlite(db: Db, clauses: Clauses): Promise<boolean> {
  if (clauses.length === 1) return true;
  const count = Math.floor(FEW_LOOKUPS / clauses.length);
  for (const clause of clauses) {
    const row = await selectMatchAfter.first(db, { query: queryOf(db, [clause]), count });
    if (row?.position === null) return true;
  }
  return false;
}

/** Whether one query over all entries is sure to be quick. PostgreSQL has few to collect if no sample matches. */
export async function canMatchAtOnce(db: Db, clauses: Clauses): Promise<boolean> {
  if (engineNameOf(db) === "sqlite") return isCheapForSqlite(db, clauses);
  return !(await selectMatchingSample.first(db, { query: queryOf(db, clauses) }));
}
