import type { SignedIn, SignUp } from "@tenvotes/contract";

import type { Context } from "../context";
import { transact } from "../writes/transaction";
import { inNetworkQueue } from "./password-queues";
import { hashPassword } from "./passwords";
import { signInAs } from "./sessions";
import { createUser, refuseIfTaken } from "./users";

export function signUp(
  context: Context,
  { email: address, password, username, language }: Required<SignUp>,
  network: string,
): Promise<SignedIn> {
  return inNetworkQueue("sign-up", network, async () => {
    await refuseIfTaken(context.db, { address, username });
    const passwordHash = await hashPassword(password);
    return transact(context, async (write) =>
      signInAs(write, await createUser(write, { address, username, language, passwordHash }), "password"),
    );
  });
}
