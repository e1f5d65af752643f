import { SECTION_VOTES } from "@tenvotes/contract";

import { prepared, type Params } from "../db/prepared";
import type { ArticleRow, Db } from "../db/tables";

export type Tally = "plus" | "minus";

/** Each tally has its own statements, since setting a column rewrites its indexes even if the value stays. */
function raising(tally: Tally): (db: Db, article: ArticleRow) => Promise<ArticleRow> {
  const setOnArticle = prepared((db, param: Params<{ id: string; count: number }>) =>
    db.updateTable("articles").set(tally, param("count")).where("id", "=", param("id")),
  );
  const setOnTags = prepared((db, param: Params<{ id: string; count: number }>) =>
    db.updateTable("article_tags").set(tally, param("count")).where("article_id", "=", param("id")),
  );
  return async (db, article) => {
    const raised = { id: article.id, count: article[tally] + 1 };
    await setOnArticle.run(db, raised);
    // Below a section's figure the tags' copies are never read, so most votes skip them.
    if (raised.count >= SECTION_VOTES) await setOnTags.run(db, raised);
    return { ...article, [tally]: raised.count };
  };
}

/** Adds one to a tally of a locked article, and gives the article as it then stands. */
export const RAISE_TALLY = { plus: raising("plus"), minus: raising("minus") };
