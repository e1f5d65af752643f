import { sql } from "kysely";
import { expect, test, vi } from "vitest";

import { newUserRow } from "../accounts/users";
import { prune } from "../app/prune";
import { outcome } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { COMMIT_TOPIC } from "../writes/transaction";
import { BATCH_ROWS } from "./batches";

const CROWD = 2 * BATCH_ROWS + 50;

/** Anna and a crowd follow each other, and a comment of each under her article mentions her. */
async function openWithCrowd() {
  const community = await openWithArticle();
  const { db, anna, article, clock } = community;
  const crowd = Array.from({ length: CROWD }, (_, index) => ({
    ...newUserRow({ address: `${index}@a.org`, username: `fan${index}`, language: "en", passwordHash: null }, 0),
    follower_count: 1,
  }));
  await db.insertInto("users").values(crowd).execute();
  const [annaId, articleId, now] = [anna.id, article.id, clock.now()].map(sql.lit);
  for (const statement of [
    sql`follows select ${annaId}, id, 0, 0`,
    sql`follows select id, ${annaId}, 0, 0`,
    sql`mutes select id, ${annaId}, id`,
    sql`comments select id, ${articleId}, id, '@anna', 0, 'visible', ${now}`,
    sql`notifications select id, ${annaId}, id, ${articleId}, id, '@anna', 0, 0, ${now}`,
    sql`throttles select id, '[]', 0`,
  ]) {
    await sql`insert into ${statement} from users where username like 'fan%'`.execute(db);
  }
  // Counts what actions commit, and not the upkeep of the search index.
  const transactions = vi.fn();
  community.context.signals.listen(COMMIT_TOPIC, transactions);
  return {
    ...community,
    transactions,
    count: async (table) => (await db.selectFrom(table).selectAll().execute()).length,
  };
}

test("a large account is deleted in steps, and wholly", async () => {
  const { anna, db, transactions, count } = await openWithCrowd();
  expect(await outcome(anna.delete("/me"))).toBe("204");
  expect(transactions).toHaveBeenCalledTimes(3);
  expect(await Promise.all(["follows", "mutes", "notifications"].map(count))).toEqual([0, 0, 0]);
  expect(await db.selectFrom("users").select("id").where("follower_count", "!=", 0).execute()).toEqual([]);
  expect(await outcome(anna.get("/me"))).toBe("401 unauthenticated");
});

test.each(["its author", "a moderator"])(
  "an article with many notifications is withdrawn by %s in steps",
  async (by) => {
    const { anna, article, appointModerator, transactions, count } = await openWithCrowd();
    const moderator = await appointModerator();
    transactions.mockClear();
    if (by === "its author") await anna.delete(`/articles/${article.id}`);
    else await moderator.post("/moderation/remove", { targetType: "article", targetId: article.id });
    expect(transactions).toHaveBeenCalledTimes(3);
    expect([await count("notifications"), await outcome(anna.get(`/articles/${article.id}`))]).toEqual([
      0,
      "404 not_found",
    ]);
  },
);

test("many notifications are marked read in steps", async () => {
  const { anna, transactions } = await openWithCrowd();
  await anna.post("/notifications/read");
  expect(transactions).toHaveBeenCalledTimes(3);
  expect(await anna.read("/notifications")).toMatchObject({ unreadCount: 0 });
});

test("pruning takes more than one batch", async () => {
  const { context, count } = await openWithCrowd();
  await prune(context);
  expect(await count("throttles")).toBe(0);
});
