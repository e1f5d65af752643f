import type { SchemaWords } from "../engine";

// A row comes before its article, and so has no foreign key to it. The index on comments serves the export.
export function importedPosts({ key, clustered }: SchemaWords): string {
  return `
    create table imported_posts (
      article_id ${key} primary key,
      user_id ${key} not null references users,
      created_at bigint not null,
      traits text not null
    ) ${clustered};
    create index imported_posts_by_user on imported_posts (user_id);

    create index comments_by_author on comments (author_id, id);
  `;
}
