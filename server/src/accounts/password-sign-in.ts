import type { Credentials, SignedIn } from "@tenvotes/contract";

import type { Context } from "../context";
import type { UserRow } from "../db/tables";
import { RequestError } from "../request-error";
import { transact } from "../writes/transaction";
import { inAccountQueue, inNetworkQueue } from "./password-queues";
import { recordPasswordTry, tryPassword } from "./passwords";
import { signInAs } from "./sessions";
import { lockUser, selectUserByAddress } from "./users";

async function trySignIn(context: Context, found: UserRow, password: string): Promise<SignedIn | null> {
  const isRight = await tryPassword(context, found, password);
  return transact(context, async (write) => {
    const user = await lockUser.first(write.db, { id: found.id });
    await recordPasswordTry(write, found.id, isRight);
    // The password may have changed since it was read.
    return isRight && user?.password_hash === found.password_hash ? signInAs(write, user, "password") : null;
  });
}

export async function signIn(context: Context, { email, password }: Credentials, network: string): Promise<SignedIn> {
  const user = await selectUserByAddress.first(context.db, { address: email });
  const signedIn =
    user &&
    (await inAccountQueue(user.id, () => inNetworkQueue("sign-in", network, () => trySignIn(context, user, password))));
  if (!signedIn) throw new RequestError("invalid_credentials");
  return signedIn;
}
