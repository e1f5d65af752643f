import type { Comment, NewComment } from "@tenvotes/contract";

import { lockVisibleArticle } from "../articles/lookup";
import type { Context } from "../context";
import { newId } from "../db/ids";
import { prepared, preparedInsert, type Params } from "../db/prepared";
import type { CommentRow } from "../db/tables";
import { findMentioned, recordMentions } from "../mentions/notify";
import { joinArticlePeople } from "../people/suggestions";
import { orNotFound } from "../request-error";
import { startCommentCooldown } from "../writes/cooldowns";
import { idempotentWrite, type Caller } from "../writes/idempotency";
import { commentOf, findComment, withMentions } from "./read";
import { recordUnseen } from "./unseen";

const insertComment = preparedInsert("comments");

export const changeCommentCount = prepared((db, param: Params<{ articleId: string; by: number }>) =>
  db
    .updateTable("articles")
    .set((eb) => ({ comment_count: eb("comment_count", "+", param("by")) }))
    .where("id", "=", param("articleId")),
);

/** The comment, its notifications and their waiting mail commit together. */
export function postComment(context: Context, caller: Caller, { articleId, text }: NewComment): Promise<Comment> {
  return idempotentWrite(context, caller, {
    content: ["comment", articleId, text],
    async replay({ db }, id) {
      const [comment] = await withMentions(db, [await findComment(db, id)]);
      return orNotFound(comment);
    },
    async perform(write) {
      const { db, user, now } = write;
      const article = await lockVisibleArticle(db, articleId);
      const mentioned = await findMentioned(write, text);
      await startCommentCooldown(write);

      const comment: CommentRow = {
        id: newId(now),
        article_id: articleId,
        author_id: user.id,
        text,
        score: 0,
        status: "visible",
        created_at: now,
      };
      await insertComment.run(db, comment);
      await changeCommentCount.run(db, { articleId, by: 1 });
      await joinArticlePeople(write, articleId);
      await recordUnseen(db, comment, article.author_id);
      await recordMentions(write, comment, mentioned);

      const shown = { ...comment, username: user.username, monster_seed: user.monster_seed };
      const mentions = mentioned.map(({ id, username }) => ({ id, username }));
      return { targetId: comment.id, result: commentOf(shown, mentions) };
    },
  });
}
