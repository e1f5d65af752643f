import type { Article, NewArticle } from "@tenvotes/contract";

import type { Context } from "../context";
import { newId } from "../db/ids";
import { preparedInsert } from "../db/prepared";
import type { ArticleRow } from "../db/tables";
import { acceptPictures } from "../images/access";
import { attachPictures } from "../images/usage";
import { joinArticlePeople } from "../people/suggestions";
import { addToIndex } from "../search-index/entries";
import { startPublishCooldown } from "../writes/cooldowns";
import { idempotentWrite, type Caller } from "../writes/idempotency";
import type { UserWrite } from "../writes/write-as";
import { pullBackMarkers, refreshLatestArticle } from "./latest";
import { parseBody, type ParsedBody } from "./parse-body";
import { readArticle } from "./read";
import { replaceTags } from "./tags";

export interface ArticleToInsert extends Required<NewArticle> {
  parsed: ParsedBody;
  /** From `acceptPictures`. */
  imageIds: string[];
  createdAt: number;
  editedAt?: number | null;
  /** One that `newId` made from `createdAt` beforehand. */
  id?: string;
}

const insertRow = preparedInsert("articles");
const insertBody = preparedInsert("article_bodies");

/** Adds an article of the locked user, checking nothing, and gives its id. Its date is its place in every list. */
export async function insertArticle(
  write: UserWrite,
  { title, body, tags, parsed, imageIds, createdAt, editedAt = null, id = newId(createdAt) }: ArticleToInsert,
): Promise<string> {
  const { db, user, now } = write;
  const article: ArticleRow = {
    id,
    author_id: user.id,
    title,
    tags: JSON.stringify(tags),
    ...parsed.card,
    plus: 0,
    minus: 0,
    comment_count: 0,
    revision: 1,
    status: "published",
    created_at: createdAt,
    edited_at: editedAt,
  };
  await insertRow.run(db, article);
  await insertBody.run(db, { article_id: article.id, body });
  await replaceTags(db, article, tags);
  await addToIndex(db, article, parsed.searchText);
  await attachPictures(db, article.id, imageIds);
  await joinArticlePeople(write, article.id);
  if (user.latest_article_at > now) await pullBackMarkers.run(db, { authorId: user.id, to: now - 1 });
  await refreshLatestArticle.run(db, { authorId: user.id });
  return article.id;
}

export async function publishArticle(
  context: Context,
  caller: Caller,
  { title, body, tags = [] }: NewArticle,
): Promise<Article> {
  const parsed = await parseBody(body);
  return idempotentWrite(context, caller, {
    content: ["article", title, body, tags],
    replay: ({ db, user }, id) => readArticle(db, user.id, id),
    async perform(write) {
      const imageIds = await acceptPictures(write, parsed.pictureNames);
      await startPublishCooldown(write);
      const id = await insertArticle(write, { title, body, tags, parsed, imageIds, createdAt: write.now });
      return { targetId: id, result: await readArticle(write.db, write.user.id, id) };
    },
  });
}
