import { normalizeTag, SEARCH_SUGGESTIONS, type Card, type TagCount } from "@tenvotes/contract";
import { sql } from "kysely";

import type { Context } from "../context";
import { firstIdAt } from "../db/ids";
import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { termsOfLine } from "../search-index/terms";
import { DAY } from "../time";

const LATELY = 90 * DAY;
/** In a busy community only this many of the newest uses are counted. */
const MOST_USES = 2000;
const POPULAR_TAGS = 50;

const selectPopular = prepared((db, param: Params<{ oldestId: string }>) => {
  const uses = db
    .selectFrom("article_tags")
    .select("tag")
    .where("article_id", ">=", param("oldestId"))
    .orderBy("article_id", "desc")
    .orderBy("tag", "desc")
    .limit(sql.lit(MOST_USES));
  return db
    .selectFrom(uses.as("uses"))
    .select((eb) => ["tag", eb.fn.countAll<number>().as("count")])
    .groupBy("tag")
    .orderBy("count", "desc")
    .orderBy("tag")
    .limit(sql.lit(POPULAR_TAGS));
});

/** A community with no recent tags, such as a blog that was just imported, gets those of its newest articles. */
export async function popularTags({ db, clock }: Context): Promise<TagCount[]> {
  const recent = await selectPopular.all(db, { oldestId: firstIdAt(clock.now() - LATELY) });
  return recent.length > 0 ? recent : selectPopular.all(db, { oldestId: "" });
}

const selectTagFrom = prepared((db, param: Params<{ from: string }>) =>
  db.selectFrom("article_tags").select("tag").where("tag", ">=", param("from")).orderBy("tag").limit(sql.lit(1)),
);

/** Steps from tag to tag, so that a common one's articles are not walked. */
async function tagsStartingWith(db: Db, prefix: string): Promise<string[]> {
  const tags: string[] = [];
  for (let from = prefix; tags.length < SEARCH_SUGGESTIONS; from = `${tags.at(-1)} `) {
    const row = await selectTagFrom.first(db, { from });
    if (!row?.tag.startsWith(prefix)) break;
    tags.push(row.tag);
  }
  return tags;
}

/** The tags that begin with the query, then those on the found cards that have its words in any form. */
export async function matchingTags(db: Db, query: string, terms: string[], found: Card[]): Promise<string[]> {
  const withTerms = [...new Set(found.flatMap(({ tags }) => tags))].filter((tag) => {
    const ofTag = termsOfLine(tag);
    return terms.every((term) => ofTag.has(term));
  });
  return [...new Set([...(await tagsStartingWith(db, normalizeTag(query))), ...withTerms])].slice(
    0,
    SEARCH_SUGGESTIONS,
  );
}
