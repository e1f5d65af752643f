import { articleRoute } from "@tenvotes/contract";

export { articleRoute, profileRoute, tagRoute } from "@tenvotes/contract";

/** An article that is read in order with its author's other unread ones. */
export function unreadArticleRoute(id: string): string {
  return `${articleRoute(id)}?from=home`;
}
