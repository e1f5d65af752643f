import { MID_HOURS, SECTION_VOTES, type Card, type FeedQuery, type Page } from "@tenvotes/contract";
import { sql } from "kysely";
import * as z from "zod";

import type { Context } from "../context";
import { firstIdAt, PAST_EVERY_KEY } from "../db/ids";
import { prepared, type Params, type Statement } from "../db/prepared";
import type { Cacheable } from "../http/cache";
import { PAGE_LIMIT, pageOf, readCursor } from "../http/paging";
import { HOUR } from "../time";
import { cardOf, selectCards, type CardRow } from "./cards";
import type { Tally } from "./tallies";

const TALLY_OF_SECTION = { mid: null, top: "plus", btm: "minus" } as const;
const MID_LIFE = MID_HOURS * HOUR;
const PAST_EVERY_TALLY = 2 ** 31 - 1;
const feedPosition = z.tuple([z.int32(), z.string()]);

interface FeedKind {
  tally: Tally | null;
  byTag: boolean;
  byAuthor: boolean;
}

interface FeedArgs {
  tag: string;
  authorId: string;
  oldestId: string;
  beforeTally: number;
  beforeId: string;
}

/** Each kind of feed walks one index in its own order, so a page costs the same at any depth. */
function prepareFeed({ tally, byTag, byAuthor }: FeedKind): Statement<FeedArgs, CardRow> {
  return prepared((db, param: Params<FeedArgs>) => {
    const walked = byTag ? "article_tags" : "articles";
    const id = sql.ref<string>(byTag ? "article_tags.article_id" : "articles.id");
    const cards = selectCards(db)
      .$if(byAuthor, (query) =>
        query.where(sql.ref(`${walked}.author_id`), "=", param("authorId")).where("username", "is not", null),
      )
      .$if(byTag, (query) =>
        query.innerJoin("article_tags", "article_tags.article_id", "articles.id").where("tag", "=", param("tag")),
      )
      .limit(PAGE_LIMIT);
    if (!tally) return cards.where(id, ">=", param("oldestId")).where(id, "<", param("beforeId")).orderBy(id, "desc");

    // Votes only add, so a card moves towards pages already read and is never shown twice.
    const votes = sql.ref<number>(`${walked}.${tally}`);
    return cards
      .where(votes, ">=", sql.lit(SECTION_VOTES))
      .where(sql<boolean>`(${votes}, ${id}) < (${param("beforeTally")}, ${param("beforeId")})`)
      .orderBy(votes, "desc")
      .orderBy(id, "desc");
  });
}

const feeds = new Map<string, Statement<FeedArgs, CardRow>>();

function feedOf(kind: FeedKind): Statement<FeedArgs, CardRow> {
  const name = Object.values(kind).join();
  const feed = feeds.get(name) ?? prepareFeed(kind);
  feeds.set(name, feed);
  return feed;
}

export async function listArticles({ db, clock }: Context, query: FeedQuery): Promise<Cacheable<Page<Card>>> {
  const { section, tag = "", authorId = "", before = PAST_EVERY_KEY, cursor } = query;
  const tally = section ? TALLY_OF_SECTION[section] : null;
  const list = tally ?? "newest";
  const [beforeTally, beforeId] = readCursor(list, feedPosition, cursor) ?? [PAST_EVERY_TALLY, before];
  const oldestId = section === "mid" ? firstIdAt(clock.now() - MID_LIFE + 1) : "";

  const feed = feedOf({ tally, byTag: tag !== "", byAuthor: authorId !== "" });
  const rows = await feed.all(db, { tag, authorId, oldestId, beforeTally, beforeId });
  const oldest = rows.at(-1);
  return {
    answer: pageOf(list, rows, cardOf, (row) => [tally ? row[tally] : 0, row.id]),
    changesAt: section === "mid" && oldest ? oldest.created_at + MID_LIFE : undefined,
  };
}
