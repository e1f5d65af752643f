import type { Comment, Language, Me, Report } from "@tenvotes/contract";
import type { Kysely } from "kysely";

// Times are milliseconds since 1970, and flags are 0 or 1, which both engines bind alike.
export type Flag = 0 | 1;

/** A deleted account keeps its row, with no username or address, so that its name stays reserved. */
export interface UserRow {
  id: string;
  username: string | null;
  username_key: string;
  monster_seed: string;
  role: Me["role"];
  language: Language;
  sign_in_email: string | null;
  sign_in_email_proven: Flag;
  password_hash: string | null;
  email: string | null;
  email_verified: Flag;
  email_mentions: Flag;
  banned_until: number;
  next_article_at: number;
  next_comment_at: number;
  votes_day: number;
  votes_used: number;
  uploads_day: number;
  uploads_used: number;
  reports_day: number;
  reports_used: number;
  follower_count: number;
  /** Of the newest visible article, or 0. */
  latest_article_at: number;
  created_at: number;
}

export interface ArticleRow {
  id: string;
  author_id: string;
  title: string;
  /** A JSON array, in the author's order. */
  tags: string;
  excerpt: string;
  /** 0 until the backfill has reached an article of release 0.1.0. */
  minutes: number;
  plus: number;
  minus: number;
  comment_count: number;
  revision: number;
  status: "published" | "deleted" | "removed";
  created_at: number;
  edited_at: number | null;
}

export interface ImageRow {
  id: string;
  owner_id: string;
  format: "jpeg" | "png" | "webp";
  width: number;
  height: number;
  bytes: number;
  is_large: Flag;
  /** Of the uploaded bytes. */
  digest: string;
  created_at: number;
}

export interface CommentRow {
  id: string;
  article_id: string;
  author_id: string;
  text: string;
  score: number;
  status: Comment["status"];
  created_at: number;
}

export interface VoteRow {
  id: string;
  user_id: string;
  target_type: "article" | "comment";
  target_id: string;
  value: number;
  created_at: number;
}

export interface NotificationRow {
  id: string;
  user_id: string;
  comment_id: string;
  article_id: string;
  from_user_id: string;
  excerpt: string;
  is_read: Flag;
  emailed: Flag;
  created_at: number;
}

/** What to send, not the mail itself: its text and token are made when it goes out. */
export interface OutboxRow {
  id: string;
  kind: "link" | "verify" | "mention";
  priority: number;
  address: string | null;
  language: Language;
  user_id: string | null;
  notification_id: string | null;
  failures: number;
  due_at: number;
  expires_at: number;
}

export interface MailedTokenRow {
  token_hash: string;
  purpose: "link" | "verify" | "unsubscribe";
  address: string | null;
  user_id: string | null;
  expires_at: number;
}

export interface ReportRow {
  id: string;
  reporter_id: string;
  target_type: Report["targetType"];
  target_id: string;
  target_author_id: string;
  article_id: string | null;
  excerpt: string;
  reason: string;
  state: Report["state"];
  created_at: number;
}

/** In an order where each table refers only to earlier ones. */
export interface Tables {
  users: UserRow;
  sessions: { token_hash: string; user_id: string; last_used_at: number; linked_at: number | null };
  mailed_tokens: MailedTokenRow;
  throttles: { key: string; times: string; expires_at: number };
  idempotency_keys: { user_id: string; key: string; fingerprint: string; target_id: string };
  articles: ArticleRow;
  article_bodies: { article_id: string; body: string };
  /** Only of visible articles. The tallies are copies, exact from the figure that enters a section. */
  article_tags: { tag: string; article_id: string; author_id: string; plus: number; minus: number };
  /** Only of visible articles. A row is never updated, since SQLite's index follows inserts and deletes alone. */
  search_entries: { position: number; article_id: string; terms: string };
  search_texts: { article_id: string; text: string; offsets: string };
  /** Has a row only while the articles below that id may still lack their cards and entries. */
  search_backfill: { before_id: string };
  images: ImageRow;
  /** The bars of release 0.1.0. Later ones follow from `picture_history`. */
  barred_pictures: { digest: string };
  article_images: { article_id: string; image_id: string; position: number };
  /** Every picture that each article has ever shown. */
  picture_history: { image_id: string; article_id: string; digest: string };
  comments: CommentRow;
  comment_mentions: { article_id: string; comment_id: string; position: number; user_id: string };
  /** The author and the commenters of each article, for suggesting names. */
  article_people: { article_id: string; username_key: string };
  /** Comments by others that `user_id`, the article's author, has not seen. */
  unseen_comments: { user_id: string; article_id: string; comment_id: string; from_user_id: string };
  notifications: NotificationRow;
  inboxes: { user_id: string; version: number };
  mutes: { user_id: string; muted_id: string; id: string };
  outbox: OutboxRow;
  votes: VoteRow;
  follows: { follower_id: string; author_id: string; last_read_at: number; created_at: number };
  favorites: { user_id: string; article_id: string; id: string };
  reports: ReportRow;
  /** What an import has published, or is about to. `traits` are the digests by which a later run knows the post. */
  imported_posts: { article_id: string; user_id: string; created_at: number; traits: string };
}

export type Db = Kysely<Tables>;

export function flag(isSet: boolean): Flag {
  return isSet ? 1 : 0;
}
