import { setTimeout } from "node:timers/promises";

import type { Context } from "../context";
import type { UserRow } from "../db/tables";
import { OperatorError } from "../operator-error";
import { transact } from "../writes/transaction";
import { activeBanEnd, type UserWrite } from "../writes/write-as";
import type { Report } from "./report";
import type { Source } from "./source/source";

/** One run of an import. */
export interface Job {
  context: Context;
  userId: string;
  source: Source;
  /** Where the blog was published, if known. */
  site: URL | undefined;
  timeZone: string;
  isDryRun: boolean;
  report: Report;
  onProgress?: (step: string, done: number, total: number) => void;
}

/** In milliseconds. SQLite's waiting writers try again at about such intervals. */
const PAUSE = { least: 3, most: 30 };

export function assertMayPublish(user: UserRow | undefined, now: number): asserts user is UserRow {
  if (!user?.username) throw new OperatorError("The account has been deleted.");
  const banEnd = activeBanEnd(user, now);
  if (banEnd) throw new OperatorError(`${user.username} is banned until ${banEnd}, and cannot publish.`);
}

/** One transaction with the author's row locked, so that two imports at once take turns. */
export async function writeAsAuthor<Result>(
  { context, userId }: Job,
  work: (write: UserWrite) => Promise<Result>,
): Promise<Result> {
  const start = performance.now();
  const result = await transact(context, async (write) => {
    const locked = write.db.selectFrom("users").selectAll().where("id", "=", userId).forNoKeyUpdate();
    const user = await locked.executeTakeFirst();
    assertMayPublish(user, write.now);
    return work({ ...write, user });
  });
  // SQLite has one writer and no queue, so a server beside the import gets the database only in these pauses.
  if (!context.settings.databaseUrl) {
    await setTimeout(Math.min(PAUSE.most, Math.max(PAUSE.least, 2 * (performance.now() - start))));
  }
  return result;
}
