import {
  PAGE_SIZE,
  SEARCH_SUGGESTIONS,
  type SearchPage,
  type SearchQuery,
  type SearchResult,
} from "@tenvotes/contract";
import { sql } from "kysely";
import * as z from "zod";

import { cardOf, selectCards } from "../articles/cards";
import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { pageOf, readCursor } from "../http/paging";
import { suggestPeople } from "../people/suggestions";
import { findMatches } from "../search-index/find";
import { termsOfQuery } from "../search-index/terms";
import { snippetOf } from "./snippet";
import { matchingTags } from "./tags";

const LIST = "search";
const searchPosition = z.tuple([z.literal([0, 1]), z.int()]);

/** A placeholder for each card of a page, so that one prepared statement serves every page. */
const SLOTS = Array.from({ length: PAGE_SIZE }, (_, slot) => `id${slot}`);

const selectFound = prepared((db, param: Params<Record<string, string>>) =>
  selectCards(db)
    .innerJoin("search_texts", "search_texts.article_id", "articles.id")
    .where(sql<boolean>`articles.id in (${sql.join(SLOTS.map(param))})`)
    .select(["search_texts.text", "offsets"]),
);

async function readResults(db: Db, ids: string[], terms: string[]): Promise<SearchResult[]> {
  const rows = await selectFound.all(db, Object.fromEntries(SLOTS.map((slot, index) => [slot, ids[index] ?? ""])));
  return ids
    .flatMap((id) => rows.find((row) => row.id === id) ?? [])
    .map((row) => ({ ...cardOf(row), ...snippetOf(row, terms) }));
}

export async function search(db: Db, { q, cursor }: SearchQuery): Promise<SearchPage> {
  const after = readCursor(LIST, searchPosition, cursor);
  const terms = termsOfQuery(q);
  if (terms.length === 0) return { items: [], nextCursor: null, people: [], tags: [] };

  const { items: ids, nextCursor } = pageOf(
    LIST,
    await findMatches(db, terms, after),
    (match) => match.article_id,
    (match) => [match.group, match.position],
  );
  const items = await readResults(db, ids, terms);
  if (after) return { items, nextCursor };

  const people = await suggestPeople(db, "", q.trim().replace(/^@/, ""));
  const tags = await matchingTags(db, q, terms, items);
  return { items, nextCursor, people: people.slice(0, SEARCH_SUGGESTIONS), tags };
}
