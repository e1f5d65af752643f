import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Article } from "@tenvotes/contract";

import { sentArticleCalls } from "@/services/sent-articles";

/** The article that a publish with this key made, although its answer was lost. Without a key, asks nothing. */
export function useSentArticle(key: string | null): UseQueryResult<Article> {
  return useQuery({
    queryKey: ["sent-article", key],
    queryFn: key === null ? skipToken : () => sentArticleCalls.read(key),
    staleTime: 0,
  });
}
