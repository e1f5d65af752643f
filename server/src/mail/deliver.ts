import type { FastifyBaseLogger } from "fastify";
import type { NodemailerError } from "nodemailer";

import type { Context } from "../context";
import type { OutboxRow } from "../db/tables";
import { transact } from "../writes/transaction";
import type { MailKinds } from "./kinds";
import { deleteMail, rescheduleMail, retryPause } from "./outbox";
import { isRefusedForGood } from "./refusals";
import type { MailTransport } from "./transports";

export interface Delivery {
  context: Context;
  transport: MailTransport;
  kinds: MailKinds;
  log: FastifyBaseLogger;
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
  const failures = mail.failures + 1;
  await rescheduleMail.run(context.db, { id: mail.id, due_at: context.clock.now() + retryPause(failures), failures });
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
