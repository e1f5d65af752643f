import type { Comment, VoteValue } from "@tenvotes/contract";
import { useRef } from "react";

import { editCard, editItem } from "@/api/cache-edits";
import { failedWith } from "@/api/call-failure";
import { queryKeys } from "@/api/query-keys";
import { withRetryKey } from "@/api/retry-keys";
import { articleCalls } from "@/services/articles";
import { commentCalls } from "@/services/comments";

import { editMe } from "./use-me";

async function spendVote<Tally>(action: string, send: (key: string) => Promise<Tally>): Promise<Tally> {
  try {
    return await withRetryKey(action, send);
  } catch (error) {
    if (failedWith(error, "no_votes_left")) editMe({ votesLeft: 0 });
    throw error;
  }
}

/** Each tap is a call of its own, so answers can overtake each other. Votes only grow: the largest total is the latest. */
export function useArticleVote(id: string, onRefusal: (error: unknown) => void): (value: VoteValue) => void {
  const latestTotal = useRef(0);

  async function vote(value: VoteValue): Promise<void> {
    const { plus, minus, votesLeft } = await spendVote(`${value} ${id}`, (key) => articleCalls.vote(id, value, key));
    if (plus + minus < latestTotal.current) return;
    latestTotal.current = plus + minus;
    editCard(id, () => ({ plus, minus }));
    editMe({ votesLeft });
  }

  return (value) => void vote(value).catch(onRefusal);
}

export async function voteCommentUp({ id, articleId }: Comment): Promise<void> {
  const { score, votesLeft } = await spendVote(`comment ${id}`, (key) => commentCalls.voteUp(id, key));
  editItem<Comment>(queryKeys.threadsOf(articleId), id, () => ({ score, voted: true }));
  editMe({ votesLeft });
}
