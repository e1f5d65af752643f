import type { Language, LinkPreview, LinkRedemption, RedeemedLink } from "@tenvotes/contract";

import type { Context } from "../context";
import type { UserRow } from "../db/tables";
import { RequestError } from "../request-error";
import type { Viewer } from "../viewer";
import { transact, type Write } from "../writes/transaction";
import { queueAddressMail } from "./mail";
import { checkToken, spendToken } from "./mailed-tokens";
import { replaceNotificationAddress } from "./notification-address";
import { endSessionsOf, signInAs } from "./sessions";
import { createUser, lockUserByAddress, selectUserByAddress, updateUser } from "./users";

export function requestLink(context: Context, address: string, askedIn: Language): Promise<void> {
  return transact(context, async (write) => {
    const user = await selectUserByAddress.first(write.db, { address });
    await queueAddressMail(write, { kind: "link", address, language: user?.language ?? askedIn, user_id: null });
  });
}

/** Whoever signed up with this address may not have owned it, unless the link comes with their own session. */
function needsReset(user: UserRow, viewer: Viewer | null): boolean {
  return !user.sign_in_email_proven && viewer?.id !== user.id;
}

/** What redeeming the link would do. */
export async function previewLink({ db, clock }: Context, token: string, viewer: Viewer | null): Promise<LinkPreview> {
  const address = (await checkToken({ db, now: clock.now() }, "link", token)).address ?? "";
  const user = await selectUserByAddress.first(db, { address });
  return { email: address, username: user?.username ?? null, resetsCredentials: !!user && needsReset(user, viewer) };
}

/** Drops every way in that was set up before the address was proven. */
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
    const address = link.address ?? "";
    let user = await lockUserByAddress.first(write.db, { address });
    await spendToken(write, link);
    if (!user) {
      if (!username) throw new RequestError("username_required");
      user = await createUser(write, { address, username, language, passwordHash: null });
    }

    const credentialsReset = needsReset(user, viewer);
    if (credentialsReset) user = await resetCredentials(write, user);
    user = await updateUser(write.db, user, { sign_in_email_proven: 1 });
    return { ...(await signInAs(write, user, "link")), credentialsReset };
  });
}
