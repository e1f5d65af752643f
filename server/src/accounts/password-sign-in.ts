import type { Credentials, PasswordChange, SignedIn, SignUp } from "@tenvotes/contract";

import type { Context } from "../context";
import { RequestError } from "../request-error";
import { MINUTE } from "../time";
import type { Viewer } from "../viewer";
import { transact } from "../writes/transaction";
import { writeAs } from "../writes/write-as";
import { meOf } from "./me";
import { hashPassword, matchesPassword, recordPasswordTry } from "./passwords";
import { endSessionsOf, startSession } from "./sessions";
import { createUser, lockUserByAddress, selectUser, selectUserByAddress, updateUser } from "./users";

/** A link is the way back from a forgotten password, so for this long its session may set a new one. */
const LINK_GRACE = 10 * MINUTE;

export async function signUp(
  context: Context,
  { email, password, username, language }: Required<SignUp>,
): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  return transact(context, async (write) => {
    const user = await createUser(write, { address: email, username, language, passwordHash });
    return { token: await startSession(write, user.id, "password"), user: meOf(user, write.now) };
  });
}

export async function signIn(context: Context, { email: address, password }: Credentials): Promise<SignedIn> {
  const comparedHash = (await selectUserByAddress.first(context.db, { address }))?.password_hash ?? null;
  const matches = await matchesPassword(comparedHash, password);

  const signedIn = await transact(context, async (write) => {
    const user = await lockUserByAddress.first(write.db, { address });
    if (!user) return null;
    // The password may have changed while it was being compared.
    const isRight = matches && user.password_hash === comparedHash;
    await recordPasswordTry(write, user.id, isRight);
    return isRight ? { token: await startSession(write, user.id, "password"), user: meOf(user, write.now) } : null;
  });
  if (!signedIn) throw new RequestError("invalid_credentials");
  return signedIn;
}

async function proveCurrentPassword(context: Context, viewer: Viewer, password: string | undefined): Promise<void> {
  if (password === undefined) throw new RequestError("forbidden");
  const user = await selectUser.first(context.db, { id: viewer.id });
  const isRight = await matchesPassword(user?.password_hash ?? null, password);
  await writeAs(context, viewer, (write) => recordPasswordTry(write, viewer.id, isRight));
  if (!isRight) throw new RequestError("forbidden");
}

export async function changePassword(context: Context, viewer: Viewer, change: PasswordChange): Promise<void> {
  const isFreshFromLink = viewer.linkedAt !== null && context.clock.now() - viewer.linkedAt < LINK_GRACE;
  if (!isFreshFromLink) await proveCurrentPassword(context, viewer, change.currentPassword);

  const passwordHash = await hashPassword(change.password);
  await writeAs(context, viewer, async ({ db, user }) => {
    await updateUser(db, user, { password_hash: passwordHash });
    await endSessionsOf(db, user.id, viewer);
  });
}
