import { TOKEN_LIFE } from "../accounts/mailed-tokens";
import { SESSION_IDLE_LIFE } from "../accounts/sessions";
import type { Context } from "../context";
import { pruneMailFolder } from "../mail/prune-folder";

/** Deletes what has expired. Every rule checks expiry itself, so this only frees space. */
export async function prune(context: Context): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  await db
    .deleteFrom("sessions")
    .where("last_used_at", "<=", now - SESSION_IDLE_LIFE)
    .execute();
  for (const table of ["mailed_tokens", "throttles"] as const) {
    await db.deleteFrom(table).where("expires_at", "<=", now).execute();
  }
  // Local mail holds addresses, so it is kept only as long as a verification link in it works.
  await pruneMailFolder(context, TOKEN_LIFE.verify);
}
