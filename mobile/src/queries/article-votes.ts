import { useQuery, type QueryClient } from "@tanstack/react-query";
import type { VoteValue } from "@tenvotes/contract";
import { useRef, useState } from "react";

import { CallFailure, failedWith } from "@/api/call-failure";
import { accountCalls } from "@/services/accounts";
import { articleCalls } from "@/services/articles";
import { randomId } from "@/utils/random-id";

import { invalidate, useAction } from "./actions";
import { articleKeys, editCard, updateCards } from "./articles";
import { editMe, storeMe, useMe } from "./me";
import { spendVote } from "./votes";

const RECHECK_MS = 3000;

interface FailedVote {
  id: string;
  error: unknown;
  /** Before the vote. */
  votesLeft: number | undefined;
}

export interface ArticleVoting {
  vote: (value: VoteValue) => void;
  /** The votes that are on their way. */
  sending: VoteValue[];
  /** Why the last vote failed, unless it has turned out to be counted. */
  error: unknown;
  /** What is known of a vote that got no answer. */
  unanswered?: "unknown" | "notCounted";
}

function isUnanswered(error: unknown): boolean {
  return error instanceof CallFailure && error.outcomeUnknown;
}

/** Shows the true figures, and gives the votes that are left. */
async function readFigures(client: QueryClient, articleId: string): Promise<number> {
  const [article, me] = await Promise.all([articleCalls.read(articleId), accountCalls.me()]);
  updateCards(client, [article]);
  storeMe(client, me);
  return me.votesLeft;
}

export function useArticleVoting(id: string): ArticleVoting {
  const votesLeft = useMe()?.votesLeft;
  const latestTotal = useRef(0);
  const [sending, setSending] = useState<VoteValue[]>([]);
  const [failed, setFailed] = useState<FailedVote>();

  const send = useAction(async (client, value: VoteValue) => {
    // A tap retries a lost vote only while the figures are the same. Once they show that vote, it is a new one.
    const action = `${value} ${id} ${votesLeft}`;
    const tally = await spendVote(client, action, (key) => articleCalls.vote(id, value, key)).catch(
      (error: unknown) => {
        if (failedWith(error, "not_found")) invalidate(client, articleKeys.one(id));
        throw error;
      },
    );
    // Each tap is a call of its own, so answers can overtake each other. The largest total is the latest.
    const { plus, minus } = tally;
    if (plus + minus < latestTotal.current) return;
    latestTotal.current = plus + minus;
    editCard(client, id, () => ({ plus, minus }));
    editMe(client, { votesLeft: tally.votesLeft });
  });

  const lost = isUnanswered(failed?.error);
  const { data: trulyLeft } = useQuery({
    queryKey: ["lost-vote", failed?.id],
    queryFn: ({ client }) => readFigures(client, id),
    enabled: lost,
    retry: (_failures, error) => isUnanswered(error),
    retryDelay: RECHECK_MS,
    gcTime: 0,
  });

  function vote(value: VoteValue): void {
    setFailed(undefined);
    setSending((others) => [...others, value]);
    send(value)
      .catch((error: unknown) => setFailed({ id: randomId(), error, votesLeft }))
      .finally(() => setSending((all) => all.filter((_, index) => index !== all.indexOf(value))));
  }

  if (!lost || trulyLeft === undefined)
    return { vote, sending, error: failed?.error, unanswered: lost ? "unknown" : undefined };
  const counted = trulyLeft < (failed?.votesLeft ?? Infinity);
  return { vote, sending, error: undefined, unanswered: counted ? undefined : "notCounted" };
}
