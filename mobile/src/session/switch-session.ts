import type { SignedIn } from "@tenvotes/contract";
import pLimit from "p-limit";

import { saveOpenDrafts } from "@/drafts";
import { adoptAccountLanguage, i18n } from "@/i18n";
import { accountCache, createAccountCache } from "@/queries/account-cache";
import { storeMe } from "@/queries/me";
import { offlinePart } from "@/queries/offline";
import { ReadingLog, readingLog } from "@/storage/reading-log";
import { currentSession, readStoredSession, storeSession, type Session } from "@/storage/session-store";
import { forgetSignInIntent } from "@/storage/sign-in-intent";
import { storeQueries } from "@/storage/stored-queries";
import { showToast, toasts } from "@/utils/toasts";

/** Sign-ins, sign-outs, 401s and other tabs all change the session, and must not interleave. */
const oneAtATime = pLimit(1);

let stopStoring: (() => void) | undefined;

/** With `carryOver`, the screens keep the cache that they have, and so their content and their place. */
async function activate(session: Session | null, carryOver: boolean): Promise<void> {
  const cache = carryOver ? accountCache.get() : createAccountCache();
  stopStoring?.();
  const owner = session?.userId ?? "guest";
  stopStoring = await storeQueries(cache.client, owner, offlinePart);
  const log = await new ReadingLog(owner).load();
  // A guest's answer that is still on its way must not pass for the account's.
  await cache.client.cancelQueries();
  if (!carryOver) toasts.set([]);
  readingLog.set(log);
  accountCache.set(cache);
  currentSession.set(session);
  void cache.client.invalidateQueries();
}

/** What a guest saw carries over into an account. What an account saw goes with it; its drafts stay. */
async function switchTo(session: Session | null): Promise<void> {
  const before = currentSession.get();
  if (session?.userId === before?.userId) return currentSession.set(session);
  await saveOpenDrafts();
  await activate(session, before === null);
}

/** A keychain that fails stops nobody from signing in or out, but the next start may not know of it. */
async function persistSession(session: Session | null): Promise<void> {
  await storeSession(session).catch(() =>
    showToast({ tone: "warning", text: i18n.t(session ? "account.signInNotStored" : "account.signOutNotStored") }),
  );
}

/** At the app's start. A session that cannot be read leaves a guest. */
export function restoreSession(): Promise<void> {
  return oneAtATime(async () => activate(await readStoredSession().catch(() => null), false));
}

/** After another tab has signed in or out. */
export function rereadSession(): Promise<void> {
  return oneAtATime(async () => switchTo(await readStoredSession()));
}

export function beginSession({ token, user }: SignedIn): Promise<void> {
  const session = { token, userId: user.id };
  return oneAtATime(async () => {
    await switchTo(session);
    storeMe(accountCache.get().client, user);
    await adoptAccountLanguage(user.language).catch(() => undefined);
    await persistSession(session);
  });
}

/** False if another session, or none, had taken its place already. */
export function endSession(session: Session): Promise<boolean> {
  return oneAtATime(async () => {
    if (currentSession.get()?.token !== session.token) return false;
    forgetSignInIntent();
    await switchTo(null);
    await persistSession(null);
    return true;
  });
}
