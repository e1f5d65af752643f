import { focusManager, onlineManager, skipToken, useQuery } from "@tanstack/react-query";
import type { LiveMentions } from "@tenvotes/contract";
import { useEffect, useSyncExternalStore } from "react";

import { queryKeys } from "@/api/query-keys";
import { localSender } from "@/mentions/notification-sender";
import { watchMentions } from "@/mentions/watch-mentions";

import { useSession } from "./use-session";

/** The unread count and the newest unread mention, as last heard. */
export function useUnreadMentions(): LiveMentions | undefined {
  return useQuery<LiveMentions>({ queryKey: queryKeys.mentionBanner, queryFn: skipToken }).data;
}

/** Listens for mentions while the app is in front, and starts afresh when the connection changes. */
export function useMentionWatch(): void {
  const session = useSession();
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const online = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  useEffect(() => {
    if (session && inFront) return watchMentions(session.userId, localSender);
  }, [session, inFront, online]);
}
