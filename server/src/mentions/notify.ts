import { findMentions, LIMITS, type MentionSpan } from "@tenvotes/contract";

import { newId } from "../db/ids";
import { preparedInsert } from "../db/prepared";
import type { CommentRow, UserRow } from "../db/tables";
import { invalidField } from "../request-error";
import type { Write } from "../writes/transaction";
import type { UserWrite } from "../writes/write-as";
import { excerptAround } from "./excerpt";
import { touchInboxes } from "./inbox-version";
import { queueMentionMail, wantsMentionMail } from "./mail";

interface Mentioned extends Pick<UserRow, "id" | "language" | "email_verified" | "email_mentions"> {
  username: string;
  /** Set if they muted the commenter. */
  muted_id: string | null;
  firstMention: MentionSpan;
}

const insertMention = preparedInsert("comment_mentions");
const insertNotification = preparedInsert("notifications");

/** The existing people that a text names, each once, in the text's order. */
export async function findMentioned({ db, user }: UserWrite, text: string): Promise<Mentioned[]> {
  const firstMentions = new Map<string, MentionSpan>();
  for (const span of findMentions(text)) {
    if (!firstMentions.has(span.name.toLowerCase())) firstMentions.set(span.name.toLowerCase(), span);
  }
  if (firstMentions.size === 0) return [];

  const people = await db
    .selectFrom("users")
    .leftJoin("mutes", (join) => join.onRef("mutes.user_id", "=", "users.id").on("muted_id", "=", user.id))
    .where("username_key", "in", [...firstMentions.keys()])
    .where("username", "is not", null)
    .select(["users.id", "username", "username_key", "language", "email_verified", "email_mentions", "muted_id"])
    .$narrowType<{ username: string }>()
    .execute();
  if (people.length > LIMITS.mentionsPerComment) throw invalidField("text", "mentions_many");

  return [...firstMentions].flatMap(([key, firstMention]) =>
    people.filter((person) => person.username_key === key).map((person) => ({ ...person, firstMention })),
  );
}

export async function recordMentions(write: Write, comment: CommentRow, mentioned: Mentioned[]): Promise<void> {
  const { db, now } = write;
  const place = { article_id: comment.article_id, comment_id: comment.id };
  for (const [position, person] of mentioned.entries()) {
    await insertMention.run(db, { ...place, position, user_id: person.id });
  }

  const notified = mentioned.filter((person) => person.id !== comment.author_id && person.muted_id === null);
  for (const person of notified) {
    const id = newId(now);
    await insertNotification.run(db, {
      ...place,
      id,
      user_id: person.id,
      from_user_id: comment.author_id,
      excerpt: excerptAround(comment.text, person.firstMention),
      is_read: 0,
      emailed: 0,
      created_at: now,
    });
    if (wantsMentionMail(person)) await queueMentionMail(write, person, id);
  }
  await touchInboxes(
    write,
    notified.map((person) => person.id),
  );
}
