import { useQuery, type QueryClient, type UseQueryResult } from "@tanstack/react-query";
import type { Me } from "@tenvotes/contract";

import { accountCalls } from "@/services/accounts";
import { useSession } from "@/storage/session-store";

/** Me, with its durations as moments on the device's clock, so that they keep running in the cache. */
export interface Viewer extends Omit<Me, "publishWaitSeconds" | "commentWaitSeconds" | "passwordResetSeconds"> {
  mayPublishAt: number;
  mayCommentAt: number;
  mayResetPasswordUntil: number;
}

export const meKey = ["me"];

const BAN_RECHECK_MS = 60_000;

export function afterSeconds(seconds: number): number {
  return seconds > 0 ? Date.now() + seconds * 1000 : 0;
}

function toViewer({ publishWaitSeconds, commentWaitSeconds, passwordResetSeconds, ...me }: Me): Viewer {
  return {
    ...me,
    mayPublishAt: afterSeconds(publishWaitSeconds),
    mayCommentAt: afterSeconds(commentWaitSeconds),
    mayResetPasswordUntil: afterSeconds(passwordResetSeconds),
  };
}

export function storeMe(client: QueryClient, me: Me): void {
  client.setQueryData(meKey, toViewer(me));
}

export function editMe(client: QueryClient, change: Partial<Viewer>): void {
  client.setQueryData<Viewer>(meKey, (viewer) => viewer && { ...viewer, ...change });
}

export function useMeQuery(): UseQueryResult<Viewer> {
  return useQuery({
    queryKey: meKey,
    queryFn: async () => toViewer(await accountCalls.me()),
    enabled: useSession() !== null,
    refetchInterval: (query) => (query.state.data?.bannedUntil ? BAN_RECHECK_MS : false),
  });
}

/** Undefined for a guest, and until the account has loaded. */
export function useMe(): Viewer | undefined {
  return useMeQuery().data;
}
