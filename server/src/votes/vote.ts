import type { ArticleTally, CommentTally, VoteValue } from "@tenvotes/contract";

import { IS_PUBLISHED } from "../articles/cards";
import { findVisibleArticle } from "../articles/lookup";
import { copyTalliesToTags } from "../articles/tags";
import { findVisibleComment } from "../comments/read";
import { hasVoted } from "../comments/voted";
import type { Context } from "../context";
import { newId } from "../db/ids";
import { prepared, preparedInsert } from "../db/prepared";
import type { VoteRow } from "../db/tables";
import { found, Refusal } from "../http/refusal";
import { voteBudget } from "../writes/daily-budgets";
import { postOnce, type Poster } from "../writes/post-once";
import type { UserWrite } from "../writes/write-as";

const insertVote = preparedInsert("votes");

const addToArticle = prepared((db, { id, plus, minus }: { id: string; plus: number; minus: number }) =>
  db
    .updateTable("articles")
    .set((eb) => ({ plus: eb("plus", "+", plus), minus: eb("minus", "+", minus) }))
    .where("id", "=", id)
    .where(IS_PUBLISHED)
    .returning(["id", "author_id", "plus", "minus"]),
);

const addToComment = prepared((db, { id, value }: { id: string; value: number }) =>
  db
    .updateTable("comments")
    .set((eb) => ({ score: eb("score", "+", value) }))
    .where("id", "=", id)
    .where("status", "=", "visible")
    .returning("score"),
);

/** Gives the votes left today. */
async function castVote(write: UserWrite, vote: Pick<VoteRow, "target_type" | "target_id" | "value">): Promise<number> {
  const votesLeft = await voteBudget.spend(write);
  await insertVote.run(write.db, { ...vote, id: newId(write.now), user_id: write.user.id, created_at: write.now });
  return votesLeft;
}

export function voteOnArticle(context: Context, poster: Poster, id: string, value: VoteValue): Promise<ArticleTally> {
  return postOnce(context, poster, {
    content: ["article vote", id, value],
    async recall({ db, user, now }) {
      const { plus, minus } = await findVisibleArticle(db, id);
      return { plus, minus, votesLeft: voteBudget.left(user, now) };
    },
    async perform(write) {
      const article = found(
        await addToArticle.first(write.db, { id, plus: Number(value > 0), minus: Number(value < 0) }),
      );
      if (article.author_id === write.user.id) throw new Refusal("own_content");
      const votesLeft = await castVote(write, { target_type: "article", target_id: id, value });
      await copyTalliesToTags(write.db, article);
      return { targetId: id, result: { plus: article.plus, minus: article.minus, votesLeft } };
    },
  });
}

export function voteOnComment(context: Context, poster: Poster, id: string, value: VoteValue): Promise<CommentTally> {
  return postOnce(context, poster, {
    content: ["comment vote", id, value],
    async recall({ db, user, now }) {
      const { score } = await findVisibleComment(db, id);
      return { score, votesLeft: voteBudget.left(user, now) };
    },
    async perform(write) {
      const comment = await findVisibleComment(write.db, id);
      if (comment.author_id === write.user.id) throw new Refusal("own_content");
      if (await hasVoted(write.db, write.user.id, id)) throw new Refusal("already_voted");
      const votesLeft = await castVote(write, { target_type: "comment", target_id: id, value });
      const { score } = found(await addToComment.first(write.db, { id, value }));
      return { targetId: id, result: { score, votesLeft } };
    },
  });
}
