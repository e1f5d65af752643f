import { LRUCache } from "lru-cache";
import pLimit, { type LimitFunction } from "p-limit";

type Queue = <Result>(userId: string, work: () => Promise<Result>) => Promise<Result>;

/** Runs this many of one user's jobs at once, and the rest in order. */
export function queueForEachUser(places: number): Queue {
  const queues = new LRUCache<string, LimitFunction>({ max: 1000, memoMethod: () => pLimit(places) });
  return (userId, work) => queues.memo(userId)(work);
}
