import { createHash, randomBytes } from "node:crypto";

export function newToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Tokens are stored only as this digest, so a copy of the database signs nobody in. */
export function digest(content: string | Buffer): string {
  return createHash("sha256").update(content).digest("base64url");
}
