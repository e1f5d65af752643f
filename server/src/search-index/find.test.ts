import { readFile } from "node:fs/promises";
import { join } from "node:path";

import fc from "fast-check";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";

import { parseBody } from "../articles/parse-body";
import { insertArticle } from "../articles/publish";
import { newId } from "../db/ids";
import { bodyOf, idsOf } from "../testing/client";
import { openCommunity, openWithArticle } from "../testing/community";
import { scratchFolder } from "../testing/storage";
import { DAY } from "../time";
import { transact } from "../writes/transaction";
import { periodTermsOf } from "./periods";
import * as shortcut from "./shortcut";
import { stretchesOf } from "./stretches";

const ages = fc.oneof(
  fc.nat(3),
  fc.nat(DAY),
  fc.integer({ min: 0, max: 100 }).map((days) => days * DAY),
  fc.nat(80).map((years) => years * 365 * DAY),
);

test("each entry below a place lies in exactly one stretch, and those come newest first", () => {
  const positions = fc.array(
    ages.map((age) => (1.8e12 - age) * 1024),
    { minLength: 3, maxLength: 200, size: "max" },
  );
  const property = fc.property(positions, fc.nat(), fc.integer({ min: 1, max: 9 }), (unsorted, place, step) => {
    const entries = unsorted.toSorted((a, b) => b - a);
    const spread = [entries[0], ...entries.filter((_, index) => index % step === 0), entries.at(-1)];
    const before = entries[place % entries.length] + (place % 2);
    const below = entries.filter((position) => position < before);
    const covered = [...stretchesOf(spread, before)].flatMap((periods) =>
      below.filter((position) => periodTermsOf(position).some((term) => periods.includes(term))),
    );
    expect(covered).toEqual(below);
  });
  fc.assert(property, { seed: 14 });
});

test("articles that arrive in any order of dates are found in the order of the feed", async () => {
  const { context, guest, anna, clock, db } = await openWithArticle();
  const user = await db.selectFrom("users").selectAll().where("id", "=", anna.id).executeTakeFirstOrThrow();
  const parsed = await parseBody("Tea.");
  const dates = [...new Set(fc.sample(ages, { seed: 14, numRuns: 150 }))].map((age) => clock.now() - age - 1);
  for (const [index, createdAt] of [...dates, ...Array(25).fill(clock.now() - 5 * DAY + 7)].entries()) {
    // One id in seven is made a sample, so that the search goes through many stretches.
    const id = newId(createdAt).replace(/..$/, index % 7 ? "11" : "00");
    const article = { id, title: "Old", body: "Tea.", tags: [], parsed, imageIds: [], createdAt };
    await transact(context, (write) => insertArticle({ ...write, user }, article));
  }
  const feed = (await guest.readAll("/articles")).filter(({ title }) => title === "Old");
  const shortcuts = vi.spyOn(shortcut, "canMatchAtOnce");
  onTestFinished(() => shortcuts.mockRestore());
  for (const [isAtOnce, query] of [
    [true, "tea"],
    [true, "old"],
    [false, "tea+old"],
    [false, "OLD"],
  ] as const) {
    shortcuts.mockResolvedValue(isAtOnce);
    expect(idsOf(await guest.readAll(`/search?q=${query}`)), query).toEqual(idsOf(feed));
  }
});

test("no term of a deleted or edited text stays in SQLite's file", async () => {
  const DATA_DIR = await scratchFolder();
  const { join: signUp, close, db } = await openCommunity({ env: { DATA_DIR } });
  const anna = await signUp("anna");
  const [deleted, edited] = [await anna.publish({ body: "xquokka" }), await anna.publish({ body: "ywombat" })];
  // Enough for several steps of compaction.
  for (let count = 0; count < 10; count++)
    await anna.publish({
      body: `zkoala ${Array.from({ length: 8000 }, (_, index) => count * 8000 + index).join(" ")}`,
    });
  await bodyOf(anna.delete(`/articles/${deleted.id}`));
  await bodyOf(anna.patch(`/articles/${edited.id}`, { body: "Other words." }));
  const waiting = sql`select * from search_index_deletions`;
  await vi.waitFor(async () => expect((await waiting.execute(db)).rows).toEqual([]), 20_000);
  await sql`insert into search_index (search_index, rank) values ('integrity-check', 1)`.execute(db);
  await close();
  const file = await readFile(join(DATA_DIR, "tenvotes.sqlite"));
  expect(["quokka", "wombat", "koala"].filter((word) => file.includes(word))).toEqual(["koala"]);
});
