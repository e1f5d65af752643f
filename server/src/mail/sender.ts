import { setTimeout as sleep } from "node:timers/promises";

import pLimit from "p-limit";

import type { OutboxRow } from "../db/tables";
import { SECOND } from "../time";
import { deliver, type Delivery } from "./deliver";
import { CLAIM_LIFE, claimMail, MAIL_TOPIC, recipientOf, renewClaim } from "./outbox";

/** Several at once but one a recipient, so that a slow address holds up nobody else. */
const SENT_AT_ONCE = 4;
const STOP_WAIT = 2 * SECOND;

export interface MailSender {
  /** Resolves when every mail that is due has had its try. */
  flush(): Promise<void>;
  stop(): Promise<void>;
}

/** Empties the outbox: at once when mail is queued, and every second for retries. */
export function startMailSender(delivery: Delivery): MailSender {
  const { db, clock, signals } = delivery.context;
  const sending = new Map<string, { mail: OutboxRow; done: Promise<void> }>();
  const oneAtATime = pLimit(1);
  let isStopped = false;

  function logFault(error: unknown): void {
    if (!isStopped) delivery.log.error({ err: error }, "The outbox could not be worked on");
  }

  async function claimDueMail(): Promise<void> {
    while (!isStopped && sending.size < SENT_AT_ONCE) {
      const busy = `,${[...sending.keys()].join()},`;
      const mail = await claimMail.first(db, { now: clock.now(), until: clock.now() + CLAIM_LIFE, busy });
      if (!mail) return;
      const done = deliver(delivery, mail)
        .catch(logFault)
        .finally(() => {
          sending.delete(recipientOf(mail));
          wake();
        });
      sending.set(recipientOf(mail), { mail, done });
    }
  }

  async function holdClaims(until: number): Promise<void> {
    for (const { mail } of sending.values()) await renewClaim.run(db, { id: mail.id, failures: mail.failures, until });
  }

  function wake(): void {
    if (oneAtATime.pendingCount === 0) oneAtATime(claimDueMail).catch(logFault);
  }

  function allSent(): Promise<unknown> {
    return Promise.all([...sending.values()].map(({ done }) => done));
  }

  const stopListening = signals.listen(MAIL_TOPIC, wake);
  const timer = setInterval(() => {
    holdClaims(clock.now() + CLAIM_LIFE).catch(logFault);
    wake();
  }, SECOND).unref();
  wake();

  return {
    async flush() {
      for (let isIdle = false; !isIdle;) {
        await allSent();
        isIdle = await oneAtATime(async () => {
          const wasIdle = sending.size === 0;
          await claimDueMail();
          return wasIdle && sending.size === 0;
        });
      }
    },
    async stop() {
      isStopped = true;
      clearInterval(timer);
      stopListening();
      await Promise.race([oneAtATime(allSent), sleep(STOP_WAIT, undefined, { ref: false })]);
      // What a silent mail server still holds is left for the next start.
      await holdClaims(clock.now()).catch(logFault);
    },
  };
}
