import { access, constants, mkdir } from "node:fs/promises";
import { join } from "node:path";

import { codeOf, OperatorError } from "./operator-error";
import type { Settings } from "./settings";

export function sqliteFile({ dataDir }: Settings): string {
  return join(dataDir, "tenvotes.sqlite");
}

export function mediaDir({ dataDir }: Settings): string {
  return join(dataDir, "media");
}

export function mailDir({ dataDir }: Settings): string {
  return join(dataDir, "mail");
}

export async function prepareDataDir(settings: Settings): Promise<void> {
  try {
    await mkdir(mediaDir(settings), { recursive: true, mode: 0o700 });
    await Promise.all([settings.dataDir, mediaDir(settings)].map((folder) => access(folder, constants.W_OK)));
  } catch (error) {
    throw new OperatorError(`DATA_DIR (${settings.dataDir}) is not a folder that can be written to: ${codeOf(error)}.`);
  }
}
