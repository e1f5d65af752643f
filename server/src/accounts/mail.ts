import type { Language } from "@tenvotes/contract";

import type { Context } from "../context";
import type { OutboxRow } from "../db/tables";
import type { Composer, MailKind } from "../mail/kinds";
import { layOut } from "../mail/layout";
import { queueMail } from "../mail/outbox";
import { DAY, MINUTE } from "../time";
import { passThrottle } from "../writes/throttles";
import type { Write } from "../writes/transaction";
import { MAIL_TEXTS } from "./mail-texts";
import { issueToken, TOKEN_LIFE } from "./mailed-tokens";
import { findExistingUser } from "./users";

/** No longer than a link lives, so that someone who is refused already holds a live one. */
const MAILS_PER_ADDRESS = { limit: 5, window: 10 * MINUTE };
const MAILS_PER_ACCOUNT = { name: "account mail", limit: 10, window: DAY };

/** Mail to an address that nobody has proven yet, hence the limits. */
export async function queueAddressMail(
  write: Write,
  mail: { kind: "link" | "verify"; address: string; language: Language; user_id: string | null },
): Promise<void> {
  const countForAccount = mail.user_id ? await passThrottle(write, MAILS_PER_ACCOUNT, mail.user_id) : undefined;
  const countForAddress = await passThrottle(write, { name: mail.kind, ...MAILS_PER_ADDRESS }, mail.address);
  await countForAccount?.();
  await countForAddress();
  await queueMail(write, { ...mail, notification_id: null }, TOKEN_LIFE[mail.kind]);
}

async function composeLink(context: Context, { address, language }: OutboxRow): ReturnType<Composer> {
  if (!address) return null;
  const token = await issueToken(context, { purpose: "link", address, user_id: null });
  const { subject, lead, action, note } = MAIL_TEXTS[language].link;
  const url = `${context.settings.publicUrl}/link?token=${token}`;
  return { to: address, subject, ...layOut(language, [lead, { label: action, url }, note]) };
}

async function composeVerification(context: Context, { address, user_id }: OutboxRow): ReturnType<Composer> {
  const user = await findExistingUser(context.db, user_id ?? "");
  if (!address || !user?.username || user.email !== address || user.email_verified) return null;
  const token = await issueToken(context, { purpose: "verify", address, user_id });
  const { subject, lead, action, note } = MAIL_TEXTS[user.language].verify(user.username);
  const url = `${context.settings.publicUrl}/verify?token=${token}`;
  return { to: address, subject, ...layOut(user.language, [lead, { label: action, url }, note]) };
}

export const linkMail: MailKind = { compose: composeLink };
export const verificationMail: MailKind = { compose: composeVerification };
