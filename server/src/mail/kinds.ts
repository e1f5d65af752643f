import type { Context } from "../context";
import type { OutboxRow } from "../db/tables";
import type { Write } from "../writes/transaction";
import type { MailMessage } from "./transports";

/** Writes a waiting mail from what is true now, or gives null if it is no longer wanted. */
export type Composer = (context: Context, mail: OutboxRow) => Promise<Omit<MailMessage, "id"> | null>;

/** What the feature that queues a kind of mail tells the sender. */
export interface MailKind {
  compose: Composer;
  /** Runs in the transaction that takes an accepted mail out of the outbox. */
  onAccepted?(write: Write, mail: OutboxRow): Promise<void>;
}

export type MailKinds = Record<OutboxRow["kind"], MailKind>;

export interface MailText {
  subject: string;
  lead: string;
  action: string;
  note: string;
}
