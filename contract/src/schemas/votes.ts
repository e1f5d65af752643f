import * as z from "zod";

export const voteSchema = z.strictObject({ value: z.literal([1, -1]) });
export type VoteValue = z.infer<typeof voteSchema>["value"];

export const articleTallySchema = z.object({ plus: z.int(), minus: z.int(), votesLeft: z.int() });
export type ArticleTally = z.infer<typeof articleTallySchema>;

export const commentTallySchema = z.object({ score: z.int(), votesLeft: z.int() });
export type CommentTally = z.infer<typeof commentTallySchema>;
