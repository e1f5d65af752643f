import { accountCalls } from "@/services/accounts";
import type { Session } from "@/storage/session-store";

import { endSession } from "./switch-session";

/** Works offline too. The server then ends the session itself, once it has gone unused. */
export async function signOut(session: Session): Promise<void> {
  await endSession(session);
  accountCalls.signOut(session.token).catch(() => undefined);
}
