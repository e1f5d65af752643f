import { BAN_HOURS, type Ban, type BanEnd, type Removal } from "@tenvotes/contract";

import { findExistingUser, updateUser } from "../accounts/users";
import { lockArticle } from "../articles/lookup";
import { withdrawArticle } from "../articles/withdraw";
import { selectComment, withdrawComment } from "../comments/withdraw";
import type { Context } from "../context";
import type { Db } from "../db/tables";
import { orNotFound } from "../request-error";
import { HOUR, isoTime } from "../time";
import { transact } from "../writes/transaction";
import { IS_OPEN } from "./queue";

export async function dismissReport(db: Db, id: string): Promise<void> {
  orNotFound(await db.selectFrom("reports").select("id").where("id", "=", id).executeTakeFirst());
  await db.updateTable("reports").set({ state: "dismissed" }).where("id", "=", id).where(IS_OPEN).execute();
}

/** Also takes what its author deleted first, which closes the reports and bars an article's pictures. */
export function removeContent(context: Context, { targetType, targetId: id }: Removal): Promise<void> {
  return transact(context, async (write) => {
    const { db } = write;
    if (targetType === "article")
      await withdrawArticle(write, orNotFound(await lockArticle.first(db, { id })), "removed");
    else await withdrawComment(write, orNotFound(await selectComment.first(db, { id })), "removed");
    await db.updateTable("reports").set({ state: "actioned" }).where("target_id", "=", id).where(IS_OPEN).execute();
  });
}

export function banUser(context: Context, { userId, reportId }: Ban): Promise<BanEnd> {
  return transact(context, async ({ db, now }) => {
    const until = now + BAN_HOURS * HOUR;
    await updateUser(db, orNotFound(await findExistingUser(db, userId)), { banned_until: until });
    if (reportId !== undefined) {
      const action = db.updateTable("reports").set({ state: "actioned" }).where("id", "=", reportId);
      orNotFound(await action.returning("id").executeTakeFirst());
    }
    return { bannedUntil: isoTime(until) };
  });
}
