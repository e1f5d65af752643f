import { useMutation } from "@tanstack/react-query";

import { eraseDraftsOf } from "@/drafts";
import type { Write } from "@/queries/actions";
import { accountCalls } from "@/services/accounts";
import type { Session } from "@/storage/session-store";

import { endSession } from "./switch-session";

/** Works offline too. The server then ends the session itself, once it has gone unused. */
export async function signOut(session: Session): Promise<void> {
  await endSession(session);
  accountCalls.signOut(session.token).catch(() => undefined);
}

async function deleteAccount(session: Session): Promise<void> {
  await accountCalls.delete();
  await endSession(session);
  await eraseDraftsOf(session.userId);
}

/** `onDeleted` runs even though the end of the session has mounted the screen anew. */
export function useDeleteAccount(onDeleted: () => void): Write<Session> {
  return useMutation({ mutationFn: deleteAccount, onSuccess: onDeleted });
}
