import type { LiveMentions } from "@tenvotes/contract";

/** Where fresh mentions are handed to a user. A push service would be another implementation. */
export interface NotificationSender {
  send: (userId: string, payload: LiveMentions) => void;
}
