import { issueToken } from "../accounts/mailed-tokens";
import { findExistingUser } from "../accounts/users";
import type { Context } from "../context";
import type { OutboxRow, UserRow } from "../db/tables";
import { API_PATH } from "../http/api";
import type { Composer, MailKind } from "../mail/kinds";
import { layOut } from "../mail/layout";
import { queueMail } from "../mail/outbox";
import { DAY } from "../time";
import type { Write } from "../writes/transaction";
import { findNotification } from "./inbox";
import { MAIL_TEXTS } from "./mail-texts";

export const MAIL_LIFE = 4 * DAY;

export function wantsMentionMail(user: Pick<UserRow, "email_verified" | "email_mentions">): boolean {
  return Boolean(user.email_verified && user.email_mentions);
}

export function queueMentionMail(
  write: Write,
  { id, language }: Pick<UserRow, "id" | "language">,
  notificationId: string,
): Promise<void> {
  return queueMail(
    write,
    { kind: "mention", address: null, language, user_id: id, notification_id: notificationId },
    MAIL_LIFE,
  );
}

async function composeMention(context: Context, { user_id, notification_id }: OutboxRow): ReturnType<Composer> {
  const user = await findExistingUser(context.db, user_id ?? "");
  if (!user?.email || !wantsMentionMail(user)) return null;
  const mention = await findNotification(context.db, user.id, notification_id ?? "");
  if (!mention) return null;

  const { publicUrl } = context.settings;
  const texts = MAIL_TEXTS[user.language];
  const { subject, lead, action, note } = texts.mention(
    mention.from?.username ?? texts.deletedUser,
    mention.articleTitle,
  );
  const token = await issueToken(context, { purpose: "unsubscribe", address: null, user_id });
  return {
    to: user.email,
    subject,
    unsubscribeUrl: `${publicUrl}${API_PATH}/unsubscribe?token=${token}`,
    ...layOut(user.language, [
      lead,
      { quote: mention.excerpt },
      { label: action, url: `${publicUrl}/article/${mention.articleId}?comment=${mention.commentId}` },
      note,
      { label: texts.unsubscribe, url: `${publicUrl}/unsubscribe?token=${token}` },
    ]),
  };
}

async function markEmailed({ db }: Write, { notification_id }: OutboxRow): Promise<void> {
  await db.updateTable("notifications").set({ emailed: 1 }).where("id", "=", notification_id).execute();
}

export const mentionMail: MailKind = { compose: composeMention, onAccepted: markEmailed };
