import * as z from "zod";

import { LIMITS } from "../limits";
import { cleanTrimmedText } from "../text";
import { idSchema, pageQuerySchema, pageSchema, queryValue, timeSchema, userText } from "./parts";
import { authorSchema } from "./people";

export const newCommentSchema = z.strictObject({
  articleId: idSchema,
  text: userText({ clean: cleanTrimmedText, max: LIMITS.comment, empty: "comment_empty", tooLong: "comment_long" }),
});
export type NewComment = z.infer<typeof newCommentSchema>;

export const threadQuerySchema = pageQuerySchema.extend({ around: queryValue(idSchema) });
export type ThreadQuery = z.infer<typeof threadQuerySchema>;

export const commentSchema = z.object({
  id: idSchema,
  articleId: idSchema,
  author: authorSchema.nullable(),
  text: z.string(),
  mentions: z.array(z.object({ id: idSchema, username: z.string() })),
  score: z.int(),
  status: z.enum(["visible", "deleted_by_author", "removed"]),
  voted: z.boolean(),
  createdAt: timeSchema,
});
export type Comment = z.infer<typeof commentSchema>;

export const threadPageSchema = pageSchema(commentSchema).extend({ prevCursor: z.string().nullable() });
export type ThreadPage = z.infer<typeof threadPageSchema>;

export const commentedArticleSchema = z.object({
  articleId: idSchema,
  articleTitle: z.string(),
  newCount: z.int(),
  firstNewId: idSchema,
});
export type CommentedArticle = z.infer<typeof commentedArticleSchema>;

export const lastSeenCommentSchema = z.strictObject({ commentId: idSchema });
