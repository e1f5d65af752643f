import type { NewReport } from "@tenvotes/contract";

import { findExistingUser } from "../accounts/users";
import { findVisibleArticle } from "../articles/lookup";
import { readArticleAsGuest } from "../articles/read";
import { findVisibleComment } from "../comments/read";
import type { Context } from "../context";
import { newId } from "../db/ids";
import { preparedInsert } from "../db/prepared";
import type { Db, ReportRow } from "../db/tables";
import { orNotFound } from "../request-error";
import { reportBudget } from "../writes/daily-budgets";
import { idempotentWrite, type Caller } from "../writes/idempotency";

const EXCERPT_LENGTH = 500;

type Evidence = Pick<ReportRow, "target_author_id" | "article_id" | "excerpt">;

const insertReport = preparedInsert("reports");

function excerptOf(text: string): string {
  const characters = Array.from(text.slice(0, 2 * EXCERPT_LENGTH + 1));
  return characters.length > EXCERPT_LENGTH ? `${characters.slice(0, EXCERPT_LENGTH).join("")}…` : text;
}

/** Copied into the report, so that deleting the target does not hide it from the moderator. */
async function evidenceOf(db: Db, { targetType, targetId }: NewReport): Promise<Evidence> {
  if (targetType === "article") {
    const { author_id } = await findVisibleArticle(db, targetId);
    const { title, body } = await readArticleAsGuest(db, targetId);
    return { target_author_id: author_id, article_id: targetId, excerpt: excerptOf(`${title}\n${body}`) };
  }
  if (targetType === "comment") {
    const { author_id, article_id, text } = await findVisibleComment(db, targetId);
    return { target_author_id: author_id, article_id, excerpt: excerptOf(text) };
  }
  const { username } = orNotFound(await findExistingUser(db, targetId));
  return { target_author_id: targetId, article_id: null, excerpt: username ?? "" };
}

export function fileReport(context: Context, caller: Caller, report: NewReport): Promise<{ id: string }> {
  return idempotentWrite(context, caller, {
    content: ["report", report.targetType, report.targetId, report.reason],
    replay: async (_write, id) => ({ id }),
    async perform(write) {
      const evidence = await evidenceOf(write.db, report);
      await reportBudget.spend(write);
      const id = newId(write.now);
      await insertReport.run(write.db, {
        ...evidence,
        id,
        reporter_id: write.user.id,
        target_type: report.targetType,
        target_id: report.targetId,
        reason: report.reason,
        state: "open",
        created_at: write.now,
      });
      return { targetId: id, result: { id } };
    },
  });
}
