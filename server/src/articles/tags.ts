import { SECTION_VOTES } from "@tenvotes/contract";

import { prepared, preparedInsert } from "../db/prepared";
import type { ArticleRow, Db } from "../db/tables";

type Tallied = Pick<ArticleRow, "id" | "plus" | "minus">;

const insertTag = preparedInsert("article_tags");
const deleteTags = prepared((db, { id }: { id: string }) => db.deleteFrom("article_tags").where("article_id", "=", id));
const updateTallies = prepared((db, { id, plus, minus }: Tallied) =>
  db.updateTable("article_tags").set({ plus, minus }).where("article_id", "=", id),
);

export async function replaceTags(db: Db, { id, author_id, plus, minus }: ArticleRow, tags: string[]): Promise<void> {
  await deleteTags.run(db, { id });
  for (const tag of tags) await insertTag.run(db, { tag, article_id: id, author_id, plus, minus });
}

/** Keeps a tag's top and btm in order. Below a section's figure the copies are never read, so most votes skip this. */
export async function copyTalliesToTags(db: Db, { id, plus, minus }: Tallied): Promise<void> {
  if (Math.max(plus, minus) >= SECTION_VOTES) await updateTallies.run(db, { id, plus, minus });
}
