import { randomId } from "@/drafts/random-id";
import { currentSession } from "@/storage/session-store";

import { CallFailure } from "./call-failure";

const unanswered = new Map<string, string[]>();

/**
 * Sends a write under a fresh idempotency key, unless the same action earlier got no answer: then this is its retry,
 * and repeats its key. So ten taps count ten times, and a retried tap once.
 */
export async function withRetryKey<Answer>(action: string, send: (key: string) => Promise<Answer>): Promise<Answer> {
  const slot = `${currentSession.get()?.userId} ${action}`;
  const key = unanswered.get(slot)?.shift() ?? randomId();
  try {
    return await send(key);
  } catch (error) {
    if (error instanceof CallFailure && error.outcomeUnknown)
      unanswered.set(slot, [...(unanswered.get(slot) ?? []), key]);
    throw error;
  }
}
