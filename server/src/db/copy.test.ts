import { sql } from "kysely";
import { expect, test } from "vitest";

import { openCommunity, openWithArticle } from "../testing/community";
import { scratchFolder } from "../testing/storage";
import { copyRows, countRows } from "./copy";

async function openOnSqlite() {
  return openWithArticle({ env: { DATA_DIR: await scratchFolder() } });
}

test("a table of several batches, with a key of two columns, is copied row for row", async () => {
  const [source, target] = [await openOnSqlite(), await openCommunity()];
  const rows = Array.from({ length: 1201 }, (_, index) => ({
    user_id: (index % 2 ? source.anna : source.boris).id,
    key: `${"aЯ_Z"[index % 4]}${index}`,
    fingerprint: "f",
    target_id: "t",
  }));
  await source.db.insertInto("idempotency_keys").values(rows).execute();
  expect(await copyRows(source.db, target.db)).toMatchObject({ users: 3, idempotency_keys: 1201 });
  const [original, copy] = [source, target].map(({ db }) =>
    db.selectFrom("idempotency_keys").selectAll().orderBy("key").execute(),
  );
  expect(await copy).toEqual(await original);
});

test("when the counts differ, nothing is kept", async () => {
  const [source, target] = [await openOnSqlite(), await openCommunity()];
  await sql`create table forgotten as select 1 as one`.execute(source.db);
  await expect(copyRows(source.db, target.db)).rejects.toThrow("rows of forgotten");
  expect(await countRows(target.db)).toMatchObject({ users: 0, articles: 0 });
});
