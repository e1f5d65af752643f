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
  /** The phone apps that this server's links may open. */
  appleAppId: string | undefined;
  androidApp: { id: string; fingerprints: string[] } | undefined;
}

export const POSTGRES_URL_START = /^postgres(ql)?:\/\//;

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function splitList(list: string): string[] {
  return list.split(",").map((item) => item.trim());
}

// Each description finishes the sentence "NAME must be …".
const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1").describe("the address to listen on (default 127.0.0.1)"),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080).describe("a port number up to 65535 (default 8080)"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => new URL(url).pathname === "/")
    .optional()
    .describe("the origin used in mail, pages and feeds, with no path, like https://blog.example.org"),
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
    .transform(splitList)
    .pipe(z.array(proxySchema))
    .default([])
    .describe("the addresses or ranges of reverse proxies, with commas between them"),
  AUTH_CALLS_PER_MINUTE: z.coerce
    .number()
    .int()
    .min(1)
    .default(30)
    .describe("how many sign-in calls one client may make a minute, at least 1 (default 30)"),
  APPLE_APP_ID: z
    .string()
    .trim()
    .regex(/^[A-Z\d]{10}(\.[A-Za-z\d-]+){2,}$/)
    .optional()
    .describe("the team id and bundle id of the iOS app that links open, like ABCDE12345.org.example.blog"),
  ANDROID_APP_ID: z
    .string()
    .trim()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i)
    .optional()
    .describe("the package name of the Android app that links open, like org.example.blog"),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => splitList(list.toUpperCase()))
    .pipe(z.array(z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/)))
    .optional()
    .describe("the SHA-256 fingerprints of that app's signing certificates, like 14:6D:…:E5, with commas between them"),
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
  const { ANDROID_APP_ID: id, ANDROID_CERT_FINGERPRINTS: fingerprints } = data;
  if (!id !== !fingerprints)
    throw new OperatorError("ANDROID_APP_ID and ANDROID_CERT_FINGERPRINTS must be set together.");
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
    appleAppId: data.APPLE_APP_ID,
    androidApp: id && fingerprints ? { id, fingerprints } : undefined,
  };
}
