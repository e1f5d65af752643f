import type { AddressInfo } from "node:net";

import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { onTestFinished } from "vitest";

/** A code, or a whole line like "554 5.7.1 Relay access denied". */
type Reply = number | string | undefined;

function replyWith(reply: Reply, about: string) {
  const line = typeof reply === "number" ? `${reply} Not for ${about}` : reply;
  return line ? Object.assign(new Error(line.slice(4)), { responseCode: parseInt(line) }) : undefined;
}

/** A real SMTP server on loopback that can go away, refuse and stall. */
export async function startMailServer(options: SMTPServerOptions = {}) {
  const state = {
    received: [] as ParsedMail[],
    /** Every message that was transmitted, accepted or not. */
    offered: [] as ParsedMail[],
    recipientsTried: [] as string[],
    recipientReplies: new Map<string, Reply>(),
    senderReply: undefined as Reply,
    messageReply: undefined as Reply,
    stalled: new Map<string, Promise<void>>(),
  };
  let server: SMTPServer;
  let port = 0;

  async function up() {
    server = new SMTPServer({
      authOptional: true,
      disabledCommands: ["STARTTLS"],
      disableReverseLookup: true,
      closeTimeout: 50,
      onMailFrom: ({ address }, _session, done) => done(replyWith(state.senderReply, address)),
      async onRcptTo({ address }, _session, done) {
        state.recipientsTried.push(address);
        await state.stalled.get(address);
        done(replyWith(state.recipientReplies.get(address), address));
      },
      async onData(stream, _session, done) {
        const mail = await simpleParser(stream);
        state.offered.push(mail);
        if (!state.messageReply) state.received.push(mail);
        done(replyWith(state.messageReply, "now"));
      },
      ...options,
    });
    await new Promise<void>((resolve) => server.listen(port, "127.0.0.1", resolve));
    port = (server.server.address() as AddressInfo).port;
  }

  function down() {
    return new Promise<void>((resolve) => server.close(resolve));
  }

  /** Leaves this recipient unanswered until the returned function is called. */
  function stall(address: string) {
    let resume = () => {};
    state.stalled.set(address, new Promise((resolve) => (resume = resolve)));
    return resume;
  }

  await up();
  onTestFinished(down);
  return Object.assign(state, { env: { SMTP_URL: `smtp://127.0.0.1:${port}` }, up, down, stall });
}
