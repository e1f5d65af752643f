// Records this release's database and pictures in server/src/releases, where tests keep opening them ever after.
// Run it once for each release that adds a migration, and never change an earlier record.
import assert from "node:assert/strict";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import manifest from "../package.json" with { type: "json" };
import { mediaDir, sqliteFile } from "../server/src/data-dir";
import { countRows } from "../server/src/db/copy";
import type { MailMessage } from "../server/src/mail/transports";
import { dumpSqlite } from "../server/src/releases/dump";
import { releaseFile, serverAt, type ReleaseRecord } from "../server/src/releases/record";
import { playScene } from "../server/src/releases/scene";
import { createFixedClock, startOfUtcDay } from "../server/src/time";

const folder = mkdtempSync(path.join(tmpdir(), "tenvotes-release-"));
const clock = createFixedClock(startOfUtcDay(Date.now()));
const letters: MailMessage[] = [];
const server = await serverAt(clock, { DATA_DIR: folder }, async (letter) => void letters.push(letter));
const { db, settings } = server.context;

try {
  const scene = await playScene(server, clock, letters);
  const rowCounts = await countRows(db);
  for (const [table, count] of Object.entries(rowCounts)) assert.ok(count > 0, `The scene leaves ${table} empty`);

  const media = mediaDir(settings);
  const pictures = readdirSync(media).map((name) => [name, readFileSync(path.join(media, name), "base64")]);
  const record: ReleaseRecord = { time: clock.now(), ...scene, rowCounts, pictures: Object.fromEntries(pictures) };
  writeFileSync(releaseFile(manifest.version, "json"), `${JSON.stringify(record, null, 2)}\n`);
  writeFileSync(releaseFile(manifest.version, "sql"), dumpSqlite(sqliteFile(settings)));
} finally {
  await server.stop();
  rmSync(folder, { recursive: true });
}
