import type { SignedIn } from "@tenvotes/contract";

import { queryClient } from "@/api/query-client";
import { saveOpenDrafts } from "@/drafts";
import { storeMe } from "@/hooks/use-me";
import { chooseLanguage } from "@/i18n";
import { accountCalls } from "@/services/accounts";
import { clearPersistedQueries } from "@/storage/query-persistence";
import { currentSession, storeSession, type Session } from "@/storage/session-store";

/** Makes the app act as this session, with nothing left of what another account saw. Drafts stay. */
export async function actAs(session: Session | null): Promise<void> {
  if (session?.userId === currentSession.get()?.userId) return currentSession.set(session);
  await saveOpenDrafts();
  for (const query of queryClient.getQueryCache().getAll()) query.reset();
  const cleared = clearPersistedQueries();
  currentSession.set(session);
  // After the screens have drawn again, only the queries that suit the new session are active.
  setTimeout(() => void queryClient.refetchQueries({ type: "active" }, { cancelRefetch: false }));
  await cleared;
}

export async function beginSession({ token, user }: SignedIn): Promise<void> {
  const session = { token, userId: user.id };
  // Stored last: a kill in between must not leave the new account with the old one's cache.
  await actAs(session);
  storeMe(user);
  await storeSession(session);
  await chooseLanguage(user.language);
}

export async function dropSession(): Promise<void> {
  await actAs(null);
  await storeSession(null);
}

/** Works offline too. The server then ends the session itself, once it has gone unused. */
export async function signOut(): Promise<void> {
  const session = currentSession.get();
  await dropSession();
  if (session) accountCalls.signOut(session.token).catch(() => undefined);
}
