import type { FeedQuery } from "@tenvotes/contract";

export type FeedFilter = Omit<FeedQuery, "cursor">;

/** A key without its last parts stands for all that begin so. */
export const queryKeys = {
  me: ["me"],
  cardLists: ["cards"],
  feed: (filter: FeedFilter) => ["cards", "feed", filter],
  favorites: ["cards", "favorites"],
  articles: ["article"],
  article: (id: string) => ["article", id],
  threads: ["thread"],
  threadsOf: (articleId: string) => ["thread", articleId],
  thread: (articleId: string, around: string | null) => ["thread", articleId, around],
  profiles: ["profile"],
  profile: (username: string) => ["profile", username.toLowerCase()],
  people: (articleId: string, prefix: string) => ["people", articleId, prefix.toLowerCase()],
  home: ["home"],
  mentionBanner: ["mention-banner"],
  notifications: ["notifications"],
  mutes: ["mutes"],
  reports: ["reports"],
} as const;
