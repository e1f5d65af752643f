import { hash, randomBytes } from "node:crypto";

export function newToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Tokens are stored only as this digest, so a copy of the database signs nobody in. */
export function digest(content: string | Buffer): string {
  return hash("sha256", content, "base64url");
}
