import { readdir, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";

import { mediaDir } from "../data-dir";
import { copyPictures } from "../images/copy";
import { readSettings } from "../settings";
import { bodyOf, clientOf } from "../testing/client";
import { openCommunity, openWithArticle } from "../testing/community";
import { expectKept, startLoad } from "../testing/load";
import { uploadPlain } from "../testing/pictures";
import { runProgram, startServer } from "../testing/program";
import { expectSoundStorage } from "../testing/soundness";
import { lastingStorage, scratchFolder } from "../testing/storage";
import { backup } from "./backup";
import { withDatabase } from "./with-database";

async function openWithPicture() {
  const community = await openWithArticle({ env: await lastingStorage() });
  const printing = vi.spyOn(console, "log").mockReturnValue();
  onTestFinished(() => printing.mockRestore());
  const picture = await uploadPlain(community.anna);
  return { ...community, settings: community.context.settings, picture, folder: await scratchFolder() };
}

test("a backup made under load restores everything that was acknowledged before it", async () => {
  const env = await lastingStorage();
  const restored = { DATA_DIR: join(await scratchFolder(), "nightly", "monday") };
  const load = startLoad(await startServer(env));
  await load.reached(60);
  const before = [...load.receipts];
  expect(await runProgram(["backup", restored.DATA_DIR], env)).toMatchObject({ code: 0 });
  expect(load.receipts.length).toBeGreaterThan(before.length);
  await load.stop();

  expect((await readdir(restored.DATA_DIR)).sort()).toEqual(["media", "tenvotes.sqlite"]);
  expect((await stat(join(restored.DATA_DIR, "tenvotes.sqlite"))).mode & 0o077).toBe(0);
  await expectSoundStorage(restored);
  const { app, guest } = await openCommunity({ env: restored });
  await expectKept({ guest, as: ({ token }) => clientOf(app, token) }, before);
});

test("a backup refuses a folder in use and a DATA_DIR with no database, and changes neither", async () => {
  const { settings, folder } = await openWithPicture();
  await writeFile(join(folder, "notes.txt"), "");
  await expect(backup(settings, [folder])).rejects.toThrow("is not empty");
  await expect(backup(settings, [join(folder, "notes.txt")])).rejects.toThrow(/^The backup to .*notes.txt failed/);
  await expect(backup(readSettings({ DATA_DIR: folder }), [join(folder, "new")])).rejects.toThrow("holds no SQLite");
  expect(await readdir(folder)).toEqual(["notes.txt"]);
});

test("a backup does not migrate the database of an older server", async () => {
  const { settings, folder, db } = await openWithPicture();
  await sql`delete from kysely_migration where name > '005'`.execute(db);
  const steps = () => sql`select name from kysely_migration`.execute(db);
  const before = await steps();
  const ending = await backup(settings, [folder]).then(() => "done", String);
  expect(ending).toContain(settings.databaseUrl ? "older release" : "done");
  expect(await steps()).toEqual(before);
});

test("a backup that lacks a picture is kept, and says so", async () => {
  const { settings, folder, picture } = await openWithPicture();
  await rm(join(settings.dataDir, picture.displayUrl));
  await expect(backup(settings, [folder])).rejects.toThrow("lacks 1 of the pictures");
  expect(await readdir(folder)).toContain("tenvotes.sqlite");
});

test("a picture deleted between the snapshot and its copying leaves the backup, row and all", async () => {
  const { settings, folder, context, anna, boris } = await openWithPicture();
  const kept = await uploadPlain(boris);
  await backup(settings, [folder]);
  await bodyOf(anna.delete("/me"));

  const target = readSettings({ DATA_DIR: folder });
  await withDatabase(target, async ({ db }) => {
    expect(await copyPictures(context, { db, settings: target })).toEqual({ copied: 1, lost: 0 });
    expect(await db.selectFrom("images").select("id").execute()).toEqual([{ id: kept.id }]);
  });
  expect(await readdir(mediaDir(target))).toHaveLength(2);
});
