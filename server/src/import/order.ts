import type { Job } from "./job";
import type { Post } from "./posts/post";

/**
 * Oldest first. A follower's unread marker is a time, so reading one of two articles of the same instant would mark
 * both. Where a follower has yet to read them, such posts are set a millisecond apart.
 */
export async function inOrderOfDates({ context, userId }: Job, posts: Post[]): Promise<Post[]> {
  const follows = context.db.selectFrom("follows").where("author_id", "=", userId);
  const oldest = await follows.select((eb) => eb.fn.min<number | null>("last_read_at").as("marker")).executeTakeFirst();
  const sorted = posts.toSorted((one, other) => one.createdAt - other.createdAt);
  let previous = -Infinity;
  for (const post of sorted) {
    const isUnread = post.createdAt > (oldest?.marker ?? Infinity);
    if (isUnread && !post.exported) post.createdAt = Math.max(post.createdAt, previous + 1);
    previous = post.createdAt;
  }
  return sorted;
}

/** Two exports in one folder may both have an article. */
export function withoutRepeats({ report }: Job, posts: Post[]): Post[] {
  const last = new Map(posts.map((post) => [post.exported?.id ?? post, post]));
  for (const post of posts) {
    const kept = last.get(post.exported?.id ?? post);
    if (kept !== post) report.skip(post.path, `it is the same article as ${kept?.path}`);
  }
  return [...last.values()];
}
