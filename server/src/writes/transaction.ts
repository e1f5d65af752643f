import type { Context } from "../context";
import type { Db } from "../db/tables";

/** Heard in this process alone, after each of its transactions. */
export const COMMIT_TOPIC = "commit";

/** One open transaction. On SQLite, using the context's `db` inside it would wait forever. */
export interface Write {
  db: Db;
  now: number;
  /** Sends a signal once the transaction has committed. */
  announce(topic: string): void;
}

/** `work` waits for nothing but the database, and changes rows in the order that `locks.ts` gives. */
export async function transact<Result>(context: Context, work: (write: Write) => Promise<Result>): Promise<Result> {
  const topics = new Set<string>();
  const result = await context.atomically((db) =>
    work({ db, now: context.clock.now(), announce: (topic) => topics.add(topic) }),
  );
  context.signals.wake(COMMIT_TOPIC);
  topics.forEach((topic) => context.signals.send(topic));
  return result;
}
