import type { SignedIn } from "@tenvotes/contract";

import type { Context } from "../context";
import { prepared, preparedInsert, type Params } from "../db/prepared";
import type { Db, UserRow } from "../db/tables";
import { digest, newToken } from "../secrets";
import { DAY, HOUR } from "../time";
import type { Viewer } from "../viewer";
import type { Write } from "../writes/transaction";
import { meOf } from "./me";

export const SESSION_IDLE_LIFE = 90 * DAY;
/** Use is recorded this coarsely, so that reading seldom writes. */
const USE_PRECISION = HOUR;

const insertSession = preparedInsert("sessions");

const selectSession = prepared((db, param: Params<{ tokenHash: string }>) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.user_id")
    .where("token_hash", "=", param("tokenHash"))
    .select(["users.id", "role", "banned_until", "linked_at as linkedAt", "last_used_at"]),
);

const recordUse = prepared((db, param: Params<{ tokenHash: string; now: number }>) =>
  db
    .updateTable("sessions")
    .set({ last_used_at: param("now") })
    .where("token_hash", "=", param("tokenHash")),
);

export async function startSession({ db, now }: Write, userId: string, by: "password" | "link"): Promise<string> {
  const token = newToken();
  const linkedAt = by === "link" ? now : null;
  await insertSession.run(db, { token_hash: digest(token), user_id: userId, last_used_at: now, linked_at: linkedAt });
  return token;
}

export async function signInAs(write: Write, user: UserRow, by: "password" | "link"): Promise<SignedIn> {
  const linkedAt = by === "link" ? write.now : null;
  return { token: await startSession(write, user.id, by), user: meOf(user, { linkedAt }, write.now) };
}

export async function findViewer({ db, clock }: Context, token: string | undefined): Promise<Viewer | null> {
  if (!token) return null;
  const tokenHash = digest(token);
  const session = await selectSession.first(db, { tokenHash });
  if (!session) return null;
  const now = clock.now();
  const idle = now - session.last_used_at;
  if (idle >= SESSION_IDLE_LIFE) return null;
  // Reading must go on when the disk is full; the next call tries again.
  if (idle >= USE_PRECISION) await recordUse.run(db, { tokenHash, now }).catch(() => {});
  return { ...session, tokenHash };
}

export async function endSession(db: Db, viewer: Viewer): Promise<void> {
  await db.deleteFrom("sessions").where("token_hash", "=", viewer.tokenHash).execute();
}

export async function endSessionsOf(db: Db, userId: string, except?: Viewer): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("user_id", "=", userId)
    .where("token_hash", "!=", except?.tokenHash ?? "")
    .execute();
}
