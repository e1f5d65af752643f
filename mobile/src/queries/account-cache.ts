import { QueryClient } from "@tanstack/react-query";

import { observable } from "@/utils/observable";
import { randomId } from "@/utils/random-id";

export interface AccountCache {
  /** Screens are keyed by it, because a query's observer stays with the client that it was mounted under. */
  id: string;
  client: QueryClient;
}

export function createAccountCache(): AccountCache {
  // "always": a write is never queued, and a stale "offline" never blocks a server that answers.
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", refetchOnReconnect: true, retry: false, staleTime: 1000, gcTime: 30 * 60_000 },
      mutations: { networkMode: "always" },
    },
  });
  return { id: randomId(), client };
}

/** The cache of whoever uses the app. Leaving an account replaces it, so that its late answers reach no screen. */
export const accountCache = observable(createAccountCache());
