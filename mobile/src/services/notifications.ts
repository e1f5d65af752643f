import { LIVE_WAIT_SECONDS, type LiveMentions, type NotificationPage } from "@tenvotes/contract";

import { call, path } from "@/api/http";

const LIVE_TIMEOUT_MS = (LIVE_WAIT_SECONDS + 10) * 1000;

export const notificationCalls = {
  list(cursor?: string): Promise<NotificationPage> {
    return call("GET", "/notifications", { params: { cursor } });
  },
  awaitChange(version: string | undefined, signal: AbortSignal): Promise<LiveMentions> {
    return call("GET", "/notifications/live", { params: { version }, signal, timeout: LIVE_TIMEOUT_MS });
  },
  markRead(id: string): Promise<void> {
    return call("POST", path`/notifications/${id}/read`);
  },
  markSeen(commentIds: string[]): Promise<void> {
    return call("POST", "/notifications/seen", { data: { commentIds } });
  },
  markAllRead(): Promise<void> {
    return call("POST", "/notifications/read");
  },
};
