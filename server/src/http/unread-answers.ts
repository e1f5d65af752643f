import type { ServerResponse } from "node:http";

import type { FastifyInstance } from "fastify";
import { LRUCache } from "lru-cache";

const MOST_BYTES = 64 * 1024 * 1024;
/** A shorter answer takes less memory than its connection. */
const COUNTED_FROM = 8 * 1024;

/** An answer stays in memory until its client reads it. When too much waits so, the oldest connection is closed. */
export function boundUnreadAnswers(app: FastifyInstance): void {
  const unread = new LRUCache<ServerResponse, true>({
    maxSize: MOST_BYTES,
    dispose: (_value, response, reason) => reason === "evict" && response.req.socket.destroy(),
  });

  app.addHook("onSend", (_request, { raw: response }, payload, done) => {
    if (Buffer.isBuffer(payload) && payload.length >= COUNTED_FROM && !response.req.socket.destroyed) {
      unread.set(response, true, { size: payload.length });
      response.on("close", () => unread.delete(response));
    }
    done();
  });
}
