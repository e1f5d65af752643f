import type { SchemaWords } from "../engine";

export function community({ key, clustered }: SchemaWords): string {
  return `
    create table votes (
      id ${key} primary key,
      user_id ${key} not null references users,
      target_type text not null,
      target_id ${key} not null,
      value smallint not null,
      created_at bigint not null
    ) ${clustered};
    create unique index votes_on_comments on votes (user_id, target_id) where target_type = 'comment';

    create table follows (
      follower_id ${key} not null references users,
      author_id ${key} not null references users,
      last_read_at bigint not null,
      created_at bigint not null,
      primary key (follower_id, author_id)
    ) ${clustered};
    create index follows_by_author on follows (author_id);

    create table favorites (
      user_id ${key} not null references users,
      article_id ${key} not null references articles,
      id ${key} not null,
      primary key (user_id, article_id)
    ) ${clustered};
    create index favorites_by_time on favorites (user_id, id);

    create table reports (
      id ${key} primary key,
      reporter_id ${key} not null references users,
      target_type text not null,
      target_id ${key} not null,
      target_author_id ${key} not null references users,
      article_id ${key} references articles,
      excerpt text not null,
      reason text not null,
      state text not null,
      created_at bigint not null
    );
    create index reports_open on reports (id) where state = 'open';
    create index reports_open_by_target on reports (target_id) where state = 'open';
  `;
}
