import type { SchemaWords } from "../engine";

// It starts empty, so earlier comments count as seen. It has no foreign keys: one to users would make a comment wait,
// with the article locked, for the deletion of its author's account.
export function unseenComments({ key, clustered }: SchemaWords): string {
  return `
    create table unseen_comments (
      user_id ${key} not null,
      article_id ${key} not null,
      comment_id ${key} not null,
      from_user_id ${key} not null,
      primary key (user_id, article_id, comment_id)
    ) ${clustered};
  `;
}
