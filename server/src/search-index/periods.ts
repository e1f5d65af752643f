import { orderInMillisecond } from "../db/ids";
import type { ArticleRow } from "../db/tables";

/*
 * An entry's position is its article's date as one integer, so FTS5, which walks by rowid, walks by date.
 *
 * PostgreSQL collects every match before it can sort them, and FTS5 cannot be stopped while two words fail to meet. So
 * each entry also has a term for every period that it lies in, from 70 minutes to two years. A query that names some
 * periods is led by their short lists, and touches no other entry.
 */

const POSITIONS_A_MILLISECOND = 1024;
/** Keeps positions exact in JavaScript. Dates before 1717 or after 2223 sort as those years do. */
const FARTHEST_TIME = 8e12;
const SHORTEST_PERIOD = 2 ** 22 * POSITIONS_A_MILLISECOND;
const PERIOD_LENGTHS = Array.from({ length: 8 }, (_, level) => SHORTEST_PERIOD * 4 ** level);

export const PAST_EVERY_POSITION = Number.MAX_SAFE_INTEGER;

/** In the order of the ids, as feeds are. */
export function positionOf({ id, created_at }: Pick<ArticleRow, "id" | "created_at">): number {
  const time = Math.max(-FARTHEST_TIME, Math.min(created_at, FARTHEST_TIME));
  return time * POSITIONS_A_MILLISECOND + orderInMillisecond(id);
}

function periodTerm(level: number, position: number): string {
  return `@${level}${Math.floor(position / (SHORTEST_PERIOD * 4 ** level)).toString(36)}`;
}

export function periodTermsOf(position: number): string[] {
  return PERIOD_LENGTHS.map((_, level) => periodTerm(level, position));
}

/** A stretch of entries, which ends where the one before it began. */
interface Stretch {
  start: number;
  periods: string[];
}

/** The few periods that lead back from just below `before`, at least one, and otherwise no further than `earliest`. */
export function stretchBefore(before: number, earliest: number): Stretch {
  const periods: string[] = [];
  let start = Math.ceil(before / SHORTEST_PERIOD) * SHORTEST_PERIOD;
  let previousLevel = 0;
  for (;;) {
    const level = PERIOD_LENGTHS.findLastIndex((length) => start % length === 0 && start - length >= earliest);
    // Shorter periods would bring it nearer to `earliest`, but the next stretch would then need as many again.
    if (level < previousLevel && periods.length > 0) return { start, periods };
    previousLevel = Math.max(level, 0);
    start -= SHORTEST_PERIOD * 4 ** previousLevel;
    periods.push(periodTerm(previousLevel, start));
  }
}
