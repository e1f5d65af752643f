import * as z from "zod";

import { LIMITS } from "../limits";
import { cleanTrimmedText } from "../text";
import { idSchema, timeSchema, userText } from "./parts";
import { authorSchema } from "./people";

const targetTypeSchema = z.enum(["article", "comment", "user"]);

export const newReportSchema = z.strictObject({
  targetType: targetTypeSchema,
  targetId: idSchema,
  reason: userText({
    clean: cleanTrimmedText,
    max: LIMITS.reportReason,
    empty: "reason_empty",
    tooLong: "reason_long",
  }),
});
export type NewReport = z.infer<typeof newReportSchema>;

export const reportSchema = z.object({
  id: idSchema,
  reporter: authorSchema.nullable(),
  targetType: targetTypeSchema,
  targetId: idSchema,
  targetAuthor: authorSchema.nullable(),
  articleId: idSchema.nullable(),
  excerpt: z.string(),
  reason: z.string(),
  state: z.enum(["open", "dismissed", "actioned"]),
  createdAt: timeSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const removalSchema = z.strictObject({ targetType: targetTypeSchema.exclude(["user"]), targetId: idSchema });
export type Removal = z.infer<typeof removalSchema>;

export const banSchema = z.strictObject({ userId: idSchema, reportId: idSchema.optional() });
export type Ban = z.infer<typeof banSchema>;

export const banEndSchema = z.object({ bannedUntil: timeSchema });
export type BanEnd = z.infer<typeof banEndSchema>;
