import { useMutation } from "@tanstack/react-query";
import type { Credentials, LinkRedemption, RedeemedLink, SignUp } from "@tenvotes/contract";

import { currentLanguage } from "@/i18n";
import { useWrite, type Write } from "@/queries/actions";
import { accountCalls } from "@/services/accounts";
import { rememberLinkDestination } from "@/storage/link-destination";

import { beginSession } from "./switch-session";

export async function signIn(credentials: Credentials): Promise<void> {
  await beginSession(await accountCalls.signIn(credentials));
}

export async function signUp(account: SignUp): Promise<void> {
  await beginSession(await accountCalls.signUp({ ...account, language: currentLanguage() }));
}

/** `next` is where the link leads once it is redeemed. */
export function useMailLink(next: string | undefined): Write<string> {
  return useWrite(async (_client, email) => {
    await accountCalls.mailLink(email);
    rememberLinkDestination(next);
  });
}

export async function redeemLink(redemption: LinkRedemption): Promise<RedeemedLink> {
  const redeemed = await accountCalls.redeemLink(redemption);
  await beginSession(redeemed);
  return redeemed;
}

/** `onRedeemed` runs even though a change of account has mounted the screen anew. */
export function useRedeemLink(onRedeemed: (redeemed: RedeemedLink) => void): Write<LinkRedemption, RedeemedLink> {
  return useMutation({ mutationFn: redeemLink, onSuccess: onRedeemed });
}
