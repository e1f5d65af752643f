import type { InfiniteData, Query, QueryCacheNotifyEvent, QueryClient } from "@tanstack/react-query";

import {
  dropAllCopies,
  dropCopy,
  hasCopy,
  keepCopy,
  loadCopies,
  readCopy,
  type QueryCopy,
} from "./query-persistence-copies";

const KEPT_PAGES = 2;
/** A timer may fire a little before the clock says that it is due. */
const TIMER_SLACK_MS = 50;

/** Counts sign-outs, so that an answer that was asked for before one is not stored after it. */
let era = 0;
const fetchedInEra = new WeakMap<Query, number>();
const unusedSince = new WeakMap<Query, number>();

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data && "pageParams" in data;
}

function firstPagesOf(data: unknown): unknown {
  if (!isPaged(data)) return data;
  return { pages: data.pages.slice(0, KEPT_PAGES), pageParams: data.pageParams.slice(0, KEPT_PAGES) };
}

/** The cache reports both kinds of removal alike. Only its collector waits for `gcTime` first. */
function wasCollected(query: Query): boolean {
  const unusedFor = Date.now() - (unusedSince.get(query) ?? 0);
  return query.getObserversCount() === 0 && unusedFor >= query.gcTime - TIMER_SLACK_MS;
}

/** Setting the state, unlike setting the data, reports no success, so the copy is not written back. */
function fill(query: Query, { data, updatedAt }: QueryCopy): void {
  if (query.state.data === undefined)
    query.setState({ data, dataUpdatedAt: updatedAt, status: "success", isInvalidated: true });
}

function keep(query: Query): void {
  // A restored query has no `meta` until a screen uses it.
  if (query.meta?.persist !== true && !hasCopy(query.queryHash)) return;
  const { data, dataUpdatedAt } = query.state;
  keepCopy(query.queryHash, { queryKey: query.queryKey, updatedAt: dataUpdatedAt, data: firstPagesOf(data) });
}

function followUpdate({ query, action }: Extract<QueryCacheNotifyEvent, { type: "updated" }>): void {
  if (action.type === "fetch") fetchedInEra.set(query, era);
  if (action.type === "error" && action.error?.status === 404) dropCopy(query.queryHash);
  if (action.type === "error" || (action.type === "success" && !action.manual)) unusedSince.set(query, Date.now());
  if (action.type === "success" && (action.manual || (fetchedInEra.get(query) ?? era) === era)) keep(query);
}

/** Fills the cache with what was seen before. The copies are bounded, and so is the time this takes. */
export async function restoreQueries(client: QueryClient): Promise<void> {
  const startedInEra = era;
  // The app works without its copies, so a store that cannot be read must not stop the start.
  const copies = await loadCopies().catch(() => []);
  if (startedInEra !== era) return dropAllCopies();
  for (const copy of copies) {
    const options = client.defaultQueryOptions({ queryKey: copy.queryKey });
    const query = client.getQueryCache().build(client, options);
    unusedSince.set(query, Date.now());
    fill(query, copy);
  }
}

/** Keeps a copy of each query whose `meta.persist` is true, until the returned function is called. */
export function persistQueries(client: QueryClient): () => void {
  const cache = client.getQueryCache();
  return cache.subscribe((event) => {
    const { query } = event;
    if (event.type === "added" || event.type === "observerRemoved") unusedSince.set(query, Date.now());
    if (event.type === "removed" && !wasCollected(query)) dropCopy(query.queryHash);
    if (event.type === "updated" && cache.get(query.queryHash) === query) followUpdate(event);
    const copy = event.type === "added" && readCopy(query.queryHash);
    if (copy) fill(query, copy);
  });
}

export function clearPersistedQueries(): Promise<void> {
  era++;
  return dropAllCopies();
}
