import { existsSync } from "node:fs";
import { readdir, rm } from "node:fs/promises";
import { join } from "node:path";

import type { Context } from "../context";
import { mailDir } from "../data-dir";
import { firstIdAt } from "../db/ids";

const MAIL_FILE = /^[0-9a-z]{20}\.eml(\.part)?$/;

export async function pruneMailFolder({ settings, clock }: Context, life: number): Promise<void> {
  const folder = mailDir(settings);
  if (!existsSync(folder)) return;
  const oldestKept = firstIdAt(clock.now() - life);
  for (const name of await readdir(folder)) {
    if (MAIL_FILE.test(name) && name < oldestKept) await rm(join(folder, name), { force: true });
  }
}
