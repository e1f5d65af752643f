import type { SearchPage, TagCount } from "@tenvotes/contract";

import { call } from "@/api/http";

export const searchCalls = {
  search(q: string, cursor?: string): Promise<SearchPage> {
    return call("GET", "/search", { params: { q, cursor } });
  },
  popularTags(): Promise<{ items: TagCount[] }> {
    return call("GET", "/tags");
  },
};
