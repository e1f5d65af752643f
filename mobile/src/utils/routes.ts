export function articleRoute(id: string, commentId?: string): string {
  return `/article/${encodeURIComponent(id)}${commentId ? `?comment=${encodeURIComponent(commentId)}` : ""}`;
}

/** An article that is read in order with its author's other unread ones. */
export function unreadArticleRoute(id: string): string {
  return `${articleRoute(id)}?from=home`;
}

export function profileRoute(username: string): string {
  return `/u/${encodeURIComponent(username)}`;
}

export function tagRoute(tag: string): string {
  return `/tag/${encodeURIComponent(tag)}`;
}
