import type { SchemaWords } from "../engine";

export function comments({ key, clustered }: SchemaWords): string {
  return `
    create table comments (
      id ${key} primary key,
      article_id ${key} not null references articles,
      author_id ${key} not null references users,
      text text not null,
      score integer not null,
      status text not null,
      created_at bigint not null
    );
    create index comments_by_article on comments (article_id, id);

    create table comment_mentions (
      article_id ${key} not null,
      comment_id ${key} not null references comments,
      position integer not null,
      user_id ${key} not null references users,
      primary key (article_id, comment_id, position)
    ) ${clustered};

    create table article_people (
      article_id ${key} not null references articles,
      username_key ${key} not null,
      primary key (article_id, username_key)
    ) ${clustered};

    create table notifications (
      id ${key} primary key,
      user_id ${key} not null references users,
      comment_id ${key} not null references comments,
      article_id ${key} not null references articles,
      from_user_id ${key} not null references users,
      excerpt text not null,
      is_read smallint not null,
      emailed smallint not null,
      created_at bigint not null,
      unique (comment_id, user_id)
    );
    create index notifications_by_user on notifications (user_id, id);
    create index notifications_unread on notifications (user_id, is_read, id) where is_read = 0;
    create index notifications_by_article on notifications (article_id);

    create table inboxes (
      user_id ${key} primary key references users,
      version bigint not null
    ) ${clustered};

    create table mutes (
      user_id ${key} not null references users,
      muted_id ${key} not null references users,
      id ${key} not null,
      primary key (user_id, muted_id)
    ) ${clustered};
    create index mutes_by_muted on mutes (muted_id);

    create table outbox (
      id ${key} primary key,
      kind text not null,
      priority smallint not null,
      address ${key},
      language text not null,
      user_id ${key} references users,
      notification_id ${key} references notifications on delete cascade,
      failures integer not null,
      due_at bigint not null,
      expires_at bigint not null
    ) ${clustered};
    create index outbox_by_turn on outbox (priority, due_at, id);
    create index outbox_by_notification on outbox (notification_id);
  `;
}
