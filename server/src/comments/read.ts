import type { Comment } from "@tenvotes/contract";
import type { SelectQueryBuilder } from "kysely";

import { findVisibleArticle } from "../articles/lookup";
import { prepared, type Params } from "../db/prepared";
import type { CommentRow, Db, Tables } from "../db/tables";
import { AUTHOR_COLUMNS, authorOf, type AuthorColumns } from "../people/authors";
import { orNotFound } from "../request-error";
import { isoTime } from "../time";

export type ShownComment = CommentRow & AuthorColumns;

export function selectComments(db: Db): SelectQueryBuilder<Tables, "comments" | "users", ShownComment> {
  return db
    .selectFrom("comments")
    .innerJoin("users", "users.id", "comments.author_id")
    .select(["comments.id", "article_id", "text", "score", "status", "comments.created_at"])
    .select(AUTHOR_COLUMNS);
}

export const selectComment = prepared((db, param: Params<{ id: string }>) =>
  db.selectFrom("comments").selectAll().where("id", "=", param("id")),
);

const selectOne = prepared((db, param: Params<{ id: string }>) =>
  selectComments(db).where("comments.id", "=", param("id")),
);

const selectMentions = prepared((db, param: Params<{ articleId: string; firstId: string; lastId: string }>) =>
  db
    .selectFrom("comment_mentions")
    .innerJoin("users", "users.id", "comment_mentions.user_id")
    .where("article_id", "=", param("articleId"))
    .where("comment_id", ">=", param("firstId"))
    .where("comment_id", "<=", param("lastId"))
    .where("username", "is not", null)
    .orderBy("comment_id")
    .orderBy("position")
    .select(["comment_id", "users.id", "username"])
    .$narrowType<{ username: string }>(),
);

/** As a guest sees it; `withVotesOf` adds what is the viewer's own. */
export function commentOf(row: ShownComment, mentions: Comment["mentions"]): Comment {
  return {
    id: row.id,
    articleId: row.article_id,
    author: authorOf(row),
    text: row.text,
    mentions,
    score: row.score,
    status: row.status,
    voted: false,
    createdAt: isoTime(row.created_at),
  };
}

/** Takes comments of one article, oldest first. */
export async function withMentions(db: Db, rows: ShownComment[]): Promise<Comment[]> {
  const naming = rows.filter((row) => row.text.includes("@"));
  const [first, last] = [naming[0], naming.at(-1)];
  const mentions =
    first && last
      ? await selectMentions.all(db, { articleId: first.article_id, firstId: first.id, lastId: last.id })
      : [];
  return rows.map((row) =>
    commentOf(
      row,
      mentions.filter((mention) => mention.comment_id === row.id).map(({ id, username }) => ({ id, username })),
    ),
  );
}

/** A comment of a visible article, even if the comment itself was deleted. */
export async function findComment(db: Db, id: string): Promise<ShownComment> {
  const row = orNotFound(await selectOne.first(db, { id }));
  await findVisibleArticle(db, row.article_id);
  return row;
}

export async function findVisibleComment(db: Db, id: string): Promise<ShownComment> {
  const row = await findComment(db, id);
  return orNotFound(row.status === "visible" ? row : undefined);
}
