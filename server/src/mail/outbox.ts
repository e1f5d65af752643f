import { sql } from "kysely";

import { deleteRows, lockedInOrder } from "../db/batches";
import { newId } from "../db/ids";
import { prepared, preparedInsert, type Params } from "../db/prepared";
import type { Db, OutboxRow } from "../db/tables";
import { HOUR, SECOND } from "../time";
import type { Write } from "../writes/transaction";

export const MAIL_TOPIC = "mail";

/** A claim is renewed while its mail is being sent. If the process dies, the mail is due again after this long. */
export const CLAIM_LIFE = 15 * SECOND;
export const SLOWEST_RETRY = HOUR;

export function retryPause(failures: number): number {
  return Math.min(2 ** failures * SECOND, SLOWEST_RETRY);
}

/** Someone is waiting for a link, so links go first. */
const PRIORITIES: Record<OutboxRow["kind"], number> = { link: 0, verify: 1, mention: 2 };

type NewMail = Pick<OutboxRow, "kind" | "address" | "language" | "user_id" | "notification_id">;

const insertMail = preparedInsert("outbox");

/** A mail that has waited past its `life` is dropped. */
export async function queueMail({ db, now, announce }: Write, mail: NewMail, life: number): Promise<void> {
  const priority = PRIORITIES[mail.kind];
  await insertMail.run(db, { ...mail, id: newId(now), priority, failures: 0, due_at: now, expires_at: now + life });
  announce(MAIL_TOPIC);
}

export async function dropMailOf(db: Db, userId: string): Promise<void> {
  await deleteRows(db, "outbox", lockedInOrder(db, "outbox", sql`user_id = ${userId}`));
}

export function recipientOf(mail: OutboxRow): string {
  return mail.user_id ?? mail.address ?? "";
}

interface Claim {
  now: number;
  until: number;
  /** Recipients to pass over, each between commas. */
  busy: string;
}

/** Takes the next due mail by putting it off until `until`, which hides it from every other sender. */
export const claimMail = prepared((db, param: Params<Claim>) => {
  const next = db
    .selectFrom("outbox")
    .select("id")
    // Naming each priority lets the index skip the mail that is not due.
    .where(
      "priority",
      "in",
      Object.values(PRIORITIES).map((priority) => sql.lit(priority)),
    )
    .where("due_at", "<=", param("now"))
    // "Does not contain", in words that both engines know.
    .where(sql<boolean>`replace(${param("busy")}, ',' || coalesce(user_id, address) || ',', '') = ${param("busy")}`)
    .orderBy("priority")
    .orderBy("due_at")
    .orderBy("id")
    .limit(sql.lit(1))
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .updateTable("outbox")
    .set({ due_at: param("until") })
    .where("id", "=", next)
    .returningAll();
});

export const rescheduleMail = prepared((db, param: Params<Pick<OutboxRow, "id" | "due_at" | "failures">>) =>
  db
    .updateTable("outbox")
    .set({ due_at: param("due_at"), failures: param("failures") })
    .where("id", "=", param("id")),
);

export const deleteMail = prepared((db, param: Params<{ id: string }>) =>
  db.deleteFrom("outbox").where("id", "=", param("id")),
);

/** Does nothing once the try has failed, so that it cannot replace the time of the retry. */
export const renewClaim = prepared((db, param: Params<{ id: string; failures: number; until: number }>) =>
  db
    .updateTable("outbox")
    .set({ due_at: param("until") })
    .where("id", "=", param("id"))
    .where("failures", "=", param("failures")),
);
