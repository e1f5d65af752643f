// Home and name suggestions look at every followed author. This is a third the size of their whole rows.
export function shownUsers(): string {
  return "create index users_shown on users (id, username, monster_seed, latest_article_at, username_key)";
}
