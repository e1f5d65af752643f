import * as z from "zod";

import { idSchema, queryValue, timeSchema } from "./parts";

export const authorSchema = z.object({ id: idSchema, username: z.string(), monsterSeed: z.string() });
export type Author = z.infer<typeof authorSchema>;

export const profileSchema = authorSchema.extend({
  createdAt: timeSchema,
  followerCount: z.int(),
  following: z.boolean(),
  bannedUntil: timeSchema.nullable().optional().describe("Only for moderators"),
});
export type Profile = z.infer<typeof profileSchema>;

export const peopleQuerySchema = z.object({
  prefix: queryValue(z.string()),
  articleId: queryValue(idSchema),
});
export const peopleSchema = z.object({ items: z.array(authorSchema) });

export const followedAuthorSchema = z.object({
  author: authorSchema,
  unreadCount: z.int(),
  firstUnreadId: idSchema.nullable(),
  latestAt: timeSchema.nullable(),
});
export type FollowedAuthor = z.infer<typeof followedAuthorSchema>;
