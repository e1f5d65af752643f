import { sql } from "kysely";

import { existingSqliteFile, markAsMoved } from "../data-dir";
import { copyRows, type RowCounts } from "../db/copy";
import { migrate } from "../db/migrate";
import { openPostgres } from "../db/postgres";
import { openSqlite } from "../db/sqlite";
import type { Db } from "../db/tables";
import { codeOf, explained, OperatorError } from "../operator-error";
import { POSTGRES_URL_START, type Settings } from "../settings";
import { closingAfter } from "./with-database";

/** What a running server wrote after the copy would be lost. This lock fails while any process has the file open. */
async function shutOthersOut(db: Db): Promise<void> {
  await sql`pragma busy_timeout = 0`.execute(db);
  await sql`pragma locking_mode = exclusive`.execute(db);
  try {
    await sql`begin exclusive`.execute(db);
  } catch (error) {
    if (codeOf(error) !== "SQLITE_BUSY") throw error;
    throw new OperatorError("The SQLite database is in use; stop the server before moving it.");
  }
  await sql`commit`.execute(db);
}

function copyToPostgres(source: Db, url: string): Promise<RowCounts> {
  return closingAfter(openPostgres(url), async (target) => {
    await migrate(target);
    const counts = await copyRows(source, target.db);
    // Until it has statistics, the planner takes the full tables for empty ones.
    await sql`analyze ${sql.join(Object.keys(counts).map(sql.table))}`.execute(target.db);
    return counts;
  });
}

export async function move(settings: Settings, [url = ""]: string[]): Promise<void> {
  if (!POSTGRES_URL_START.test(url)) throw new OperatorError("The database to move to must be a postgres:// URL.");
  const counts = await explained("The move failed", () =>
    closingAfter(openSqlite(existingSqliteFile(settings)), async (source) => {
      await shutOthersOut(source.db);
      await migrate(source);
      const copied = await copyToPostgres(source.db, url);
      // Still under the lock, so that no server starts on the stale file in between.
      await markAsMoved(settings);
      return copied;
    }),
  );
  for (const [table, count] of Object.entries(counts))
    console.log(`  ${table.padEnd(18)}${String(count).padStart(10)}`);
  console.log("The row counts match. Start the server with DATABASE_URL set to that URL and the same DATA_DIR.");
}
