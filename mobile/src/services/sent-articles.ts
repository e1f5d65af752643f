import type { Article } from "@tenvotes/contract";

import { call } from "@/api/http";

export const sentArticleCalls = {
  read(key: string): Promise<Article> {
    return call("GET", "/me/published", { params: { key } });
  },
};
