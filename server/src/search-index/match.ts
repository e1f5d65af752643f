import { sql } from "kysely";

import { engineNameOf } from "../db/engine-name";
import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { PAGE_LIMIT } from "../http/paging";

export interface Match {
  position: number;
  article_id: string;
}

/** An entry must have one term of each list. */
export type Clauses = string[][];

const SYNTAX = {
  sqlite: { quote: '"', and: " AND ", or: " OR " },
  postgres: { quote: "'", and: " & ", or: " | " },
};

export function queryOf(db: Db, clauses: Clauses): string {
  const { quote, and, or } = SYNTAX[engineNameOf(db)];
  return clauses.map((terms) => `(${terms.map((term) => quote + term + quote).join(or)})`).join(and);
}

const selectMatches = prepared((db, param: Params<{ query: string; before: number }>) => {
  const entries = db.selectFrom("search_entries").select(["position", "article_id"]).limit(PAGE_LIMIT);
  if (engineNameOf(db) === "sqlite") {
    // FTS5 seeks only to an integer, and a JavaScript number is bound as a real.
    const newest = sql<number>`(
      select rowid from search_index
      where search_index match ${param("query")} and rowid < cast(${param("before")} as integer)
      order by rowid desc limit ${PAGE_LIMIT}
    )`;
    return entries.where("position", "in", newest).orderBy("position", "desc");
  }
  // The subquery and the `+ 0` leave the planner only the text index. It would else test entry after entry for words
  // that are each common, although they may never meet.
  const position = sql<number>`position + 0`;
  return entries
    .where(sql<boolean>`terms @@ (select ${param("query")}::tsquery)`)
    .where(position, "<", param("before"))
    .orderBy(position, "desc");
});

/** The newest entries below a position, a page and one more at most. */
export function matchEntries(db: Db, clauses: Clauses, before: number): Promise<Match[]> {
  return selectMatches.all(db, { query: queryOf(db, clauses), before });
}
