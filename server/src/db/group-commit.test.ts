import { join } from "node:path";

import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";

import { scratchFolder } from "../testing/storage";
import { openSqlite } from "./sqlite";

async function openNotes() {
  const file = join(await scratchFolder(), "notes.sqlite");
  const engine = openSqlite(file);
  await sql`create table notes (text)`.execute(engine.db);
  const outsider = new Sqlite(file);
  onTestFinished(() => (outsider.close(), engine.close()));

  // A group ends by the time that it took, which here passes only when a test says so.
  const time = vi.spyOn(performance, "now").mockReturnValue(0);
  onTestFinished(() => time.mockRestore());

  function note(text: string, then = async (): Promise<unknown> => text) {
    return engine.atomically((db) => sql`insert into notes values (${text})`.execute(db).then(then));
  }
  return { ...engine, time, note, committed: () => outsider.prepare("select text from notes").pluck().all() };
}

test("actions that arrive together commit together, before any caller hears of it", async () => {
  const { note, committed } = await openNotes();
  const [seenByFirstCaller, seenBySecondAction] = await Promise.all([
    note("a").then(committed),
    note("b", async () => committed()),
  ]);
  expect([seenByFirstCaller, seenBySecondAction]).toEqual([["a", "b"], []]);
});

test("a group that has taken long commits, and the rest form the next", async () => {
  const { note, time, committed } = await openNotes();
  const [, , seenByThird] = await Promise.all([
    note("a"),
    note("b", async () => time.mockReturnValue(50)),
    note("c", async () => committed()),
  ]);
  expect([seenByThird, committed()]).toEqual([
    ["a", "b"],
    ["a", "b", "c"],
  ]);
});

test("an action that fails is undone alone", async () => {
  const { note, committed } = await openNotes();
  const endings = await Promise.allSettled([note("a"), note("b", () => Promise.reject("refused")), note("c")]);
  expect(endings).toMatchObject([{ value: "a" }, { reason: "refused" }, { value: "c" }]);
  expect(committed()).toEqual(["a", "c"]);
});

test("when SQLite undoes the whole transaction, no action of the group succeeds, and later ones do", async () => {
  const { db, note, committed } = await openNotes();
  await sql`create trigger fault before insert on notes when new.text = 'b' begin select raise(rollback, 'fault'); end`.execute(
    db,
  );
  const failed = { reason: { message: "fault" } };
  expect(await Promise.allSettled([note("a"), note("b"), note("c")])).toMatchObject([failed, failed, failed]);
  await note("d");
  expect(committed()).toEqual(["d"]);
});

test("a queue longer than a group is committed whole and in order", async () => {
  const { note, committed } = await openNotes();
  const texts = Array.from({ length: 200 }, (_, index) => `note ${index}`);
  expect(await Promise.all(texts.map((text) => note(text)))).toEqual(texts);
  expect(committed()).toEqual(texts);
});
