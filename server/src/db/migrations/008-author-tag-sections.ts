// So that a feed narrowed by author, tag and section at once walks one index too.
export function authorTagSections(): string {
  return `
    create index article_tags_top_by_author on article_tags (author_id, tag, plus, article_id) where plus >= 5;
    create index article_tags_btm_by_author on article_tags (author_id, tag, minus, article_id) where minus >= 5;
  `;
}
