import type { FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";

import type { Context } from "../context";
import { COMMIT_TOPIC } from "../writes/transaction";
import type { Api } from "./api";
import { keepJson } from "./json";

/** Another process's writes are not heard of, so this is how long they can stay unseen. Real milliseconds. */
const LIFE = 500;
const MOST_BYTES = 2 * 1024 * 1024;
/** Roughly what an entry takes beside its address and its JSON. */
const ENTRY_BYTES = 200;

/** An answer that is the same for every viewer. Nobody may change it afterwards. */
export interface Cacheable<Answer> {
  answer: Answer;
  /** The time on the server's clock from which it would differ, even with no write. */
  changesAt?: number;
}

interface Entry extends Cacheable<object> {
  /** How many transactions had been committed when reading began. */
  commits: number;
}

const ASKED_ONCE: Entry = { answer: {}, commits: NaN };

declare module "fastify" {
  interface FastifyInstance {
    /** The answer that is held for this address, or else what `read` gives, which must not depend on the viewer. */
    cached<Answer extends object>(request: FastifyRequest, read: () => Promise<Cacheable<Answer>>): Promise<Answer>;
  }
}

/** The server's one cache. Any `transact` outdates all of it, so no rule has to say which answers it changes. */
export function cacheAnswers(api: Api, { signals, clock }: Context): void {
  const entries = new LRUCache<string, Entry>({ maxSize: MOST_BYTES, ttl: LIFE, ttlResolution: 0 });
  let commits = 0;
  signals.listen(COMMIT_TOPIC, () => commits++);

  async function cached<Answer extends object>(
    { url }: FastifyRequest,
    read: () => Promise<Cacheable<Answer>>,
  ): Promise<Answer> {
    const entry = entries.get(url);
    if (entry?.commits === commits && clock.now() < (entry.changesAt ?? Infinity)) return entry.answer as Answer;

    // Most addresses are asked for once, and holding their answers would only keep the garbage collector busy.
    if (!entry) {
      entries.set(url, ASKED_ONCE, { size: url.length + ENTRY_BYTES });
      return (await read()).answer;
    }

    // Both are taken before the read, so that a write during it counts against the entry.
    const [start, commitsAtStart] = [entries.perf.now(), commits];
    const { answer, changesAt } = await read();
    entries.set(
      url,
      { answer, changesAt, commits: commitsAtStart },
      { start, size: url.length + ENTRY_BYTES + keepJson(answer) },
    );
    return answer;
  }

  api.decorate("cached", cached);
}
