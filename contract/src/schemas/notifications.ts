import * as z from "zod";

import { COMMENT_PAGE_SIZE } from "../limits";
import { idSchema, pageSchema, queryValue, timeSchema } from "./parts";
import { authorSchema } from "./people";

export const notificationSchema = z.object({
  id: idSchema,
  commentId: idSchema,
  articleId: idSchema,
  articleTitle: z.string(),
  from: authorSchema.nullable(),
  /** Whether the reader has muted the sender since. */
  fromMuted: z.boolean(),
  excerpt: z.string(),
  read: z.boolean(),
  emailed: z.boolean(),
  createdAt: timeSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = pageSchema(notificationSchema).extend({ unreadCount: z.int() });
export type NotificationPage = z.infer<typeof notificationPageSchema>;

export const seenCommentsSchema = z.object({ commentIds: z.array(idSchema).max(COMMENT_PAGE_SIZE) });

export const liveQuerySchema = z.object({ version: queryValue(z.string()) });

export const liveMentionsSchema = z.object({
  version: z.string(),
  unreadCount: z.int(),
  latest: notificationSchema.nullable(),
});
export type LiveMentions = z.infer<typeof liveMentionsSchema>;
