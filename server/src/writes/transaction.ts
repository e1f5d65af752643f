import type { Context } from "../context";
import type { Db } from "../db/tables";
import { codeOf } from "../operator-error";

/** Heard in this process alone, after each of its transactions. */
export const COMMIT_TOPIC = "commit";

const DEADLOCK = "40P01";
const TRIES = 3;

/** One open transaction. On SQLite, using the context's `db` inside it would wait forever. */
export interface Write {
  db: Db;
  now: number;
  /** Sends a signal once the transaction has committed. */
  announce(topic: string): void;
}

/** `work` must touch nothing but the database: it runs again if PostgreSQL ends it to break a deadlock. */
export async function transact<Result>(context: Context, work: (write: Write) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const topics = new Set<string>();
    try {
      const result = await context.atomically((db) =>
        work({ db, now: context.clock.now(), announce: (topic) => topics.add(topic) }),
      );
      context.signals.wake(COMMIT_TOPIC);
      topics.forEach((topic) => context.signals.send(topic));
      return result;
    } catch (error) {
      if (codeOf(error) !== DEADLOCK || attempt === TRIES) throw error;
    }
  }
}
