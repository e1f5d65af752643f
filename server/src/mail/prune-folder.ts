import { existsSync } from "node:fs";
import { readdir, rm } from "node:fs/promises";
import { join } from "node:path";

import { TOKEN_LIFE } from "../accounts/mailed-tokens";
import type { Context } from "../context";
import { mailDir } from "../data-dir";
import { firstIdAt } from "../db/ids";

const LETTER_FILE = /^[0-9a-z]{20}\.eml(\.part)?$/;

/** Local mail holds addresses, so it is kept only as long as a verification link in it works. */
export async function pruneMailFolder({ settings, clock }: Context): Promise<void> {
  const folder = mailDir(settings);
  if (!existsSync(folder)) return;
  const oldestKept = firstIdAt(clock.now() - TOKEN_LIFE.verify);
  for (const name of await readdir(folder)) {
    if (LETTER_FILE.test(name) && name < oldestKept) await rm(join(folder, name), { force: true });
  }
}
