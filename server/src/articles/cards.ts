import type { Card } from "@tenvotes/contract";
import type { SelectQueryBuilder } from "kysely";

import { IS_PUBLISHED } from "../db/conditions";
import type { ArticleRow, Db, Tables } from "../db/tables";
import { AUTHOR_COLUMNS, authorOf, type AuthorColumns } from "../people/authors";
import { isoTime } from "../time";

export type CardRow = AuthorColumns & Omit<ArticleRow, "status" | "revision">;

/** Visible articles with their authors. */
export function selectCards(db: Db): SelectQueryBuilder<Tables, "articles" | "users", CardRow> {
  return db
    .selectFrom("articles")
    .innerJoin("users", "users.id", "articles.author_id")
    .where(IS_PUBLISHED)
    .select(AUTHOR_COLUMNS)
    .select(["articles.id", "title", "tags", "articles.plus", "articles.minus", "comment_count"])
    .select(["articles.created_at", "edited_at"]);
}

export function cardOf(row: CardRow): Card {
  return {
    id: row.id,
    title: row.title,
    author: authorOf(row),
    tags: JSON.parse(row.tags) as string[],
    plus: row.plus,
    minus: row.minus,
    commentCount: row.comment_count,
    createdAt: isoTime(row.created_at),
    editedAt: row.edited_at === null ? null : isoTime(row.edited_at),
  };
}
