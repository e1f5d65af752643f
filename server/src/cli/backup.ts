import { readdir, rename, rm } from "node:fs/promises";
import { resolve } from "node:path";

import { sql } from "kysely";

import { existingSqliteFile, makeFolder, mediaDir, sqliteFile, syncFolder } from "../data-dir";
import { copyRows } from "../db/copy";
import { migrate, refuseUnlessMigrated } from "../db/migrate";
import { openPostgres } from "../db/postgres";
import { openSqlite } from "../db/sqlite";
import type { Db } from "../db/tables";
import { copyPictures, type PictureCopy } from "../images/copy";
import { explained, OperatorError } from "../operator-error";
import type { Settings } from "../settings";
import { closingAfter } from "./with-database";

/** Each writes one moment of the database to an SQLite file, and holds up no writer. */
async function snapshotSqlite(live: Db, file: string): Promise<void> {
  // SQLite's backup call would start over at every write of the server.
  await sql`vacuum into ${file}`.execute(live);
}

async function snapshotPostgres(live: Db, file: string): Promise<void> {
  await refuseUnlessMigrated(live);
  await closingAfter(openSqlite(file), async (copy) => {
    await migrate(copy);
    await live
      .transaction()
      .setIsolationLevel("repeatable read")
      .execute((moment) => copyRows(moment, copy.db));
  });
}

/** Never migrates the live database, which an older server may still be using. */
function writeBackup(settings: Settings, target: Settings): Promise<PictureCopy> {
  const { databaseUrl } = settings;
  const opening = databaseUrl ? openPostgres(databaseUrl) : openSqlite(existingSqliteFile(settings));
  return closingAfter(opening, async ({ db: live }) => {
    await makeFolder(target.dataDir);
    if ((await readdir(target.dataDir)).length > 0) {
      throw new OperatorError(`${target.dataDir} is not empty; a backup needs a new or empty folder.`);
    }
    await makeFolder(mediaDir(target));

    // The database gets its name last, so that a backup that was cut short cannot pass for a whole one.
    const part = `${sqliteFile(target)}.part`;
    try {
      await (databaseUrl ? snapshotPostgres : snapshotSqlite)(live, part);
      const pictures = await closingAfter(openSqlite(part), ({ db }) =>
        copyPictures({ db: live, settings }, { db, settings: target }),
      );
      await rename(part, sqliteFile(target));
      await syncFolder(target.dataDir);
      return pictures;
    } catch (error) {
      // It may have filled the very disk that the server writes to.
      for (const made of [part, mediaDir(target)]) await rm(made, { recursive: true, force: true });
      throw error;
    }
  });
}

export async function backup(settings: Settings, [folder = ""]: string[]): Promise<void> {
  const target = { ...settings, dataDir: resolve(folder) };
  const { copied, lost } = await explained(`The backup to ${target.dataDir} failed`, () =>
    writeBackup(settings, target),
  );
  console.log(`The database and its pictures (${copied}) are in ${target.dataDir}, which can serve as a DATA_DIR.`);
  if (lost > 0) throw new OperatorError(`The backup lacks ${lost} of the pictures, which are missing from DATA_DIR.`);
}
