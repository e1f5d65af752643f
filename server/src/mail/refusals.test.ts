import { expect, test } from "vitest";

import { isRefusedForGood } from "./refusals";

function endsTries(line: string) {
  const [command, response] = line.split(" > ");
  return isRefusedForGood({ name: "Error", message: "", command, response, responseCode: parseInt(response) });
}

test.each([
  "RCPT TO > 550 5.1.1 <a@b.org>: Recipient address rejected: User unknown in relay recipient table",
  "RCPT TO > 550-5.1.1 No such account\n550 5.1.1 See https://mail.example/policy",
  "RCPT TO > 550 5.1.10 Recipient not found",
  "RCPT TO > 552 5.2.2 Mailbox full",
  "RCPT TO > 550 5.5.0 Mailbox unavailable",
  "RCPT TO > 550 No mailbox <relay.sender@b.org> here",
  "RCPT TO > 501 Bad recipient address syntax",
  "MAIL FROM > 552 Message size exceeds the limit",
  "DATA > 552 5.3.4 Message too big for policy",
  "DATA > 554 5.6.0 Bad content",
  "DATA > 552 Too much mail data",
])("the tries end at %j", (line) => expect(endsTries(line)).toBe(true));

test.each([
  "RCPT TO > 554 5.7.1 <a@b.org>: Relay access denied",
  "RCPT TO > 550 5.7.606 No",
  "RCPT TO > 550 5.4.1 Recipient address rejected",
  "RCPT TO > 550 5.4.4 Unable to route",
  "RCPT TO > 550 relay not permitted",
  "RCPT TO > 553 sorry, that domain is not in my rcpthosts (#5.7.1)",
  "RCPT TO > 550 No (#5.7.1)",
  "RCPT TO > 550 Sender verify failed",
  "RCPT TO > 550 5.1.0 <blog@b.org>: Sender address rejected: User unknown",
  "RCPT TO > 553 5.1.8 No such domain",
  "RCPT TO > 550 Authentication is required",
  "RCPT TO > 530 Sign in first",
  "RCPT TO > 503 5.5.1 Bad sequence of commands",
  "RCPT TO > 450 4.2.2 Mailbox full",
  "MAIL FROM > 550 5.1.1 User unknown",
  "DATA > 550 5.7.26 Rejected",
  "DATA > 554 5.2.252 Denied",
  "DATA > 554 5.3.0 Mail system fault",
  "DATA > 554 Message rejected: Email address is not verified",
  "AUTH PLAIN > 535 5.7.8 Wrong password",
  "CONN > 554 No service",
])("the mail waits after %j", (line) => expect(endsTries(line)).toBe(false));
