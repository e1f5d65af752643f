import { searchPageSchema, searchQuerySchema, tagCountsSchema } from "@tenvotes/contract";

import type { Context } from "../context";
import type { Api } from "../http/api";
import { search } from "./search";
import { popularTags } from "./tags";

export function searchRoutes(api: Api, context: Context): void {
  api.get(
    "/search",
    {
      config: { access: "guest" },
      schema: { summary: "Search", querystring: searchQuerySchema, response: { 200: searchPageSchema } },
    },
    (request) => api.cached(request, async () => ({ answer: await search(context.db, request.query) })),
  );

  api.get(
    "/tags",
    {
      config: { access: "guest" },
      schema: { summary: "The tags most used lately", response: { 200: tagCountsSchema } },
    },
    (request) => api.cached(request, async () => ({ answer: { items: await popularTags(context) } })),
  );
}
