import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { sql } from "kysely";
import { expect, test } from "vitest";

import { mailDir } from "../data-dir";
import { newId } from "../db/ids";
import { folderTransport } from "../mail/transports";
import { outcome } from "../testing/client";
import { openCommunity, openWithArticle } from "../testing/community";
import { lastingStorage, POSTGRES_URL } from "../testing/storage";
import { DAY } from "../time";
import { prune } from "./prune";

test("a database from a newer release is refused", async () => {
  const env = await lastingStorage();
  const { db, close } = await openCommunity({ env });
  await sql`insert into kysely_migration (name, timestamp) values ('999-future', '2999-01-01T00:00:00.000Z')`.execute(
    db,
  );
  await close();
  await expect(openCommunity({ env })).rejects.toThrow("newer release");
});

test("pruning deletes what has expired and nothing else", async () => {
  const { anna, guest, db, context, clock, mail } = await openWithArticle();
  const counts = () =>
    Promise.all(
      (["sessions", "mailed_tokens", "throttles"] as const).map(
        async (table) => (await db.selectFrom(table).selectAll().execute()).length,
      ),
    );
  await guest.post("/auth/link", { email: anna.address });
  await mail.sent();
  await prune(context);
  expect(await counts()).toEqual([3, 1, 1]);

  clock.advance(60 * DAY);
  await anna.get("/me");
  clock.advance(60 * DAY);
  await prune(context);
  expect(await counts()).toEqual([1, 0, 0]);
});

test("local mail is deleted after a day, and other files beside it stay", async () => {
  const { context, clock } = await openCommunity();
  const folder = mailDir(context.settings);
  async function writeLetter() {
    const id = newId(clock.now());
    await folderTransport(context.settings, () => {})({ id, to: "a@example.org", subject: "", text: "", html: "" });
    return `${id}.eml`;
  }
  await writeLetter();
  await writeFile(join(folder, "0-kept.eml"), "");
  clock.advance(1);
  const fresh = await writeLetter();
  clock.advance(DAY);
  await prune(context);
  expect((await readdir(folder)).sort()).toEqual(["0-kept.eml", fresh]);
});

test.skipIf(POSTGRES_URL)("SQLite syncs every commit, also when reopened", async () => {
  const env = await lastingStorage();
  await (await openCommunity({ env })).close();
  const { db } = await openCommunity({ env });
  expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([{ synchronous: 2 }]);
});

test.skipIf(POSTGRES_URL)("a full database refuses the write whole, and reading goes on", async () => {
  const { boris, db } = await openWithArticle();
  await sql`pragma max_page_count = 1`.execute(db);
  expect(await outcome(boris.post("/articles", { title: "Long", body: "word ".repeat(9000) }))).toBe("503 unavailable");
  expect((await boris.read("/me")).publishWaitSeconds).toBe(0);
  expect(await boris.readAll("/articles")).toHaveLength(1);
});
