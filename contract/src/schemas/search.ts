import * as z from "zod";

import { LIMITS } from "../limits";
import { cleanText, countCodePoints } from "../text";
import { cardSchema } from "./articles";
import { pageQuerySchema, pageSchema, problem } from "./parts";
import { authorSchema } from "./people";

export const searchQuerySchema = pageQuerySchema.extend({
  q: z
    .string()
    .overwrite(cleanText)
    .refine((query) => query !== "", problem("required"))
    .refine((query) => countCodePoints(query) <= LIMITS.searchQuery, problem("too_long"))
    .meta({ minLength: 1, maxLength: LIMITS.searchQuery }),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

const searchResultSchema = cardSchema.extend({
  snippet: z.string(),
  highlights: z.array(z.object({ start: z.int(), end: z.int() })).describe("The snippet's matches, in UTF-16 units"),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchPageSchema = pageSchema(searchResultSchema).extend({
  people: z.array(authorSchema).optional().describe("On the first page"),
  tags: z.array(z.string()).optional().describe("On the first page"),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

const tagCountSchema = z.object({ tag: z.string(), count: z.int() });
export type TagCount = z.infer<typeof tagCountSchema>;

export const tagCountsSchema = z.object({ items: z.array(tagCountSchema) });
