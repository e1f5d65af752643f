import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { LinkPreview, LinkRedemption } from "@tenvotes/contract";

import { useWrite, type Write } from "@/queries/actions";
import { accountCalls } from "@/services/accounts";
import { useSession } from "@/storage/session-store";
import { readLinkRequest, storeLinkRequest, type LinkRequest } from "@/storage/sign-in-intent";

import { enterAccount } from "./sign-in";

export function useMailLink(): Write<Omit<LinkRequest, "intent">> {
  return useWrite(async (_client, request) => {
    await accountCalls.mailLink(request.email);
    await storeLinkRequest(request);
  });
}

export interface OpenedLink extends LinkPreview {
  request: LinkRequest;
}

/** What the link would do, which depends on who is signed in. */
export function useLinkPreview(token: string): UseQueryResult<OpenedLink> {
  return useQuery({
    queryKey: ["link", token, useSession()?.userId],
    staleTime: "static",
    gcTime: 0,
    async queryFn() {
      const preview = await accountCalls.previewLink(token);
      return { ...preview, request: await readLinkRequest(preview.email) };
    },
  });
}

interface LinkOutcome {
  credentialsReset: boolean;
  next: string | undefined;
}

export async function redeemLink(redemption: LinkRedemption): Promise<LinkOutcome> {
  const redeemed = await accountCalls.redeemLink(redemption);
  return { credentialsReset: redeemed.credentialsReset, next: await enterAccount(redeemed) };
}

/** `onRedeemed` runs even though a change of account has mounted the screen anew. */
export function useRedeemLink(onRedeemed: (outcome: LinkOutcome) => void): Write<LinkRedemption, LinkOutcome> {
  return useMutation({ mutationFn: redeemLink, onSuccess: onRedeemed });
}
