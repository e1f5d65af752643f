import { existsSync } from "node:fs";
import { access, constants, mkdir, open } from "node:fs/promises";
import { dirname, join } from "node:path";

import { codeOf, OperatorError } from "./operator-error";
import type { Settings } from "./settings";

export function sqliteFile({ dataDir }: Settings): string {
  return join(dataDir, "tenvotes.sqlite");
}

/** For commands to which an absent database means a wrong `DATA_DIR`, not a new community. */
export function existingSqliteFile(settings: Settings): string {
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
