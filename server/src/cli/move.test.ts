import { readdir, rm } from "node:fs/promises";
import { join } from "node:path";

import { expect, test } from "vitest";

import { countRows } from "../db/copy";
import { readSettings } from "../settings";
import { clientOf, idsOf } from "../testing/client";
import { openCommunity, openWithArticle } from "../testing/community";
import { expectKept, startLoad } from "../testing/load";
import { runProgram, startServer } from "../testing/program";
import { ownDatabase, POSTGRES_URL, scratchFolder } from "../testing/storage";
import { move } from "./move";
import { withDatabase } from "./with-database";

test.runIf(POSTGRES_URL)("a community moves to PostgreSQL once its server has stopped, and only once", async () => {
  const onSqlite = { DATA_DIR: await scratchFolder() };
  const onPostgres = { ...onSqlite, ...(await ownDatabase()) } as Record<string, string>;
  const moveAgain = () => move(readSettings(onSqlite), [onPostgres.DATABASE_URL]);
  const server = await startServer(onSqlite);
  const load = startLoad(server);
  await load.reached(60);
  await load.stop();
  await expect(moveAgain()).rejects.toThrow("stop the server");
  await server.stop();

  const counts = await withDatabase(readSettings(onSqlite), ({ db }) => countRows(db));
  expect(await runProgram(["move", onPostgres.DATABASE_URL], onSqlite)).toEqual({
    code: 0,
    output: expect.stringMatching(new RegExp(` votes +${counts.votes}\n.*The row counts match`, "s")),
  });
  await expect(moveAgain()).rejects.toThrow("was moved to PostgreSQL");

  const { app, guest, db } = await openCommunity({ env: onPostgres });
  expect(await countRows(db)).toEqual(counts);
  await expectKept({ guest, as: ({ token }) => clientOf(app, token) }, load.receipts);
  const [{ id, title }] = (await guest.read("/articles")).items;
  expect(idsOf(await guest.readAll(`/search?q=${encodeURIComponent(title)}`))).toContain(id);
});

test.runIf(POSTGRES_URL)("after a move no command uses SQLite in its folder, and a backup still restores", async () => {
  const onSqlite = { DATA_DIR: await scratchFolder() };
  const { DATABASE_URL } = await ownDatabase();
  const before = await openWithArticle({ env: onSqlite });
  await before.close();
  expect(await runProgram(["move", DATABASE_URL], onSqlite)).toMatchObject({ code: 0 });

  const restored = { DATA_DIR: await scratchFolder() };
  const commands = [
    ["backup", restored.DATA_DIR],
    ["serve"],
    ["moderator", "add", "anna"],
    ["demo"],
    ["move", DATABASE_URL],
  ];
  const output = expect.stringMatching(/^[^\n]*moved to PostgreSQL[^\n]*DATABASE_URL[^\n]*back to SQLite[^\n]*\.\n$/);
  async function expectRefusals() {
    for (const words of commands) expect(await runProgram(words, onSqlite), words[0]).toEqual({ code: 1, output });
  }
  await expectRefusals();
  await rm(join(onSqlite.DATA_DIR, "tenvotes.sqlite"));
  await expectRefusals();
  expect((await readdir(onSqlite.DATA_DIR)).sort()).toEqual(["media", "moved-to-postgresql"]);

  expect(await runProgram(["backup", restored.DATA_DIR], { ...onSqlite, DATABASE_URL })).toMatchObject({ code: 0 });
  await expect(move(readSettings(restored), [DATABASE_URL])).rejects.toThrow("already holds a community");
  const { guest } = await openCommunity({ env: restored });
  expect(await guest.readAll("/articles")).toMatchObject([{ id: before.article.id }]);
  expect(await guest.readAll("/search?q=title+word")).toMatchObject([{ id: before.article.id }]);
});

test("a move needs a PostgreSQL URL and an SQLite database", async () => {
  const settings = readSettings({ DATA_DIR: await scratchFolder() });
  await expect(move(settings, ["mysql://host/db"])).rejects.toThrow("must be a postgres:// URL");
  await expect(move(settings, ["postgres://host/db"])).rejects.toThrow("holds no SQLite database");
});
