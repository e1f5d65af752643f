import { issueToken } from "../accounts/mailed-tokens";
import { findLivingUser } from "../accounts/users";
import type { Context } from "../context";
import type { OutboxRow } from "../db/tables";
import { API_PATH } from "../http/api";
import { findNotification } from "../mentions/inbox";
import { wantsMentionMail } from "../mentions/notify";
import { layOut } from "./layout";
import { MAIL_TEXTS } from "./texts";
import type { Letter } from "./transports";

type Composer = (context: Context, mail: OutboxRow) => Promise<Omit<Letter, "id"> | null>;

async function composeLink(context: Context, { address, language }: OutboxRow): ReturnType<Composer> {
  if (!address) return null;
  const token = await issueToken(context, { purpose: "link", address, user_id: null });
  const { subject, lead, action, note } = MAIL_TEXTS[language].link;
  const url = `${context.settings.publicUrl}/link?token=${token}`;
  return { to: address, subject, ...layOut(language, [lead, { label: action, url }, note]) };
}

async function composeVerification(context: Context, { address, user_id }: OutboxRow): ReturnType<Composer> {
  const user = await findLivingUser(context.db, user_id ?? "");
  if (!address || !user?.username || user.email !== address || user.email_verified) return null;
  const token = await issueToken(context, { purpose: "verify", address, user_id });
  const { subject, lead, action, note } = MAIL_TEXTS[user.language].verify(user.username);
  const url = `${context.settings.publicUrl}/verify?token=${token}`;
  return { to: address, subject, ...layOut(user.language, [lead, { label: action, url }, note]) };
}

async function composeMention(context: Context, { user_id, notification_id }: OutboxRow): ReturnType<Composer> {
  const user = await findLivingUser(context.db, user_id ?? "");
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

const COMPOSERS: Record<OutboxRow["kind"], Composer> = {
  link: composeLink,
  verify: composeVerification,
  mention: composeMention,
};

/** Writes a waiting mail from what is true now, or gives null if it is no longer wanted. */
export async function composeLetter(context: Context, mail: OutboxRow): Promise<Letter | null> {
  if (mail.expires_at <= context.clock.now()) return null;
  const letter = await COMPOSERS[mail.kind](context, mail);
  return letter && { ...letter, id: mail.id };
}
