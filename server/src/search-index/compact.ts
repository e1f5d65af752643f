import { sql } from "kysely";

import type { Context } from "../context";
import { engineNameOf } from "../db/engine-name";
import type { Db } from "../db/tables";

const PAGES_A_STEP = 64;

async function readNumber(db: Db, query: string): Promise<number | null | undefined> {
  return (await sql.raw<{ value: number | null }>(query).execute(db)).rows[0]?.value;
}

/** A negative count begins a merge of all segments, and a positive one goes on with it. False if no work was left. */
async function merge(db: Db, pages: number): Promise<boolean> {
  const before = await readNumber(db, "select total_changes() as value");
  await sql`insert into search_index (search_index, rank) values ('merge', ${sql.lit(pages)})`.execute(db);
  return Number(await readNumber(db, "select total_changes() as value")) - Number(before) >= 2;
}

/**
 * FTS5 only marks an entry as deleted, and its terms stay in the file until their segments are merged. Its option to
 * erase them at once holds the main thread for 200 ms on a long article. So the index is rewritten, one step a yield.
 */
export async function* compactIndex({ db, atomically }: Context): AsyncGenerator<void> {
  if (engineNameOf(db) !== "sqlite") return;
  const latest = await readNumber(db, "select max(number) as value from search_index_deletions");
  if (!latest) return;
  for (let pages = -PAGES_A_STEP; await atomically((step) => merge(step, pages)); pages = PAGES_A_STEP) yield;
  await atomically((step) => sql`delete from search_index_deletions where number <= ${latest}`.execute(step));
}
