import type { Article } from "@tenvotes/contract";

import type { Db } from "../db/tables";
import { orNotFound } from "../request-error";
import { selectKey } from "../writes/idempotency";
import { readArticle } from "./read";

/** Lets a client whose publish went unanswered learn whether it arrived, without sending it again. */
export async function readArticleByKey(db: Db, userId: string, key: string): Promise<Article> {
  const article = await readArticle(db, userId, orNotFound(await selectKey.first(db, { userId, key })).target_id);
  // The key of a vote names an article too, but never the voter's own.
  return orNotFound(article.author?.id === userId ? article : undefined);
}
