import { experimental_createQueryPersister, type PersistedQuery } from "@tanstack/query-persist-client-core";
import type { Query, QueryCacheNotifyEvent, QueryClient, QueryKey } from "@tanstack/react-query";

import { BoundedStore } from "./bounded-store";
import { keysStartingWith, removeKeys } from "./device-store";
import { QUERY_KEYS } from "./device-store-keys";

/** Raise this when an answer of the server changes shape: older copies are then dropped at start. */
const FORMAT = "2";

/** What of an answer is stored; undefined for nothing. */
type StoredPart = (queryKey: QueryKey, data: unknown) => unknown;

function writtenAt(copy: string): number {
  return Number(/"dataUpdatedAt":(\d+)/.exec(copy)?.[1] ?? 0);
}

/** For a query that the cache had collected. An error that came meanwhile stays, above the stored data. */
function fill(query: Query, { state: { data, dataUpdatedAt } }: PersistedQuery): void {
  if (query.state.data !== undefined) return;
  query.setState({ data, dataUpdatedAt, status: query.state.error ? "error" : "success", isInvalidated: true });
}

/**
 * Restores one owner's stored copies into a client, erases everyone else's, and stores the client's answers until the
 * returned function is called.
 */
export async function storeQueries(client: QueryClient, owner: string, storedPart: StoredPart): Promise<() => void> {
  const prefix = QUERY_KEYS + owner;
  const store = new BoundedStore(`${prefix}-`, writtenAt);
  const persister = experimental_createQueryPersister({
    storage: store,
    prefix,
    buster: FORMAT,
    maxAge: Infinity,
    serialize: ({ state: { dataUpdatedAt, data }, ...copy }) =>
      JSON.stringify({ state: { dataUpdatedAt, data: storedPart(copy.queryKey, data) }, ...copy }),
  });

  function onCacheEvent(event: QueryCacheNotifyEvent): void {
    const { query } = event;
    if (event.type === "added") void persister.retrieveQuery(query.queryHash, (copy) => fill(query, copy));
    if (event.type !== "updated") return;
    const { action } = event;
    const { data } = query.state;
    if (action.type === "success" && storedPart(query.queryKey, data) !== undefined) void persister.persistQuery(query);
    const wasReset = action.type === "setState" && data === undefined;
    if (wasReset || (action.type === "error" && action.error?.status === 404))
      void store.removeItem(`${prefix}-${query.queryHash}`);
  }

  // The app works without its copies, so a store that fails must not stop it.
  await Promise.allSettled([
    keysStartingWith(QUERY_KEYS).then((keys) => removeKeys(keys.filter((key) => !key.startsWith(`${prefix}-`)))),
    persister.restoreQueries(client),
  ]);
  const unsubscribe = client.getQueryCache().subscribe(onCacheEvent);
  return () => {
    unsubscribe();
    store.close();
  };
}
