import { BAN_HOURS, type Ban, type BanEnd, type Removal } from "@tenvotes/contract";

import { findExistingUser, updateUser } from "../accounts/users";
import { lockArticle, selectArticle } from "../articles/lookup";
import { withdrawArticle } from "../articles/withdraw";
import { selectComment } from "../comments/read";
import { withdrawComment } from "../comments/withdraw";
import type { Context } from "../context";
import { inSteps } from "../db/batches";
import { prepared, type Params } from "../db/prepared";
import type { Db } from "../db/tables";
import { orNotFound } from "../request-error";
import { HOUR, isoTime } from "../time";
import { lockUsers } from "../writes/locks";
import { transact, type Write } from "../writes/transaction";
import { IS_OPEN } from "./queue";

const closeReports = prepared((db, param: Params<{ id: string }>) =>
  db.updateTable("reports").set({ state: "actioned" }).where("target_id", "=", param("id")).where(IS_OPEN),
);

export async function dismissReport(db: Db, id: string): Promise<void> {
  orNotFound(await db.selectFrom("reports").select("id").where("id", "=", id).executeTakeFirst());
  await db.updateTable("reports").set({ state: "dismissed" }).where("id", "=", id).where(IS_OPEN).execute();
}

async function removeArticle(write: Write, id: string): Promise<boolean> {
  await lockUsers(write.db, [orNotFound(await selectArticle.first(write.db, { id })).author_id]);
  return withdrawArticle(write, orNotFound(await lockArticle.first(write.db, { id })), "removed");
}

async function removeComment(write: Write, id: string): Promise<boolean> {
  const comment = orNotFound(await selectComment.first(write.db, { id }));
  await lockArticle.first(write.db, { id: comment.article_id });
  await withdrawComment(write, comment, "removed");
  return true;
}

/** Also takes what its author deleted first, which closes the reports and bars an article's pictures. */
export function removeContent(context: Context, { targetType, targetId: id }: Removal): Promise<void> {
  const remove = targetType === "article" ? removeArticle : removeComment;
  return inSteps(() =>
    transact(context, async (write) => {
      const isRemoved = await remove(write, id);
      if (isRemoved) await closeReports.run(write.db, { id });
      return isRemoved;
    }),
  );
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
