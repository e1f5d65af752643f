import type { Article, NewArticle } from "@tenvotes/contract";

import type { Context } from "../context";
import { newId } from "../db/ids";
import { preparedInsert } from "../db/prepared";
import type { ArticleRow } from "../db/tables";
import { acceptPictures, attachPictures } from "../images/usage";
import { joinArticlePeople } from "../people/suggestions";
import { startPublishCooldown } from "../writes/cooldowns";
import { idempotentWrite, type Caller } from "../writes/idempotency";
import { refreshLatestArticle } from "./latest";
import { readArticle } from "./read";
import { replaceTags } from "./tags";

const insertArticle = preparedInsert("articles");
const insertBody = preparedInsert("article_bodies");

export function publishArticle(
  context: Context,
  caller: Caller,
  { title, body, tags = [] }: NewArticle,
): Promise<Article> {
  return idempotentWrite(context, caller, {
    content: ["article", title, body, tags],
    replay: ({ db, user }, id) => readArticle(db, user.id, id),
    async perform(write) {
      const { db, user, now } = write;
      const imageIds = await acceptPictures(write, body);
      await startPublishCooldown(write);

      const article: ArticleRow = {
        id: newId(now),
        author_id: user.id,
        title,
        tags: JSON.stringify(tags),
        plus: 0,
        minus: 0,
        comment_count: 0,
        revision: 1,
        status: "published",
        created_at: now,
        edited_at: null,
      };
      await insertArticle.run(db, article);
      await insertBody.run(db, { article_id: article.id, body });
      await replaceTags(db, article, tags);
      await attachPictures(db, article.id, imageIds);
      await joinArticlePeople(write, article.id);
      await refreshLatestArticle.run(db, { authorId: user.id });
      return { targetId: article.id, result: await readArticle(db, user.id, article.id) };
    },
  });
}
