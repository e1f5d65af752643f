import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import pg from "pg";
import { onTestFinished } from "vitest";

/** With this set to a PostgreSQL URL whose user may create databases, the whole suite runs there. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), "tenvotes-test-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings for a database that only this test uses. */
export async function ownDatabase(): Promise<Record<string, string>> {
  if (!POSTGRES_URL) return {};
  const name = `tenvotes_test_${randomBytes(8).toString("hex")}`;
  await administer(`create database ${name}`);
  onTestFinished(() => administer(`drop database ${name} with (force)`));
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { DATABASE_URL: url.href };
}

/** The settings for data that several servers share, or that outlives one. */
export async function lastingStorage() {
  return { ...(await ownDatabase()), DATA_DIR: await scratchFolder() };
}
