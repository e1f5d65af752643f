import { resolve } from "node:path";

import { PRODUCT_NAME } from "@tenvotes/contract";
import * as z from "zod";

import { OperatorError } from "./operator-error";

export interface Settings {
  host: string;
  port: number;
  /** An origin, with no slash at the end. */
  publicUrl: string;
  dataDir: string;
  databaseUrl: string | undefined;
  smtpUrl: string | undefined;
  mailFrom: string;
  trustedProxies: string[];
  authCallsPerMinute: number;
}

export const POSTGRES_URL_START = /^postgres(ql)?:\/\//;

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

// Each description finishes the sentence "NAME must be …".
const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1").describe("the address to listen on (default 127.0.0.1)"),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080).describe("a port number up to 65535 (default 8080)"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => new URL(url).pathname === "/")
    .optional()
    .describe("the origin used in mail, with no path, like https://blog.example.org"),
  DATA_DIR: z.string().default("./data").describe("the folder for SQLite, pictures and local mail (default ./data)"),
  DATABASE_URL: z.string().regex(POSTGRES_URL_START).optional().describe("a postgres:// URL, or unset for SQLite"),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .optional()
    .describe("an smtp:// or smtps:// URL, or unset to write mail to DATA_DIR/mail"),
  MAIL_FROM: z
    .string()
    .regex(/^.+@.+$/)
    .optional()
    .describe(`the sender of mail, like "${PRODUCT_NAME} <mail@example.org>"`),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(",").map((address) => address.trim()))
    .pipe(z.array(proxySchema))
    .default([])
    .describe("the addresses or ranges of reverse proxies, with commas between them"),
  AUTH_CALLS_PER_MINUTE: z.coerce
    .number()
    .int()
    .min(1)
    .default(30)
    .describe("how many sign-in calls one client may make a minute, at least 1 (default 30)"),
});

export const SETTING_MEANINGS = new Map(
  Object.entries(environmentSchema.shape).map(([name, schema]) => [name, schema.description]),
);

function defaultSender(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  const isDomain = /[a-z]$/.test(hostname);
  return `${PRODUCT_NAME} <no-reply@${isDomain ? hostname : "localhost"}>`;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(given);
  if (error) {
    const name = String(error.issues[0]?.path[0]);
    throw new OperatorError(`${name} must be ${SETTING_MEANINGS.get(name)}.`);
  }
  const publicUrl = new URL(data.PUBLIC_URL ?? `http://localhost:${data.PORT}`).origin;
  return {
    host: data.HOST,
    port: data.PORT,
    publicUrl,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? defaultSender(publicUrl),
    trustedProxies: data.TRUST_PROXY,
    authCallsPerMinute: data.AUTH_CALLS_PER_MINUTE,
  };
}
