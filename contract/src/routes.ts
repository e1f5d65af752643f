export function articleRoute(id: string, commentId?: string): string {
  return `/article/${encodeURIComponent(id)}${commentId ? `?comment=${encodeURIComponent(commentId)}` : ""}`;
}

export function profileRoute(username: string): string {
  return `/u/${encodeURIComponent(username)}`;
}

export function tagRoute(tag: string): string {
  return `/tag/${encodeURIComponent(tag)}`;
}

/** The Atom feed of a profile's or a tag's route. With none, the community's. */
export function atomRoute(route = ""): string {
  return `${route}/feed.xml`;
}

/** The screens of accounts and of mailed links, which search engines are kept from. */
export const PRIVATE_SCREENS = [
  ...["/sign-in", "/sign-up", "/welcome", "/link", "/verify", "/unsubscribe"],
  ...["/profile", "/favorites", "/notifications", "/settings", "/moderation", "/editor", "/drafts"],
];

/** The screens that only the app draws. The server has a page for each of the others. */
export const APP_ONLY_SCREENS = [...PRIVATE_SCREENS, "/rules", "/search"];

/** The `https` links that open the installed app. A `*` at the end stands for any rest. */
export const APP_LINK_PATHS = ["/article/*", "/u/*", "/tag/*", "/sections", "/notifications", "/link", "/verify"];
