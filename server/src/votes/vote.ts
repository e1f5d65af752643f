import type { ArticleTally, CommentTally, VoteValue } from "@tenvotes/contract";

import { findVisibleArticle, lockVisibleArticle } from "../articles/lookup";
import { RAISE_TALLY } from "../articles/tallies";
import { findVisibleComment } from "../comments/read";
import { hasVoted } from "../comments/voted";
import type { Context } from "../context";
import { newId } from "../db/ids";
import { prepared, preparedInsert, type Params } from "../db/prepared";
import type { VoteRow } from "../db/tables";
import { orNotFound, RequestError } from "../request-error";
import { voteBudget } from "../writes/daily-budgets";
import { idempotentWrite, type Caller } from "../writes/idempotency";
import type { UserWrite } from "../writes/write-as";

const insertVote = preparedInsert("votes");

const addToComment = prepared((db, param: Params<{ id: string; value: number }>) =>
  db
    .updateTable("comments")
    .set((eb) => ({ score: eb("score", "+", param("value")) }))
    .where("id", "=", param("id"))
    .where("status", "=", "visible")
    .returning("score"),
);

/** Gives the votes left today. */
async function castVote(write: UserWrite, vote: Pick<VoteRow, "target_type" | "target_id" | "value">): Promise<number> {
  const votesLeft = await voteBudget.spend(write);
  await insertVote.run(write.db, { ...vote, id: newId(write.now), user_id: write.user.id, created_at: write.now });
  return votesLeft;
}

export function voteOnArticle(context: Context, caller: Caller, id: string, value: VoteValue): Promise<ArticleTally> {
  return idempotentWrite(context, caller, {
    content: ["article vote", id, value],
    async replay({ db, user, now }) {
      const { plus, minus } = await findVisibleArticle(db, id);
      return { plus, minus, votesLeft: voteBudget.left(user, now) };
    },
    async perform(write) {
      const article = await lockVisibleArticle(write.db, id);
      if (article.author_id === write.user.id) throw new RequestError("own_content");
      const votesLeft = await castVote(write, { target_type: "article", target_id: id, value });
      const { plus, minus } = await RAISE_TALLY[value > 0 ? "plus" : "minus"](write.db, article);
      return { targetId: id, result: { plus, minus, votesLeft } };
    },
  });
}

export function voteOnComment(context: Context, caller: Caller, id: string, value: VoteValue): Promise<CommentTally> {
  return idempotentWrite(context, caller, {
    content: ["comment vote", id, value],
    async replay({ db, user, now }) {
      const { score } = await findVisibleComment(db, id);
      return { score, votesLeft: voteBudget.left(user, now) };
    },
    async perform(write) {
      const comment = await findVisibleComment(write.db, id);
      if (comment.author_id === write.user.id) throw new RequestError("own_content");
      if (await hasVoted(write.db, write.user.id, id)) throw new RequestError("already_voted");
      const votesLeft = await castVote(write, { target_type: "comment", target_id: id, value });
      const { score } = orNotFound(await addToComment.first(write.db, { id, value }));
      return { targetId: id, result: { score, votesLeft } };
    },
  });
}
