import { BAN_HOURS, COMMENT_COOLDOWN_SECONDS, PUBLISH_COOLDOWN_SECONDS } from "@tenvotes/contract";
import { sql } from "kysely";

import { TOKEN_LIFE } from "../accounts/mailed-tokens";
import type { Context } from "../context";
import { freeBatch, inSteps, type Condition } from "../db/batches";
import type { Tables } from "../db/tables";
import { CLAIM_LIFE, MAIL_TOPIC, retryPause, SLOWEST_RETRY } from "../mail/outbox";
import { MAIL_LIFE } from "../mentions/mail";
import { DAY, HOUR, SECOND, startOfUtcDay } from "../time";
import { pullBackThrottles } from "../writes/throttles";
import { COMMIT_TOPIC } from "../writes/transaction";

/** A stored time, and the latest that it can rightly be. */
interface Bound {
  table: keyof Tables;
  column: string;
  latest: number;
  /** What a later one becomes, if not the latest. */
  becomes?: number;
  where?: Condition;
}

function boundsAt(now: number): Bound[] {
  // Past this it is rather the clock that is wrong, as after a dead battery, and what people have is left alone.
  const believable = now + 366 * DAY;
  const bounds: Bound[] = [
    { table: "users", column: "next_article_at", latest: now + PUBLISH_COOLDOWN_SECONDS * SECOND },
    { table: "users", column: "next_comment_at", latest: now + COMMENT_COOLDOWN_SECONDS * SECOND },
    { table: "users", column: "banned_until", latest: now + BAN_HOURS * HOUR },
    { table: "sessions", column: "linked_at", latest: now },
    { table: "sessions", column: "last_used_at", latest: now, where: sql`last_used_at < ${believable}` },
    { table: "follows", column: "last_read_at", latest: now, where: sql`last_read_at < ${believable}` },
  ];
  for (const column of ["votes_day", "uploads_day", "reports_day"]) {
    bounds.push({ table: "users", column, latest: startOfUtcDay(now), becomes: 0 });
  }
  for (const [purpose, life] of Object.entries(TOKEN_LIFE)) {
    bounds.push({ table: "mailed_tokens", column: "expires_at", latest: now + life, where: sql`purpose = ${purpose}` });
  }
  for (const [kind, life] of Object.entries({ link: TOKEN_LIFE.link, verify: TOKEN_LIFE.verify, mention: MAIL_LIFE })) {
    bounds.push({ table: "outbox", column: "expires_at", latest: now + life, where: sql`kind = ${kind}` });
  }
  for (let failures = 0; retryPause(failures) < SLOWEST_RETRY; failures++) {
    const latest = now + Math.max(retryPause(failures), CLAIM_LIFE);
    bounds.push({ table: "outbox", column: "due_at", latest, becomes: now, where: sql`failures = ${failures}` });
  }
  bounds.push({ table: "outbox", column: "due_at", latest: now + SLOWEST_RETRY, becomes: now });
  return bounds;
}

function pullBack({ db }: Context, { table, column, latest, becomes = latest, where }: Bound): Promise<void> {
  const isAhead = sql<boolean>`${sql.ref(column)} > ${latest} and ${where ?? sql`true`}`;
  return inSteps(async () => {
    const { rows } = await sql`select 1 from ${sql.table(table)} where ${isAhead} limit 1`.execute(db);
    if (rows.length === 0) return true;
    const batch = freeBatch(db, table, isAhead);
    await sql`update ${sql.table(table)} set ${sql.ref(column)} = ${becomes} where ${batch}`.execute(db);
    return false;
  });
}

/**
 * Mends what a clock that ran ahead has left: no wait or life may end later than if it began now. The rows themselves
 * change, or they would count again when their time came. The dates of what people wrote stay.
 */
export async function pullBackFutureTimes(context: Context): Promise<void> {
  const now = context.clock.now();
  for (const bound of boundsAt(now)) await pullBack(context, bound);
  await pullBackThrottles(context.db, now);
  context.signals.wake(COMMIT_TOPIC);
  context.signals.wake(MAIL_TOPIC);
}
