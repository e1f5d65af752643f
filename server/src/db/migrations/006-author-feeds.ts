import type { SchemaWords } from "../engine";

// Without these, an author's feed for a tag or a section tests every article that the author wrote.
export function authorFeeds({ key }: SchemaWords): string {
  return `
    create index articles_top_by_author on articles (author_id, plus, id) where status = 'published' and plus >= 5;
    create index articles_btm_by_author on articles (author_id, minus, id) where status = 'published' and minus >= 5;

    alter table article_tags add column author_id ${key} not null default '';
    update article_tags set author_id = (select author_id from articles where id = article_tags.article_id);
    create index article_tags_by_author on article_tags (author_id, tag, article_id);
  `;
}
