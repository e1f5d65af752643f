import type { Me, SettingsChange } from "@tenvotes/contract";

import type { Context } from "../context";
import { flag, type UserRow } from "../db/tables";
import { dropMailOf } from "../mail/outbox";
import { RequestError } from "../request-error";
import type { Viewer } from "../viewer";
import { transact, type Write } from "../writes/transaction";
import { writeAs } from "../writes/write-as";
import { queueAddressMail } from "./mail";
import { checkToken } from "./mailed-tokens";
import { meOf } from "./me";
import { lockUser, updateUser } from "./users";

/** Mail that waits for the earlier address, and the tokens that would verify it, go with it. */
export async function replaceNotificationAddress({ db }: Write, user: UserRow, email: string | null): Promise<UserRow> {
  await db.deleteFrom("mailed_tokens").where("user_id", "=", user.id).where("purpose", "=", "verify").execute();
  await dropMailOf(db, user.id);
  return updateUser(db, user, { email, email_verified: 0 });
}

export function changeSettings(context: Context, viewer: Viewer, change: SettingsChange): Promise<Me> {
  return writeAs(context, viewer, async (write) => {
    const { email, language = write.user.language, emailMentions = Boolean(write.user.email_mentions) } = change;
    let user = await updateUser(write.db, write.user, { language, email_mentions: flag(emailMentions) });
    if (email !== undefined && email !== user.email) user = await replaceNotificationAddress(write, user, email);
    if (email && !user.email_verified) {
      await queueAddressMail(write, { kind: "verify", address: email, language, user_id: user.id });
    }
    return meOf(user, viewer, write.now);
  });
}

/**
 * Confirming the sign-in address proves it, but only with the account's own session: otherwise its real owner could be
 * led to confirm an account that somebody else made with their address.
 */
export function verifyAddress(context: Context, token: string, viewer: Viewer | null): Promise<void> {
  return transact(context, async (write) => {
    const { user_id, address } = await checkToken(write, "verify", token);
    const user = await lockUser.first(write.db, { id: user_id ?? "" });
    if (!user || user.email !== address) throw new RequestError("invalid_link");
    const proves = viewer?.id === user.id && address === user.sign_in_email;
    await updateUser(write.db, user, { email_verified: 1, ...(proves && { sign_in_email_proven: 1 }) });
  });
}

export function unsubscribe(context: Context, token: string): Promise<void> {
  return transact(context, async (write) => {
    const { user_id } = await checkToken(write, "unsubscribe", token);
    await write.db.updateTable("users").set({ email_mentions: 0 }).where("id", "=", user_id).execute();
  });
}
