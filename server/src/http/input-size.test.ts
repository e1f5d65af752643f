import { fieldProblemText, LIMITS } from "@tenvotes/contract";
import { expect, onTestFinished, test, vi } from "vitest";
import * as z from "zod";

import { outcome } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { validatorOf } from "./input";

const JSON_TYPE = { "content-type": "application/json" };
const MARKS = `a${"\u0301\u0316".repeat(100_000)}`;

test("an oversized field is refused before any work on it, in the field's own words", async () => {
  const { guest, boris } = await openWithArticle();
  const normalize = vi.spyOn(String.prototype, "normalize");
  onTestFinished(() => normalize.mockRestore());
  const publish = (fields) => boris.post("/articles", { title: "T", body: "B", ...fields });
  const refusals = [
    [await guest.post("/auth/link", { email: MARKS }), "email", "address_form"],
    [await publish({ title: MARKS }), "title", "title_long"],
    [await publish({ body: MARKS }), "body", "body_long"],
    [await publish({ tags: [MARKS] }), "tags", "too_long"],
    [await publish({ tags: Array(1500).fill("") }), "tags", "too_long"],
    [await guest.get(`/articles?tag=${MARKS.slice(0, 2000)}`), "tag", "tag_length"],
    [await guest.get(`/articles?cursor=${"a".repeat(2000)}`), "cursor", "too_long"],
  ] as const;
  for (const [{ body }, field, problem] of refusals) {
    expect(body.fields).toEqual({ [field]: fieldProblemText(problem, "en") });
  }
  expect(normalize.mock.contexts.filter((text) => String(text).includes("\u0316"))).toEqual([]);
});

test("a refusal is short, whatever the shape of the body", async () => {
  const { boris } = await openWithArticle();
  const withKeys = (count) => Object.fromEntries(Array.from({ length: count }, (_, index) => [`k${index}`, 1]));
  const nested = (depth) => `{"title":"T","body":"B","tags":${"[".repeat(depth)}${"]".repeat(depth)}}`;
  const shapes = [withKeys(1500), withKeys(80_000), { ["k".repeat(900_000)]: 1 }].map((body) => JSON.stringify(body));
  for (const body of [...shapes, nested(1500), nested(400_000), Buffer.from('{"title":"\xff","body":"B"}', "latin1")]) {
    const answer = await boris.post("/articles", body, JSON_TYPE);
    expect([await outcome(answer), answer.bytes.length < 1000]).toEqual(["400 invalid", true]);
  }
});

test.each([
  ["astral characters", "😀", "😀"],
  ["CRLF", "\r\n", "\n"],
  ["JSON's own marks", '\\",[{', '\\",[{'],
])("the longest body of %s is taken, however it is escaped", async (_name, typed, stored) => {
  const { anna, article } = await openWithArticle();
  const count = Math.floor((LIMITS.body - 1) / [...stored].length);
  const json = JSON.stringify({ body: `\uFEFFa${typed.repeat(count)}` }).replaceAll("😀", "\\ud83d\\ude00");
  const { body } = await anna.patch(`/articles/${article.id}`, json, JSON_TYPE);
  expect(body.body).toBe(`a${stored.repeat(count)}`);
});

test("a new route's fields are bounded by what their schemas state, or else plainly", () => {
  const schema = z.object({
    name: z.string(),
    ids: z.array(z.string()).max(100),
    bio: z.string().max(5000).nullable(),
  });
  const validate = validatorOf({ schema });
  const input = { name: "n", ids: Array(100).fill("i".repeat(20)), bio: "b".repeat(5000) };
  expect(validate(input)).toEqual({ value: input });
  expect(validate({ ...input, name: "n".repeat(2000) })).toMatchObject({
    error: { details: { fields: { name: "too_long" } } },
  });
  expect(() => validatorOf({ schema: z.array(z.string()) })).toThrow("must be an object");
});
