import { findMentions, findUrls, type Comment } from "@tenvotes/contract";

/** A stretch of a comment: plain, a link, or the mention of a person who exists. */
export interface CommentPart {
  text: string;
  href?: string;
  username?: string;
}

export function splitComment({ text, mentions }: Pick<Comment, "text" | "mentions">): CommentPart[] {
  const people = new Map(mentions.map(({ username }) => [username.toLowerCase(), username]));
  const marked = [
    ...findUrls(text).flatMap(({ start, end, href }) => (href ? [{ start, end, mark: { href } }] : [])),
    ...findMentions(text).flatMap(({ start, end, name }) => {
      const username = people.get(name.toLowerCase());
      return username ? [{ start, end, mark: { username } }] : [];
    }),
  ].sort((first, second) => first.start - second.start);

  const parts: CommentPart[] = [];
  let done = 0;
  for (const { start, end, mark } of marked) {
    // "@www.example.org" can be both; the first one stands.
    if (start < done) continue;
    parts.push({ text: text.slice(done, start) }, { text: text.slice(start, end), ...mark });
    done = end;
  }
  return [...parts, { text: text.slice(done) }].filter((part) => part.text !== "");
}

/** The part that names the reader. A guest who follows a mailed link is taken to be the first person named. */
export function indexOfName(parts: CommentPart[], { mentions }: Pick<Comment, "mentions">, userId?: string): number {
  const person = userId ? mentions.find(({ id }) => id === userId) : mentions[0];
  return person ? parts.findIndex(({ username }) => username === person.username) : -1;
}
