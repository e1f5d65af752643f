import type { FastifyBaseLogger } from "fastify";
import type { NodemailerError } from "nodemailer";

import type { Context } from "../context";
import type { OutboxRow } from "../db/tables";
import { HOUR, SECOND } from "../time";
import { transact } from "../writes/transaction";
import type { MailKinds } from "./kinds";
import { deleteMail, rescheduleMail } from "./outbox";
import type { MailTransport } from "./transports";

const FIRST_RETRY = 2 * SECOND;
const SLOWEST_RETRY = HOUR;
const SIGN_IN_REQUIRED = 530;

export interface Delivery {
  context: Context;
  transport: MailTransport;
  kinds: MailKinds;
  log: FastifyBaseLogger;
}

/** A refused sender or sign-in is the operator's to put right, and the mail waits for that. */
function isRefusedForGood({ command, responseCode = 0 }: NodemailerError): boolean {
  return (command === "RCPT TO" || command === "DATA") && responseCode >= 500 && responseCode !== SIGN_IN_REQUIRED;
}

async function recordFailure({ context, log }: Delivery, mail: OutboxRow, error: NodemailerError): Promise<void> {
  const { code, command, responseCode } = error;
  const givenUp = isRefusedForGood(error);
  // Not the error's message, which quotes the address.
  log.warn({ mail: mail.id, code, command, responseCode, givenUp }, "A mail was not accepted");
  if (givenUp) {
    await deleteMail.run(context.db, { id: mail.id });
    return;
  }
  const dueAt = context.clock.now() + Math.min(FIRST_RETRY * 2 ** mail.failures, SLOWEST_RETRY);
  await rescheduleMail.run(context.db, { id: mail.id, due_at: dueAt, failures: mail.failures + 1 });
}

function recordAcceptance({ context, kinds }: Delivery, mail: OutboxRow): Promise<void> {
  return transact(context, async (write) => {
    await kinds[mail.kind].onAccepted?.(write, mail);
    await deleteMail.run(write.db, { id: mail.id });
  });
}

/** One try at a claimed mail. No transaction is open while the mail server is talking. */
export async function deliver(delivery: Delivery, mail: OutboxRow): Promise<void> {
  const { context, transport, kinds } = delivery;
  const message = mail.expires_at > context.clock.now() && (await kinds[mail.kind].compose(context, mail));
  if (!message) {
    await deleteMail.run(context.db, { id: mail.id });
    return;
  }
  await transport({ ...message, id: mail.id }).then(
    () => recordAcceptance(delivery, mail),
    (error: NodemailerError) => recordFailure(delivery, mail, error),
  );
}
