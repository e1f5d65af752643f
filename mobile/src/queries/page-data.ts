import type { FetchQueryOptions, QueryClient } from "@tanstack/react-query";
import type { PageData } from "@tenvotes/contract";

import { articleQuery } from "./articles";
import { feedKey } from "./feeds";
import { profileQuery } from "./profiles";

interface StoredPageData {
  /** Resolves when a member's bookmark and follow have come, which a page never has. */
  ownState: Promise<unknown>;
  /** Lets the data grow stale like any other. Until then no screen loads it again, however slowly the app starts. */
  release: () => void;
}

const LONGEST_START_MS = 60_000;

/** Puts what came with the server's page into the cache. Data that `isOld` is shown, and loaded again. */
export function storePageData(
  client: QueryClient,
  { article, profile, list }: PageData,
  { isMember, isOld }: { isMember: boolean; isOld: boolean },
): StoredPageData {
  const freshUntil = Date.now() + LONGEST_START_MS;
  const loads: Promise<void>[] = [];

  function store<Data>(query: FetchQueryOptions<Data>, data: Data, isPersonal: boolean): void {
    client.setQueryData(query.queryKey, data, { updatedAt: isOld || isPersonal ? 0 : freshUntil });
    if (isPersonal) loads.push(client.prefetchQuery(query));
  }
  if (article) store(articleQuery(article.id), article, isMember);
  if (profile) store(profileQuery(profile.username), profile, isMember);
  if (list) store({ queryKey: feedKey(list.filter) }, { pages: [list.page], pageParams: [""] }, false);

  function release(): void {
    const held = client.getQueryCache().findAll({ predicate: ({ state }) => state.dataUpdatedAt === freshUntil });
    for (const query of held) query.setState({ dataUpdatedAt: Date.now() });
  }
  return { ownState: Promise.all(loads), release };
}
