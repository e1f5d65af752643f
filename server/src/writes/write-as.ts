import type { Context } from "../context";
import { prepared, type Params } from "../db/prepared";
import type { UserRow } from "../db/tables";
import { RequestError } from "../request-error";
import { isoTime } from "../time";
import type { Viewer } from "../viewer";
import { lockUsers } from "./locks";
import { transact, type Write } from "./transaction";

export interface UserWrite extends Write {
  user: UserRow;
}

const lockSessionUser = prepared((db, param: Params<{ tokenHash: string }>) =>
  db
    .selectFrom("users")
    .innerJoin("sessions", "sessions.user_id", "users.id")
    .where("sessions.token_hash", "=", param("tokenHash"))
    .selectAll("users")
    .forNoKeyUpdate(),
);

/**
 * One action of one user, as one transaction. It starts by locking their row, so their actions run one after another
 * in every process, and none slips past a ban, a sign-out or the deletion of the account.
 * An action that also changes other users' rows names them, so that all are locked in the order of their ids.
 */
export function writeAs<Result>(
  context: Context,
  viewer: Viewer,
  work: (write: UserWrite) => Promise<Result>,
  otherUserIds: string[] = [],
): Promise<Result> {
  return transact(context, async (write) => {
    if (otherUserIds.length > 0) await lockUsers(write.db, [viewer.id, ...otherUserIds]);
    const user = await lockSessionUser.first(write.db, { tokenHash: viewer.tokenHash });
    if (!user) throw new RequestError("unauthenticated");
    return work({ ...write, user, now: context.clock.now() });
  });
}

export function activeBanEnd(user: Pick<UserRow, "banned_until">, now: number): string | null {
  return user.banned_until > now ? isoTime(user.banned_until) : null;
}

export function refuseIfBanned(user: Pick<UserRow, "banned_until">, now: number): void {
  const bannedUntil = activeBanEnd(user, now);
  if (bannedUntil) throw new RequestError("banned", { bannedUntil });
}
