import pLimit, { type LimitFunction } from "p-limit";

import { giveWay } from "../give-way";
import { RequestError } from "../request-error";

type Queue = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Runs `places` jobs of one key at once, and the rest in order. Past `longest` of them, a job is refused. */
export function queueForEachKey(places: number, longest = Infinity): Queue {
  const queues = new Map<string, { limit: LimitFunction; jobs: number }>();
  return async (key, work) => {
    const queue = queues.get(key) ?? { limit: pLimit(places), jobs: 0 };
    if (queue.jobs >= longest) throw new RequestError("rate_limited", { retryAfterSeconds: 1 });
    queues.set(key, queue);
    queue.jobs++;
    try {
      // A run of refusals never waits for anything, so it must give way to other callers.
      return await queue.limit(() => giveWay().then(work));
    } finally {
      if (--queue.jobs === 0) queues.delete(key);
    }
  };
}
