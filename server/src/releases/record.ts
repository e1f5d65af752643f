import { join } from "node:path";

import { assembleServer, type Server } from "../app/server";
import type { MailTransport } from "../mail/transports";
import { readSettings } from "../settings";
import type { Clock } from "../time";

export const RELEASES_FOLDER = import.meta.dirname;

/** What stands beside the dump of a release's database. Its accounts and tokens are made up. */
export interface ReleaseRecord {
  /** The clock when the dump was made. */
  time: number;
  account: { email: string; password: string; token: string };
  rowCounts: Record<string, number>;
  /** By path: what the release answered to that account. */
  answers: Record<string, unknown>;
  /** By file name, in base64. */
  pictures: Record<string, string>;
}

export function releaseFile(version: string, kind: "sql" | "json"): string {
  return join(RELEASES_FOLDER, `${version}.${kind}`);
}

/** A server whose clock is set before it first prunes, so that a release's sessions never age. */
export function serverAt(clock: Clock, env: Record<string, string>, transport: MailTransport): Promise<Server> {
  return assembleServer({ settings: readSettings(env), clock, transport });
}
