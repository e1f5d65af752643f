import type { LiveMentions } from "@tenvotes/contract";
import { AccessibilityInfo } from "react-native";

import { refetchUnder } from "@/api/cache-edits";
import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { i18n } from "@/i18n";
import { currentSession } from "@/storage/session-store";
import { nameOf } from "@/utils/names";

/** Where fresh mentions are handed to a user. A push service would be another implementation. */
export interface NotificationSender {
  send: (userId: string, payload: LiveMentions) => void;
}

/** Writes the in-memory list that the Home banner and the tab's badge read. */
export const localSender: NotificationSender = {
  send(userId, payload) {
    if (currentSession.get()?.userId !== userId) return;
    const before = queryClient.getQueryData<LiveMentions>(queryKeys.mentionBanner);
    if (before?.version === payload.version) return;
    queryClient.setQueryData(queryKeys.mentionBanner, payload);
    refetchUnder(queryKeys.notifications);
    if (before && payload.latest && payload.unreadCount > before.unreadCount) {
      AccessibilityInfo.announceForAccessibility(i18n.t("mentions.arrived", { name: nameOf(payload.latest.from) }));
    }
  },
};
