import type { SchemaWords } from "../engine";

// It does not refer to images, whose rows leave with their owner's account.
// Of a picture that was edited out before this step, only a report's excerpt can still tell.
export function pictureHistory({ key, clustered }: SchemaWords): string {
  return `
    update images set digest = id where digest is null;

    create table picture_history (
      image_id ${key} not null,
      article_id ${key} not null references articles,
      digest ${key} not null,
      primary key (image_id, article_id)
    ) ${clustered};
    create index picture_history_by_digest on picture_history (digest);

    insert into picture_history (image_id, article_id, digest)
      select image_id, article_id, digest from article_images join images on images.id = image_id
      union
      select images.id, target_id, digest from reports join images on owner_id = target_author_id
      where target_type = 'article' and excerpt like '%](/media/' || images.id || '%';
  `;
}
