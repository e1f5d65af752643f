import { SqliteAdapter } from "kysely";

import type { Db } from "./tables";

export type EngineName = "sqlite" | "postgres";

/** Only text search differs between the engines. */
export function engineNameOf(db: Db): EngineName {
  return db.getExecutor().adapter instanceof SqliteAdapter ? "sqlite" : "postgres";
}
