import type { SelectQueryBuilder } from "kysely";
import { sql } from "kysely";

import type { Tables } from "../db/tables";
import { giveWay } from "../give-way";

const BATCH_ROWS = 100;

/**
 * Every row of a query in the order of `key`, a unique column. Each batch is a query of its own, so a slow reader
 * holds no connection or transaction, and other calls get their turn in between.
 */
export async function* inBatches<From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  key: string,
): AsyncGenerator<Row> {
  const column = sql.ref<string>(key);
  const ordered = query.select(column.as("batch_key")).orderBy(column).limit(BATCH_ROWS);
  for (let after = ""; ; await giveWay()) {
    const rows = (await ordered.where(column, ">", after).execute()) as (Row & { batch_key: string })[];
    yield* rows as Row[];
    if (rows.length < BATCH_ROWS) return;
    after = rows.at(-1)?.batch_key ?? after;
  }
}
