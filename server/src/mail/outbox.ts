import type { Language } from "@tenvotes/contract";
import { sql } from "kysely";

import { TOKEN_LIFE } from "../accounts/mailed-tokens";
import { newId } from "../db/ids";
import { prepared, preparedInsert } from "../db/prepared";
import type { OutboxRow } from "../db/tables";
import type { Write } from "../db/transaction";
import { DAY, MINUTE } from "../time";
import { passThrottle } from "../writes/throttles";

export const MAIL_TOPIC = "mail";

/** Someone is waiting for a link, so links go first. A mail that has waited past its life is dropped. */
const KINDS = {
  link: { priority: 0, life: TOKEN_LIFE.link },
  verify: { priority: 1, life: TOKEN_LIFE.verify },
  mention: { priority: 2, life: 4 * DAY },
};

/** No longer than a link lives, so that someone who is refused already holds a live one. */
const MAILS_PER_ADDRESS = { limit: 5, window: 10 * MINUTE };

type NewMail = Pick<OutboxRow, "kind" | "address" | "language" | "user_id" | "notification_id">;

const insertMail = preparedInsert("outbox");

async function queueMail({ db, now, announce }: Write, mail: NewMail): Promise<void> {
  const { priority, life } = KINDS[mail.kind];
  await insertMail.run(db, { ...mail, id: newId(now), priority, failures: 0, due_at: now, expires_at: now + life });
  announce(MAIL_TOPIC);
}

/** Mail to an address that nobody has proven yet, hence the limit. */
export async function queueAddressMail(
  write: Write,
  mail: { kind: "link" | "verify"; address: string; language: Language; user_id: string | null },
): Promise<void> {
  const countMail = await passThrottle(write, { name: mail.kind, ...MAILS_PER_ADDRESS }, mail.address);
  await countMail();
  await queueMail(write, { ...mail, notification_id: null });
}

export function queueMentionMail(
  write: Write,
  to: { id: string; language: Language },
  notificationId: string,
): Promise<void> {
  return queueMail(write, {
    kind: "mention",
    address: null,
    language: to.language,
    user_id: to.id,
    notification_id: notificationId,
  });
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
export const claimMail = prepared((db, { now, until, busy }: Claim) => {
  const next = db
    .selectFrom("outbox")
    .select("id")
    // Naming each priority lets the index skip the mail that is not due.
    .where(
      "priority",
      "in",
      Object.values(KINDS).map(({ priority }) => sql.lit(priority)),
    )
    .where("due_at", "<=", now)
    // "Does not contain", in words that both engines know.
    .where(sql<boolean>`replace(${busy}, ',' || coalesce(user_id, address) || ',', '') = ${busy}`)
    .orderBy("priority")
    .orderBy("due_at")
    .orderBy("id")
    .limit(sql.lit(1))
    .forNoKeyUpdate()
    .skipLocked();
  return db.updateTable("outbox").set({ due_at: until }).where("id", "=", next).returningAll();
});

export const rescheduleMail = prepared((db, { id, due_at, failures }: Pick<OutboxRow, "id" | "due_at" | "failures">) =>
  db.updateTable("outbox").set({ due_at, failures }).where("id", "=", id),
);

export const deleteMail = prepared((db, { id }: { id: string }) => db.deleteFrom("outbox").where("id", "=", id));

/** Does nothing once the try has failed, so that it cannot replace the time of the retry. */
export const renewClaim = prepared((db, { id, failures, until }: { id: string; failures: number; until: number }) =>
  db.updateTable("outbox").set({ due_at: until }).where("id", "=", id).where("failures", "=", failures),
);
