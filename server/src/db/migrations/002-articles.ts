import type { SchemaWords } from "../engine";

// Bodies have their own table, so that feeds read, and votes rewrite, only short rows.
export function articles({ key, clustered }: SchemaWords): string {
  return `
    create table articles (
      id ${key} primary key,
      author_id ${key} not null references users,
      title text not null,
      tags text not null,
      plus integer not null,
      minus integer not null,
      comment_count integer not null,
      revision integer not null,
      status text not null,
      created_at bigint not null,
      edited_at bigint
    ) ${clustered};
    create index articles_by_author on articles (author_id, id) where status = 'published';
    create index articles_unread on articles (author_id, created_at, id) where status = 'published';
    create index articles_top on articles (plus, id) where status = 'published' and plus >= 5;
    create index articles_btm on articles (minus, id) where status = 'published' and minus >= 5;

    create table article_bodies (
      article_id ${key} primary key references articles,
      body text not null
    );

    create table article_tags (
      tag ${key} not null,
      article_id ${key} not null references articles,
      plus integer not null,
      minus integer not null,
      primary key (tag, article_id)
    ) ${clustered};
    create index article_tags_by_article on article_tags (article_id);
    create index article_tags_top on article_tags (tag, plus, article_id) where plus >= 5;
    create index article_tags_btm on article_tags (tag, minus, article_id) where minus >= 5;

    create table images (
      id ${key} primary key,
      owner_id ${key} not null references users,
      format text not null,
      width integer not null,
      height integer not null,
      bytes integer not null,
      is_large smallint not null,
      created_at bigint not null
    ) ${clustered};
    create index images_by_owner on images (owner_id);

    create table article_images (
      article_id ${key} not null references articles,
      image_id ${key} not null references images on delete cascade,
      position integer not null,
      primary key (article_id, position)
    ) ${clustered};
    create index article_images_by_image on article_images (image_id);
  `;
}
