import { prepared, preparedInsert, type Params } from "../db/prepared";
import type { ArticleRow, Db } from "../db/tables";

const insertTag = preparedInsert("article_tags");
const deleteTags = prepared((db, param: Params<{ id: string }>) =>
  db.deleteFrom("article_tags").where("article_id", "=", param("id")),
);

export async function replaceTags(db: Db, { id, author_id, plus, minus }: ArticleRow, tags: string[]): Promise<void> {
  await deleteTags.run(db, { id });
  for (const tag of tags) await insertTag.run(db, { tag, article_id: id, author_id, plus, minus });
}
