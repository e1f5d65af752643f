import type { Language, LinkRedemption, RedeemedLink } from "@tenvotes/contract";

import type { Context } from "../context";
import type { UserRow } from "../db/tables";
import { RequestError } from "../request-error";
import type { Viewer } from "../viewer";
import { transact, type Write } from "../writes/transaction";
import { queueAddressMail } from "./mail";
import { checkToken } from "./mailed-tokens";
import { meOf } from "./me";
import { replaceNotificationAddress } from "./notification-address";
import { endSessionsOf, startSession } from "./sessions";
import { createUser, lockUserByAddress, selectUserByAddress, updateUser } from "./users";

export function requestLink(context: Context, address: string, askedIn: Language): Promise<void> {
  return transact(context, async (write) => {
    const user = await selectUserByAddress.first(write.db, { address });
    await queueAddressMail(write, { kind: "link", address, language: user?.language ?? askedIn, user_id: null });
  });
}

/** Whoever signed up with this address may not have owned it, so every way in that they set up is dropped. */
async function resetCredentials(write: Write, user: UserRow): Promise<UserRow> {
  await endSessionsOf(write.db, user.id);
  return updateUser(write.db, await replaceNotificationAddress(write, user, null), { password_hash: null });
}

interface Redeemer {
  viewer: Viewer | null;
  language: Language;
}

export function redeemLink(
  context: Context,
  { token, username }: LinkRedemption,
  { viewer, language }: Redeemer,
): Promise<RedeemedLink> {
  return transact(context, async (write) => {
    const link = await checkToken(write, "link", token);
    await write.db.deleteFrom("mailed_tokens").where("token_hash", "=", link.token_hash).execute();

    const address = link.address ?? "";
    let user = await lockUserByAddress.first(write.db, { address });
    if (!user) {
      if (!username) throw new RequestError("username_required");
      user = await createUser(write, { address, username, language, passwordHash: null });
    }

    const credentialsReset = !user.sign_in_email_proven && viewer?.id !== user.id;
    if (credentialsReset) user = await resetCredentials(write, user);
    user = await updateUser(write.db, user, { sign_in_email_proven: 1 });
    return { token: await startSession(write, user.id, "link"), user: meOf(user, write.now), credentialsReset };
  });
}
