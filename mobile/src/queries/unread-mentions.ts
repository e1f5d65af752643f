import {
  focusManager,
  onlineManager,
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
} from "@tanstack/react-query";
import type { LiveMentions } from "@tenvotes/contract";
import { useEffect, useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";

import { i18n } from "@/i18n";
import { nameOf } from "@/i18n/names";
import type { NotificationSender } from "@/mentions/notification-sender";
import { watchMentions } from "@/mentions/watch-mentions";
import { useSession } from "@/storage/session-store";

import { invalidate } from "./actions";
import { notificationsKey, useReadSeenMentions } from "./notifications";

export const unreadMentionsKey = ["unread-mentions"];

/** The unread count and the newest unread mention, as last heard. */
export function useUnreadMentions(): LiveMentions | undefined {
  return useQuery<LiveMentions>({ queryKey: unreadMentionsKey, queryFn: skipToken }).data;
}

/** Writes the in-memory list that the Home banner and the tab's badge read. The client is the user's own. */
function localSender(client: QueryClient): NotificationSender {
  return {
    send(_userId, payload) {
      const before = client.getQueryData<LiveMentions>(unreadMentionsKey);
      if (before?.version === payload.version) return;
      client.setQueryData(unreadMentionsKey, payload);
      invalidate(client, notificationsKey);
      if (before && payload.latest && payload.unreadCount > before.unreadCount) {
        AccessibilityInfo.announceForAccessibility(i18n.t("mentions.arrived", { name: nameOf(payload.latest.from) }));
      }
    },
  };
}

/** Listens for mentions while the app is in front, afresh when the connection changes, and reads those that are seen. */
export function useMentionWatch(): void {
  const client = useQueryClient();
  const session = useSession();
  useReadSeenMentions(session?.userId);
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const online = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  useEffect(() => {
    if (session && inFront) return watchMentions(session.userId, localSender(client));
  }, [client, session, inFront, online]);
}
