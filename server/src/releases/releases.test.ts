import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";

import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test, vi } from "vitest";

import { move } from "../cli/move";
import { withDatabase } from "../cli/with-database";
import { mediaDir, prepareDataDir, sqliteFile } from "../data-dir";
import { countRows } from "../db/copy";
import { readSettings } from "../settings";
import { clientOf, idsOf, outcome } from "../testing/client";
import { lastingStorage } from "../testing/storage";
import { createFixedClock } from "../time";
import { releaseFile, RELEASES_FOLDER, serverAt, type ReleaseRecord } from "./record";

const VERSIONS = readdirSync(RELEASES_FOLDER).flatMap((name) => (name.endsWith(".sql") ? basename(name, ".sql") : []));

/** Lays out the DATA_DIR that the release left. On PostgreSQL, it is then moved there. */
async function restore(version: string, { pictures }: ReleaseRecord) {
  const env = await lastingStorage();
  const settings = readSettings(env);
  await prepareDataDir(settings);
  new Sqlite(sqliteFile(settings)).exec(readFileSync(releaseFile(version, "sql"), "utf8")).close();
  for (const [name, content] of Object.entries(pictures))
    writeFileSync(join(mediaDir(settings), name), content, "base64");
  if (settings.databaseUrl) {
    const printing = vi.spyOn(console, "log").mockReturnValue();
    await move(settings, [settings.databaseUrl]).finally(() => printing.mockRestore());
  }
  return env;
}

test.each(VERSIONS)("the data of release %s opens whole", async (version) => {
  const record: ReleaseRecord = JSON.parse(readFileSync(releaseFile(version, "json"), "utf8"));
  const { email, password, token } = record.account;
  const env = await restore(version, record);
  expect(await withDatabase(readSettings(env), ({ db }) => countRows(db))).toMatchObject(record.rowCounts);

  // Mail is held back, since sending it changes the answers.
  let acceptMail: () => void;
  const accepting = new Promise<void>((resolve) => (acceptMail = resolve));
  const sentTo = [];
  const server = await serverAt(createFixedClock(record.time), env, async ({ to }) => {
    await accepting;
    sentTo.push(to);
  });
  onTestFinished(server.stop);
  const member = clientOf(server.app, token);

  for (const [path, answer] of Object.entries(record.answers))
    expect(await member.read(path), path).toMatchObject(answer);
  if (version === "0.1.0") expect((await member.read("/home/comments")).items).toEqual([]);
  const articles = await member.readAll("/articles");
  await vi.waitFor(async () => {
    for (const { id, title, excerpt } of articles) {
      const found = await member.readAll(`/search?${new URLSearchParams({ q: `${title} ${excerpt.split(" ")[0]}` })}`);
      expect(idsOf(found), title).toContain(id);
    }
  }, 10_000);
  for (const [name, content] of Object.entries(record.pictures)) {
    expect((await member.send("GET", `/media/${name}`)).bytes.toString("base64")).toBe(content);
  }
  expect(await outcome(member.post("/auth/login", { email, password }))).toBe("200");
  expect(await outcome(member.post("/articles", { title: "After the upgrade", body: "Still here." }))).toBe("201");

  acceptMail();
  await server.mailSender.flush();
  expect(sentTo).toHaveLength(record.rowCounts.outbox);
});
