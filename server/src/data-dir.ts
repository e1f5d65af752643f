import { existsSync } from "node:fs";
import { access, constants, mkdir, open, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import { codeOf, OperatorError } from "./operator-error";
import type { Settings } from "./settings";

export function sqliteFile({ dataDir }: Settings): string {
  return join(dataDir, "tenvotes.sqlite");
}

/** A file of its own, because the SQLite file is deleted after a move, and an absent one would mean a new community. */
function moveMarker({ dataDir }: Settings): string {
  return join(dataDir, "moved-to-postgresql");
}

export async function markAsMoved(settings: Settings): Promise<void> {
  const note =
    "This community is in PostgreSQL. While this file is here, tenvotes uses no SQLite database in this folder.\n";
  await writeFile(moveMarker(settings), note, { flush: true });
  await syncFolder(settings.dataDir);
}

export function refuseIfMoved(settings: Settings): void {
  if (!existsSync(moveMarker(settings))) return;
  throw new OperatorError(
    `The community in DATA_DIR was moved to PostgreSQL, so run the server and its commands with DATABASE_URL set, or, to go back to SQLite, put a backup in place and delete ${moveMarker(settings)}.`,
  );
}

/** For commands to which an absent database means a wrong `DATA_DIR`, not a new community. */
export function existingSqliteFile(settings: Settings): string {
  refuseIfMoved(settings);
  const file = sqliteFile(settings);
  if (!existsSync(file)) throw new OperatorError(`DATA_DIR (${settings.dataDir}) holds no SQLite database.`);
  return file;
}

export function mediaDir({ dataDir }: Settings): string {
  return join(dataDir, "media");
}

export function mailDir({ dataDir }: Settings): string {
  return join(dataDir, "mail");
}

/** With its parents. Node's own recursive `mkdir` never returns where the parent takes no folders, as in /proc. */
export async function makeFolder(folder: string): Promise<void> {
  if (!existsSync(dirname(folder)) && dirname(folder) !== folder) await makeFolder(dirname(folder));
  await mkdir(folder, { mode: 0o700 }).catch((error: unknown) => {
    if (codeOf(error) !== "EEXIST") throw error;
  });
}

export async function syncFolder(folder: string): Promise<void> {
  // Windows cannot sync a folder, and does not need to.
  if (process.platform === "win32") return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export async function prepareDataDir(settings: Settings): Promise<void> {
  try {
    await makeFolder(mediaDir(settings));
    await Promise.all([settings.dataDir, mediaDir(settings)].map((folder) => access(folder, constants.W_OK)));
  } catch (error) {
    throw new OperatorError(`DATA_DIR (${settings.dataDir}) is not a folder that can be written to: ${codeOf(error)}.`);
  }
}
