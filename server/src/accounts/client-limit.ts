import type { FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";

import type { Context } from "../context";
import { networkOf } from "../http/network";
import { MINUTE } from "../time";
import { refuseIfFull } from "../writes/throttles";

/** A hook that limits calls per client network. It counts in memory, so a flood costs the database nothing. */
export function limitClients({ clock, settings }: Context): (request: FastifyRequest) => Promise<void> {
  const callTimes = new LRUCache<string, number[]>({ max: 20_000 });
  const rate = { limit: settings.authCallsPerMinute, window: MINUTE };
  return async (request) => {
    const network = networkOf(request);
    const times = callTimes.get(network) ?? [];
    refuseIfFull(times, rate, clock.now());
    times.push(clock.now());
    callTimes.set(network, times);
  };
}
