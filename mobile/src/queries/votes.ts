import type { QueryClient } from "@tanstack/react-query";
import type { Comment, VoteValue } from "@tenvotes/contract";
import { useRef } from "react";

import { failedWith } from "@/api/call-failure";
import { articleCalls } from "@/services/articles";
import { commentCalls } from "@/services/comments";

import { useAction, type Action } from "./actions";
import { editCard } from "./articles";
import { editComment } from "./comments";
import { editMe } from "./me";
import { withRetryKey } from "./retry-keys";

async function spendVote<Tally>(
  client: QueryClient,
  action: string,
  send: (key: string) => Promise<Tally>,
): Promise<Tally> {
  try {
    return await withRetryKey(client, action, send);
  } catch (error) {
    if (failedWith(error, "no_votes_left")) editMe(client, { votesLeft: 0 });
    throw error;
  }
}

/** Each tap is a call of its own, so answers can overtake each other. Votes only grow: the largest total is the latest. */
export function useArticleVote(id: string): Action<VoteValue> {
  const latestTotal = useRef(0);
  return useAction(async (client, value) => {
    const { plus, minus, votesLeft } = await spendVote(client, `${value} ${id}`, (key) =>
      articleCalls.vote(id, value, key),
    );
    if (plus + minus < latestTotal.current) return;
    latestTotal.current = plus + minus;
    editCard(client, id, () => ({ plus, minus }));
    editMe(client, { votesLeft });
  });
}

export function useCommentVote(): Action<Comment> {
  return useAction(async (client, comment) => {
    const { id } = comment;
    const { score, votesLeft } = await spendVote(client, `comment ${id}`, (key) => commentCalls.voteUp(id, key));
    editComment(client, comment, { score, voted: true });
    editMe(client, { votesLeft });
  });
}
