import { expect, test, vi } from "vitest";

import { bodyOf, idsOf } from "../testing/client";
import { openCommunity } from "../testing/community";
import { lastingStorage } from "../testing/storage";
import { backfillStep } from "./backfill";

/** 50 articles as the migration leaves those of release 0.1.0, newest first. */
async function openUpgraded(env?: Record<string, string>) {
  const community = await openCommunity({ env });
  const { db, join } = community;
  const anna = await join("anna");
  const ids = [];
  for (let index = 0; index < 50; index++) {
    ids.unshift((await anna.publish({ body: `# Tea\n\n${"It is **cold**. ".repeat(200)}` })).id);
  }
  await db.deleteFrom("search_entries").execute();
  await db.deleteFrom("search_texts").execute();
  await db.updateTable("articles").set({ excerpt: "", minutes: 0 }).execute();
  await db.insertInto("search_backfill").values({ before_id: "~" }).execute();
  return { ...community, anna, ids };
}

test("cards make sense before the backfill, and are stored by it", async () => {
  const { guest, context, db } = await openUpgraded();
  const card = { excerpt: expect.stringMatching(/^Tea It is cold\. It is .{170,}…$/), minutes: 3 };
  expect((await guest.read("/articles")).items[0]).toMatchObject(card);
  while (!(await backfillStep(context)));
  expect(await db.selectFrom("articles").select(["excerpt", "minutes"]).distinct().execute()).toEqual([card]);
});

test("edits and deletions between a step's reading and its writing win", async () => {
  const { guest, context, anna, ids } = await openUpgraded();
  const { atomically } = context;
  context.atomically = async (work) => {
    context.atomically = atomically;
    await bodyOf(anna.patch(`/articles/${ids[0]}`, { body: "Coffee." }));
    await bodyOf(anna.patch(`/articles/${ids[1]}`, { title: "Renamed" }));
    await bodyOf(anna.delete(`/articles/${ids[2]}`));
    return atomically(work);
  };
  while (!(await backfillStep(context)));
  expect(await guest.readAll("/search?q=coffee")).toMatchObject([{ id: ids[0], excerpt: "Coffee." }]);
  expect(idsOf(await guest.readAll("/search?q=renamed+tea"))).toEqual([ids[1]]);
  expect(idsOf(await guest.readAll("/search?q=tea"))).toEqual([ids[1], ...ids.slice(3)]);
});

test("two servers go on together from where a stopped one was", async () => {
  const env = await lastingStorage();
  const { guest, context, ids, close } = await openUpgraded(env);
  await backfillStep(context);
  expect(idsOf(await guest.readAll("/search?q=tea"))).toEqual(ids.slice(0, 10));
  await close();

  // Two SQLite connections in one thread would wait for each other for good.
  const servers = await Promise.all(Array.from({ length: env.DATABASE_URL ? 2 : 1 }, () => openCommunity({ env })));
  const progress = servers[0].db.selectFrom("search_backfill").selectAll();
  await vi.waitFor(async () => expect(await progress.execute()).toEqual([]), 20_000);
  expect(idsOf(await servers[0].guest.readAll("/search?q=tea"))).toEqual(ids);
  expect(servers.flatMap(({ logs }) => logs).join()).not.toContain("Indexing failed");
});
