import type { Me, SettingsChange } from "@tenvotes/contract";

import type { Context } from "../context";
import { flag, type UserRow } from "../db/tables";
import { RequestError } from "../request-error";
import type { Viewer } from "../viewer";
import { transact, type Write } from "../writes/transaction";
import { writeAs } from "../writes/write-as";
import { queueAddressMail } from "./mail";
import { checkToken } from "./mailed-tokens";
import { meOf } from "./me";
import { updateUser } from "./users";

/** Mail that waits for the earlier address, and the tokens that would verify it, go with it. */
export async function replaceNotificationAddress({ db }: Write, user: UserRow, email: string | null): Promise<UserRow> {
  await db.deleteFrom("outbox").where("user_id", "=", user.id).execute();
  await db.deleteFrom("mailed_tokens").where("user_id", "=", user.id).where("purpose", "=", "verify").execute();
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
    return meOf(user, write.now);
  });
}

export function verifyAddress(context: Context, token: string): Promise<void> {
  return transact(context, async (write) => {
    const { user_id, address } = await checkToken(write, "verify", token);
    const { numUpdatedRows } = await write.db
      .updateTable("users")
      .set({ email_verified: 1 })
      .where("id", "=", user_id)
      .where("email", "=", address)
      .executeTakeFirst();
    if (!numUpdatedRows) throw new RequestError("invalid_link");
  });
}

export function unsubscribe(context: Context, token: string): Promise<void> {
  return transact(context, async (write) => {
    const { user_id } = await checkToken(write, "unsubscribe", token);
    await write.db.updateTable("users").set({ email_mentions: 0 }).where("id", "=", user_id).execute();
  });
}
