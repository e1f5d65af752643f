import * as z from "zod";

import { LIMITS } from "../limits";
import { hasTagCharacters, hasTagLength, normalizeTag, normalizeTags } from "../tags";
import { cleanSingleLine, cleanText } from "../text";
import { pictureSchema } from "./images";
import { idSchema, pageQuerySchema, problem, queryValue, timeSchema, userText } from "./parts";
import { authorSchema } from "./people";

export const SECTIONS = ["mid", "top", "btm"] as const;
export type Section = (typeof SECTIONS)[number];

const tagsSchema = z
  .array(z.string())
  .overwrite(normalizeTags)
  .refine((tags) => tags.length <= LIMITS.tags, problem("tags_many"))
  .refine((tags) => tags.every(hasTagLength), problem("tag_length"))
  .refine((tags) => tags.every(hasTagCharacters), problem("tag_characters"));

export const newArticleSchema = z.strictObject({
  title: userText({ clean: cleanSingleLine, max: LIMITS.title, empty: "title_empty", tooLong: "title_long" }),
  body: userText({ clean: cleanText, max: LIMITS.body, empty: "body_empty", tooLong: "body_long" }),
  tags: tagsSchema.optional(),
});
export type NewArticle = z.infer<typeof newArticleSchema>;

export const articleEditSchema = newArticleSchema.partial().extend({ revision: z.int().optional() });
export type ArticleEdit = z.infer<typeof articleEditSchema>;

export const feedQuerySchema = pageQuerySchema.extend({
  section: queryValue(z.enum(SECTIONS)),
  tag: queryValue(
    z
      .string()
      .overwrite(normalizeTag)
      .refine(hasTagLength, problem("tag_length"))
      .refine(hasTagCharacters, problem("tag_characters")),
  ),
  authorId: queryValue(idSchema),
  before: queryValue(idSchema).describe("Only articles older than this one; not for top or btm"),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const cardSchema = z.object({
  id: idSchema,
  title: z.string(),
  excerpt: z.string().describe("The opening, as plain text"),
  minutes: z.int().describe("The time that it takes to read"),
  author: authorSchema.nullable(),
  tags: z.array(z.string()),
  plus: z.int(),
  minus: z.int(),
  commentCount: z.int(),
  createdAt: timeSchema,
  editedAt: timeSchema.nullable(),
});
export type Card = z.infer<typeof cardSchema>;

export const articleSchema = cardSchema.extend({
  body: z.string(),
  images: z.array(pictureSchema),
  revision: z.int(),
  favorited: z.boolean(),
  following: z.boolean(),
  nextUnreadId: idSchema.nullable(),
});
export type Article = z.infer<typeof articleSchema>;
