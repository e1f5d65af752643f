import { sql, type Expression, type Kysely, type SelectQueryBuilder, type SqlBool } from "kysely";

import { giveWay } from "../give-way";
import { PRIMARY_KEYS } from "./copy";
import type { Db, Tables } from "./tables";

/** Work that grows with the data takes this many rows a transaction, so that other calls come in between. */
export const BATCH_ROWS = 200;

export type Condition = Expression<SqlBool>;
type AnyTables = Record<string, Record<string, unknown>>;
type Keys = SelectQueryBuilder<AnyTables, string, unknown>;

/** The condition that a row is among those that meet `where`, as `narrow` chooses them. */
function among(db: Db, table: keyof Tables, where: Condition, narrow: (keys: Keys) => Keys): Condition {
  const key: string[] = PRIMARY_KEYS[table];
  const keys = (db as unknown as Kysely<AnyTables>).selectFrom<string>(table).select(key).where(where) as Keys;
  return sql<boolean>`(${sql.join(key.map(sql.ref))}) in ${narrow(keys)}`;
}

/** The same rows as `where`, locked in the order of their keys, which a plain update or delete does not promise. */
export function lockedInOrder(db: Db, table: keyof Tables, where: Condition): Condition {
  return among(db, table, where, (keys) => keys.orderBy(sql.join(PRIMARY_KEYS[table].map(sql.ref))).forUpdate());
}

export function lockedBatch(db: Db, table: keyof Tables, where: Condition): Condition {
  const batch = among(db, table, where, (keys) => keys.limit(sql.lit(BATCH_ROWS)));
  return lockedInOrder(db, table, batch);
}

/** For upkeep, which passes over the rows that an action holds, and so waits for nobody. */
export function freeBatch(db: Db, table: keyof Tables, where: Condition): Condition {
  return among(db, table, where, (keys) => keys.limit(sql.lit(BATCH_ROWS)).forUpdate().skipLocked());
}

/** Gives the number of rows deleted. */
export async function deleteRows(db: Db, table: keyof Tables, where: Condition): Promise<number> {
  return Number((await db.deleteFrom(table).where(where).executeTakeFirst()).numDeletedRows);
}

/** Repeats a step until it says that nothing is left. */
export async function inSteps(step: () => Promise<boolean>): Promise<void> {
  while (!(await step())) await giveWay();
}
