import { sql } from "kysely";

import { TOKEN_LIFE } from "../accounts/mailed-tokens";
import { SESSION_IDLE_LIFE } from "../accounts/sessions";
import type { Context } from "../context";
import { BATCH_ROWS, deleteRows, freeBatch, inSteps } from "../db/batches";
import { pruneMailFolder } from "../mail/prune-folder";

/** Deletes what has expired. Every rule checks expiry itself, so this only frees space. */
export async function prune(context: Context): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const expired = [
    ["sessions", sql<boolean>`last_used_at <= ${now - SESSION_IDLE_LIFE}`],
    ["mailed_tokens", sql<boolean>`expires_at <= ${now}`],
    ["throttles", sql<boolean>`expires_at <= ${now}`],
  ] as const;
  for (const [table, where] of expired) {
    await inSteps(async () => (await deleteRows(db, table, freeBatch(db, table, where))) < BATCH_ROWS);
  }
  // Local mail holds addresses, so it is kept only as long as a verification link in it works.
  await pruneMailFolder(context, TOKEN_LIFE.verify);
}
