import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { OpenDraft } from "./open-draft";
import type { Version } from "./versions";

export function useVersions(open: OpenDraft): UseQueryResult<Version[]> {
  const { id, updatedAt } = open.draft;
  return useQuery({ queryKey: ["draft-versions", id, updatedAt], queryFn: () => open.listVersions(), gcTime: 0 });
}
