import { PAGE_SIZE } from "@tenvotes/contract";

import type { Db } from "../db/tables";
import { giveWay } from "../give-way";
import { inHeading } from "./entries";
import { matchEntries, type Clauses, type Match } from "./match";
import { PAST_EVERY_POSITION } from "./periods";
import { canMatchAtOnce } from "./shortcut";
import { readSpread, stretchesOf } from "./stretches";

export type Place = [group: number, position: number];

export interface GroupedMatch extends Match {
  group: number;
}

/** First the articles with every term in their title or tags, then those that need their text for at least one. */
function groupsOf(terms: string[]): Clauses[] {
  const anywhere = terms.length > 1 ? terms.map((term) => [term, inHeading(term)]) : [];
  return [terms.map((term) => [inHeading(term)]), [...anywhere, terms]];
}

/** The matches that follow a place: a page, and more if there are more. Nothing is scored. */
export async function findMatches(db: Db, terms: string[], after?: Place): Promise<GroupedMatch[]> {
  const [firstGroup, firstBefore] = after ?? [0, PAST_EVERY_POSITION];
  const found: GroupedMatch[] = [];
  for (const [group, clauses] of groupsOf(terms).entries()) {
    if (group < firstGroup) continue;
    const before = group === firstGroup ? firstBefore : PAST_EVERY_POSITION;
    const stretches = (await canMatchAtOnce(db, clauses))
      ? [null]
      : stretchesOf(await readSpread(db), before, terms.length);
    for (const periods of stretches) {
      const matches = await matchEntries(db, periods ? [periods, ...clauses] : clauses, before);
      found.push(...matches.map((match) => ({ ...match, group })));
      if (found.length > PAGE_SIZE) return found;
      // SQLite answers on the main thread.
      await giveWay();
    }
  }
  return found;
}
