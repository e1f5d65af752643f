import { QueryClient } from "@tanstack/react-query";

import { queryKeys } from "./query-keys";

// "always": a write is never queued, and a stale "offline" never blocks a server that answers.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false, staleTime: 1000, gcTime: 30 * 60_000 },
    mutations: { networkMode: "always" },
  },
});

const READABLE_OFFLINE = [
  queryKeys.me,
  queryKeys.cardLists,
  queryKeys.articles,
  queryKeys.threads,
  queryKeys.profiles,
  queryKeys.home,
  queryKeys.mentionBanner,
  queryKeys.notifications,
];

for (const key of READABLE_OFFLINE) queryClient.setQueryDefaults(key, { meta: { persist: true } });
