import type { QueryClient } from "@tanstack/react-query";

import { CallFailure } from "@/api/call-failure";
import { randomId } from "@/utils/random-id";

const unansweredKeys = new WeakMap<QueryClient, Map<string, string[]>>();

/**
 * Sends a write under a fresh idempotency key, unless the same action earlier got no answer: then this is its retry,
 * and repeats its key. So ten taps count ten times, and a retried tap once.
 */
export async function withRetryKey<Answer>(
  client: QueryClient,
  action: string,
  send: (key: string) => Promise<Answer>,
): Promise<Answer> {
  const unanswered = unansweredKeys.get(client) ?? new Map<string, string[]>();
  unansweredKeys.set(client, unanswered);
  const key = unanswered.get(action)?.shift() ?? randomId();
  try {
    return await send(key);
  } catch (error) {
    if (error instanceof CallFailure && error.outcomeUnknown)
      unanswered.set(action, [...(unanswered.get(action) ?? []), key]);
    throw error;
  }
}
