import { setImmediate } from "node:timers/promises";

import pLimit, { type LimitFunction } from "p-limit";

import { RequestError } from "../request-error";

// Hashing has few threads, so each caller first waits in a queue of their own. Their flood then delays only them.

const LONGEST_QUEUE = 500;
/** One more than the hashing threads, which keeps them busy while a call commits. */
const CALLS_PER_NETWORK = 3;

const queues = new Map<string, { limit: LimitFunction; calls: number }>();

async function inQueue<Result>(key: string, concurrency: number, work: () => Promise<Result>): Promise<Result> {
  const queue = queues.get(key) ?? { limit: pLimit(concurrency), calls: 0 };
  if (queue.calls >= LONGEST_QUEUE) throw new RequestError("rate_limited", { retryAfterSeconds: 1 });
  queues.set(key, queue);
  queue.calls++;
  try {
    // A run of refusals never waits for anything, so it must give way to other callers.
    return await queue.limit(() => setImmediate().then(work));
  } finally {
    if (--queue.calls === 0) queues.delete(key);
  }
}

/** Many people may share a network, so a flood of one kind of call leaves them the other kinds. */
export function inNetworkQueue<Result>(
  kind: "sign-up" | "sign-in" | "password",
  network: string,
  work: () => Promise<Result>,
): Promise<Result> {
  return inQueue(`${kind} ${network}`, CALLS_PER_NETWORK, work);
}

/** One at a time, so that each try sees the count of wrong passwords that the one before it left. */
export function inAccountQueue<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
  return inQueue(userId, 1, work);
}
