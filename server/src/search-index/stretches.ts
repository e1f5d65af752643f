import { sql } from "kysely";

import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import { stretchBefore } from "./periods";

/** Ids end at random, so this picks one entry in 1,296. Spelled as in the partial index. */
export const IS_SAMPLE = sql<boolean>`substr(article_id, 19) = '00'`;
/** In samples. The first has about 1,300 entries, and the largest 80,000, or fewer for a query of many terms. */
const STRETCH_SIZES = { first: 1, growth: 4, largest: 64 };

/** Newest first: the newest entry, a sample of the others, and the oldest. They show how entries are spread in time. */
const selectSpread = prepared((db) => {
  const entries = db.selectFrom("search_entries");
  return entries
    .select("position")
    .where(IS_SAMPLE)
    .unionAll(entries.select((eb) => eb.fn.max("position").as("position")))
    .unionAll(entries.select((eb) => eb.fn.min("position").as("position")))
    .orderBy("position", "desc");
});

export async function readSpread(db: Db): Promise<number[]> {
  return (await selectSpread.all(db, {})).flatMap(({ position }) => position ?? []);
}

/** Covers the entries below `before`, newest first, in stretches that grow. Gives the periods of each. */
export function* stretchesOf(spread: number[], before: number, termCount = 1): Generator<string[]> {
  const [newest = 0, oldest = 0] = [spread[0], spread.at(-1)];
  const largest = Math.ceil(STRETCH_SIZES.largest / Math.max(1, termCount / 2));
  let end = Math.min(before, newest + 1);
  for (let size = STRETCH_SIZES.first; end > oldest; size *= STRETCH_SIZES.growth) {
    const next = spread.findIndex((position) => position < Math.min(end, newest));
    // For the last stretch any period will do that begins before the oldest entry.
    const earliest = spread.slice(0, -1)[next + Math.min(size, largest) - 1] ?? oldest - (end - oldest);
    const stretch = stretchBefore(end, earliest);
    yield stretch.periods;
    end = stretch.start;
  }
}
