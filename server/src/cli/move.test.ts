import { expect, test } from "vitest";

import { countRows } from "../db/copy";
import { readSettings } from "../settings";
import { clientOf } from "../testing/client";
import { openCommunity } from "../testing/community";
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
  await expect(moveAgain()).rejects.toThrow("already holds a community");

  const { app, guest, db } = await openCommunity({ env: onPostgres });
  expect(await countRows(db)).toEqual(counts);
  await expectKept({ guest, as: ({ token }) => clientOf(app, token) }, load.receipts);
});

test("a move needs a PostgreSQL URL and an SQLite database", async () => {
  const settings = readSettings({ DATA_DIR: await scratchFolder() });
  await expect(move(settings, ["mysql://host/db"])).rejects.toThrow("must be a postgres:// URL");
  await expect(move(settings, ["postgres://host/db"])).rejects.toThrow("holds no SQLite database");
});
