import type { FieldProblem, PasswordChange } from "@tenvotes/contract";

import type { Context } from "../context";
import type { UserRow } from "../db/tables";
import { RequestError } from "../request-error";
import type { Viewer } from "../viewer";
import { writeAs } from "../writes/write-as";
import { passwordResetSeconds } from "./me";
import { inAccountQueue, inNetworkQueue } from "./password-queues";
import { hashPassword, recordPasswordTry, tryPassword } from "./passwords";
import { endSessionsOf } from "./sessions";
import { findExistingUser, updateUser } from "./users";

function forbidden(field: keyof PasswordChange, problem: FieldProblem): RequestError {
  return new RequestError("forbidden", { fields: { [field]: problem } });
}

async function checkCurrentPassword(context: Context, viewer: Viewer, user: UserRow, password = ""): Promise<void> {
  if (!user.password_hash) throw forbidden("password", "password_needs_link");
  if (!password) throw forbidden("currentPassword", "current_password_empty");
  const isRight = await tryPassword(context, user, password);
  await writeAs(context, viewer, (write) => recordPasswordTry(write, user.id, isRight));
  if (!isRight) throw forbidden("currentPassword", "current_password_wrong");
}

async function savePassword(context: Context, viewer: Viewer, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await writeAs(context, viewer, async ({ db, user }) => {
    await updateUser(db, user, { password_hash: passwordHash });
    await endSessionsOf(db, user.id, viewer);
  });
}

export async function changePassword(
  context: Context,
  viewer: Viewer,
  { password, currentPassword }: PasswordChange,
  network: string,
): Promise<void> {
  // Read before the wait, so that the same change sent many times at once does not turn into wrong passwords.
  const user = await findExistingUser(context.db, viewer.id);
  if (!user) throw new RequestError("unauthenticated");
  const isFreshFromLink = passwordResetSeconds(viewer.linkedAt, context.clock.now()) > 0;
  await inAccountQueue(user.id, () =>
    inNetworkQueue("password", network, async () => {
      if (!isFreshFromLink) await checkCurrentPassword(context, viewer, user, currentPassword);
      await savePassword(context, viewer, password);
    }),
  );
}
