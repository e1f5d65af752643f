import type { SchemaWords } from "../engine";

export function accounts({ key, clustered }: SchemaWords): string {
  return `
    create table users (
      id ${key} primary key,
      username text,
      username_key ${key} not null unique,
      monster_seed text not null,
      role text not null,
      language text not null,
      sign_in_email ${key} unique,
      sign_in_email_proven smallint not null,
      password_hash text,
      email text,
      email_verified smallint not null,
      email_mentions smallint not null,
      banned_until bigint not null,
      next_article_at bigint not null,
      next_comment_at bigint not null,
      votes_day bigint not null,
      votes_used integer not null,
      uploads_day bigint not null,
      uploads_used integer not null,
      reports_day bigint not null,
      reports_used integer not null,
      follower_count integer not null,
      latest_article_at bigint not null,
      created_at bigint not null
    ) ${clustered};

    create table sessions (
      token_hash ${key} primary key,
      user_id ${key} not null references users,
      last_used_at bigint not null,
      linked_at bigint
    ) ${clustered};
    create index sessions_by_user on sessions (user_id);

    create table mailed_tokens (
      token_hash ${key} primary key,
      purpose text not null,
      address ${key},
      user_id ${key} references users,
      expires_at bigint not null
    ) ${clustered};
    create index mailed_tokens_by_user on mailed_tokens (user_id);
    create index mailed_tokens_by_address on mailed_tokens (address);
    create index mailed_tokens_by_expiry on mailed_tokens (expires_at);

    create table throttles (
      key ${key} primary key,
      times text not null,
      expires_at bigint not null
    ) ${clustered};

    create table idempotency_keys (
      user_id ${key} not null references users,
      key ${key} not null,
      fingerprint text not null,
      target_id text not null,
      primary key (user_id, key)
    ) ${clustered};
  `;
}
