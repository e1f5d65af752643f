import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import type { SearchPage, SearchResult } from "@tenvotes/contract";

import { searchCalls } from "@/services/search";

import { useCardList } from "./feeds";
import type { Pages } from "./pages";

const SEARCH = "search";

/** A page, with the query that it answers. */
type Answer = SearchPage & { q: string };

export function isSearchKey([, list]: QueryKey): boolean {
  return list === SEARCH;
}

/** Each query has its own key, so a late answer is never shown. Until its answer comes, the one before stays. */
export function useSearch(q: string): { pages: Pages<SearchResult>; firstPage?: Answer } {
  async function loadPage(cursor?: string): Promise<Answer> {
    return { ...(await searchCalls.search(q, cursor)), q };
  }
  const pages = useCardList([SEARCH, q], loadPage, { keepsPrevious: true });
  return { pages, firstPage: pages.query.data?.pages[0] as Answer | undefined };
}

export function usePopularTags(): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ["tags"],
    queryFn: async () => (await searchCalls.popularTags()).items.map(({ tag }) => tag),
  });
}
