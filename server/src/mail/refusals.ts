import type { NodemailerError } from "nodemailer";

/** The enhanced status code of RFC 3463, without its class. Servers give `0.0` and `5.0` when they have no better. */
const STATUS = /(?:^5\d\d[ -]|#)5\.(\d{1,3}\.\d{1,3})\b/;
const VAGUE_STATUS = /^(0\.\d+|5\.0)$/;
/** The recipient's address (1.7 and 1.8 are the sender's), their mailbox, the message's size, its content. */
const FINAL_STATUS = /^(1\.([0-6]|10)|2\.[0-4]|3\.4|6\.\d+)$/;

/** With no status to go by, the replies to each command that can be about the mailbox or the message. */
const FINAL_REPLIES: Record<string, number[]> = {
  "MAIL FROM": [552],
  "RCPT TO": [501, 550, 551, 552, 553],
  DATA: [550, 552, 554],
};

/** Many servers check the sender and their own rules only at RCPT, and say which it was only in words. */
const ABOUT_THE_SENDER =
  /relay(?! recipient)|rcpthosts|sender|send ?as|from address|mail from|auth|log ?in|polic|access denied|not permitted|blocked|(black|block)list|client host|\b(helo|ehlo|spf|dkim|dmarc|rbl|dnsbl|ptr)\b|tls|not verified|sending (limit|quota)|rate limit/i;
const ADDRESS_OR_URL = /[@/]/;

/** An address may hold any word. */
function wordsOf(response: string): string {
  const words = response.split(/\s+/);
  return words.filter((word) => !ADDRESS_OR_URL.test(word)).join(" ");
}

/** Only a refusal of this mailbox, or of this message's size or content. Any other is the operator's to put right. */
export function isRefusedForGood({ command = "", responseCode = 0, response = "" }: NodemailerError): boolean {
  const finalReplies = FINAL_REPLIES[command];
  if (!finalReplies || responseCode < 500) return false;
  const status = STATUS.exec(response)?.[1] ?? "0.0";
  if (status === "3.4") return true;
  if (command === "MAIL FROM" && !/size|large|big/i.test(response)) return false;
  const isFinal = VAGUE_STATUS.test(status) ? finalReplies.includes(responseCode) : FINAL_STATUS.test(status);
  return isFinal && !ABOUT_THE_SENDER.test(wordsOf(response));
}
