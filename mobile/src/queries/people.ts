import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { Author } from "@tenvotes/contract";
import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

import { peopleCalls } from "@/services/people";

const TYPING_PAUSE_MS = 120;

/** People whose names begin with `prefix`; nobody while it is null. */
export function usePeopleSuggestions(articleId: string, prefix: string | null): Author[] {
  const [asked, setAsked] = useState<string | null>(null);
  const ask = useMemo(() => debounce(setAsked, TYPING_PAUSE_MS, { leading: true }), []);
  useEffect(() => ask(prefix), [ask, prefix]);

  const { data } = useQuery({
    queryKey: ["people", articleId, asked?.toLowerCase()],
    queryFn: () => peopleCalls.suggest(asked ?? "", articleId),
    enabled: asked !== null,
    placeholderData: keepPreviousData,
  });

  // An answer for what was typed earlier still serves, as far as it fits what is typed now.
  if (prefix === null) return [];
  return data?.items.filter(({ username }) => username.toLowerCase().startsWith(prefix.toLowerCase())) ?? [];
}
