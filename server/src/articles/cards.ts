import type { Card } from "@tenvotes/contract";
import { plainText, splitIntoBlocks } from "@tenvotes/contract/markdown";
import { sql, type SelectQueryBuilder } from "kysely";

import { IS_PUBLISHED } from "../db/conditions";
import type { ArticleRow, Db, Tables } from "../db/tables";
import { AUTHOR_COLUMNS, authorOf, type AuthorColumns } from "../people/authors";
import { isoTime } from "../time";
import { excerptOf } from "./excerpt";

export type CardRow = AuthorColumns & Omit<ArticleRow, "status" | "revision"> & { opening: string | null };

// Until the backfill reaches an article of release 0.1.0, its card is made from the start and length of its body.
const OWN_BODY = sql`from article_bodies as own where own.article_id = articles.id`;
const OPENING = sql<string | null>`case when minutes = 0 then (select substr(own.body, 1, 1000) ${OWN_BODY}) end`;
const MINUTES = sql<number>`case when minutes = 0 then (select 1 + length(own.body) / 1500 ${OWN_BODY}) else minutes end`;

/** Visible articles with their authors. */
export function selectCards(db: Db): SelectQueryBuilder<Tables, "articles" | "users", CardRow> {
  return db
    .selectFrom("articles")
    .innerJoin("users", "users.id", "articles.author_id")
    .where(IS_PUBLISHED)
    .select(AUTHOR_COLUMNS)
    .select(["articles.id", "title", "tags", "articles.plus", "articles.minus", "comment_count"])
    .select(["articles.created_at", "edited_at", "articles.excerpt", MINUTES.as("minutes"), OPENING.as("opening")]);
}

export function cardOf(row: CardRow): Card {
  return {
    id: row.id,
    title: row.title,
    excerpt: row.opening === null ? row.excerpt : excerptOf(plainText(splitIntoBlocks(row.opening))),
    minutes: row.minutes,
    author: authorOf(row),
    tags: JSON.parse(row.tags) as string[],
    plus: row.plus,
    minus: row.minus,
    commentCount: row.comment_count,
    createdAt: isoTime(row.created_at),
    editedAt: row.edited_at === null ? null : isoTime(row.edited_at),
  };
}
