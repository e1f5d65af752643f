import { ERROR_STATUS, type ErrorCode } from "@tenvotes/contract";
import { sql } from "kysely";
import { expect, test } from "vitest";

import { outcome } from "../testing/client";
import { openWithArticle } from "../testing/community";

const JSON_TYPE = { "content-type": "application/json" };
const CYRILLIC = /[а-я]/;

test("every error has its status and a sentence in both languages", async () => {
  const { guest, faults } = await openWithArticle();
  for (const [code, status] of Object.entries(ERROR_STATUS)) {
    faults.refuse("GET /api/health", code as ErrorCode);
    const [english, russian] = [
      await guest.get("/health"),
      await guest.get("/health", undefined, { "accept-language": "ru" }),
    ];
    expect(await outcome(english)).toBe(`${status} ${code}`);
    expect(english.body.message).toMatch(/^[^а-я{}]+$/);
    expect(russian.body.message).toMatch(/^[А-Я][^{}]+$/);
  }
});

test("Russian is used when Accept-Language prefers it", async () => {
  const { anna } = await openWithArticle();
  const headers = {
    "ru-RU,ru;q=0.9,en;q=0.8": true,
    "en;q=0.5, RU": true,
    "de, ru;q=0.3": true,
    "en-US,ru;q=0.9": false,
    "ru;q=0": false,
    "*": false,
  };
  for (const [header, isRussian] of Object.entries(headers)) {
    const { body } = await anna.post("/articles", { title: "", body: "B" }, { "accept-language": header });
    expect(CYRILLIC.test(body.fields.title), header).toBe(isRussian);
  }
});

test("a body that is not the expected JSON is invalid, or too large past 1 MiB", async () => {
  const { boris } = await openWithArticle();
  for (const body of ["{", "", "null", "[]", '"text"', '{"__proto__":{"a":1}}']) {
    expect(await outcome(boris.post("/articles", body, JSON_TYPE)), body).toBe("400 invalid");
  }
  expect(await outcome(boris.post("/articles", "<a/>", { "content-type": "text/xml" }))).toBe("400 invalid");
  expect(await outcome(boris.post("/articles", { title: "T", body: "x".repeat(1024 * 1024) }))).toBe("413 too_large");
});

test("a call without input accepts an empty body of any type", async () => {
  const { anna } = await openWithArticle();
  for (const type of ["application/json", "application/x-www-form-urlencoded", "text/plain"]) {
    expect(await outcome(anna.post("/notifications/read", "", { "content-type": type }))).toBe("204");
  }
});

test("every list refuses a bad cursor", async () => {
  const { article, appointModerator } = await openWithArticle();
  const moderator = await appointModerator();
  const lists = [
    "/articles",
    `/articles/${article.id}/comments`,
    "/home/follows",
    "/favorites",
    "/notifications",
    "/mutes",
    "/moderation/reports",
  ];
  const cursors = [
    "nonsense",
    ...["{}", "5", "[]", '["newest",1e30,"a"]'].map((text) => Buffer.from(text).toString("base64url")),
  ];
  for (const list of lists) {
    for (const cursor of cursors) expect(await outcome(moderator.get(`${list}?cursor=${cursor}`))).toBe("400 invalid");
  }
});

test("a fault gives no detail, and its log line no token", async () => {
  const { anna, db, logs } = await openWithArticle();
  await sql`drop table mailed_tokens`.execute(db);
  const { status, body } = await anna.post("/unsubscribe?token=mailed-secret");
  expect([status, body]).toEqual([500, { code: "internal", message: "Something went wrong on the server." }]);
  expect(logs).toHaveLength(1);
  expect(logs[0]).toContain("/api/unsubscribe");
  expect(logs[0]).not.toMatch(new RegExp(`mailed-secret|${anna.token}`));
});
