import type { QueryClient } from "@tanstack/react-query";
import type { Comment } from "@tenvotes/contract";

import { failedWith } from "@/api/call-failure";
import { commentCalls } from "@/services/comments";

import { useAction, type Action } from "./actions";
import { editComment } from "./comments";
import { editMe } from "./me";
import { withRetryKey } from "./retry-keys";

export async function spendVote<Tally>(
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

export function useCommentVote(): Action<Comment> {
  return useAction(async (client, comment) => {
    const { id } = comment;
    const { score, votesLeft } = await spendVote(client, `comment ${id}`, (key) => commentCalls.voteUp(id, key));
    editComment(client, comment, { score, voted: true });
    editMe(client, { votesLeft });
  });
}
