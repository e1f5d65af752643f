import { sql } from "kysely";

import type { Context } from "../context";
import type { Db } from "../db/tables";
import { giveWay } from "../give-way";
import { addToIndex } from "../search-index/entries";
import { transact } from "../writes/transaction";
import { lockArticle } from "./lookup";
import { parseBody, type ParsedBody } from "./parse-body";

/** A step ends at either figure, so its transaction is about as long as that of one long article. */
const LARGEST_STEP = { articles: 20, characters: 30_000 };

async function store(db: Db, bodies: Map<string, ParsedBody>): Promise<void> {
  const locked = [];
  for (const id of [...bodies.keys()].sort()) locked.push(await lockArticle.first(db, { id }));
  for (const article of locked) {
    // An edit of the body, a deletion or another process may have come first.
    const parsed = article?.status === "published" && article.minutes === 0 && bodies.get(article.id);
    if (!parsed) continue;
    await db.updateTable("articles").set(parsed.card).where("id", "=", article.id).execute();
    await addToIndex(db, article, parsed.searchText);
  }
}

/** Gives the next few of release 0.1.0's articles their cards and entries, newest first. True if none is left. */
export async function backfillStep(context: Context): Promise<boolean> {
  const { db } = context;
  const progress = await db.selectFrom("search_backfill").select("before_id").executeTakeFirst();
  if (!progress) return true;
  const articles = await db
    .selectFrom("article_bodies")
    .select(["article_id as id", "body"])
    .where("article_id", "<", progress.before_id)
    .orderBy("article_id", "desc")
    .limit(sql.lit(LARGEST_STEP.articles))
    .execute();

  const bodies = new Map<string, ParsedBody>();
  let characters = 0;
  for (const { id, body } of articles) {
    bodies.set(id, await parseBody(body));
    await giveWay();
    if ((characters += body.length) > LARGEST_STEP.characters) break;
  }

  const reached = [...bodies.keys()].at(-1);
  await transact(context, async (write) => {
    await store(write.db, bodies);
    if (!reached) return write.db.deleteFrom("search_backfill").execute();
    return write.db.updateTable("search_backfill").set("before_id", reached).where("before_id", ">", reached).execute();
  });
  return !reached;
}
