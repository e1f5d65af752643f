import type { Credentials, SignedIn, SignUp } from "@tenvotes/contract";

import { currentLanguage } from "@/i18n";
import { accountCache } from "@/queries/account-cache";
import { toastError } from "@/queries/actions";
import { editMe } from "@/queries/me";
import { accountCalls } from "@/services/accounts";
import { articleCalls } from "@/services/articles";
import { peopleCalls } from "@/services/people";
import { forgetSignInIntent, readLinkRequest, signInIntent, type SignInIntent } from "@/storage/sign-in-intent";

import { beginSession } from "./switch-session";

async function applyIntent(intent: SignInIntent, userId: string): Promise<void> {
  const { client } = accountCache.get();
  if ("favorite" in intent) await articleCalls.setFavorite(intent.favorite, true);
  else if (intent.follow !== userId) await peopleCalls.setFollow(intent.follow, true);
  // The account's first answers may have left the server before this.
  void client.invalidateQueries();
}

/** Mail is written in the account's language, so it follows the one that won on the device. */
async function sendLanguage(): Promise<void> {
  const { client } = accountCache.get();
  const { language } = await accountCalls.changeSettings({ language: currentLanguage() });
  editMe(client, { language });
}

/** Gives the address that the guest was on the way to when they asked for a link. */
export async function enterAccount(signedIn: SignedIn): Promise<string | undefined> {
  const { next, intent = signInIntent.get() } = await readLinkRequest(signedIn.user.signInEmail);
  forgetSignInIntent();
  await beginSession(signedIn);
  if (intent) applyIntent(intent, signedIn.user.id).catch(toastError);
  if (signedIn.user.language !== currentLanguage()) sendLanguage().catch(() => undefined);
  return next;
}

export async function signIn(credentials: Credentials): Promise<void> {
  await enterAccount(await accountCalls.signIn(credentials));
}

export async function signUp(account: SignUp): Promise<void> {
  await enterAccount(await accountCalls.signUp({ ...account, language: currentLanguage() }));
}
