import { expect, onTestFinished, test, vi } from "vitest";

import { bodyOf, outcome } from "../testing/client";
import { openCommunity, PASSWORD } from "../testing/community";

const MARKS = `a${"\u0301\u0316".repeat(5_000)}`;
const email = "anna@example.org";

const CALLS = [
  ["post", "/auth/signup", { email, password: PASSWORD, username: "boris" }],
  ["post", "/auth/login", { email, password: PASSWORD }],
  ["post", "/auth/link", { email }],
  ["post", "/auth/link/preview", { token: "none" }],
  ["post", "/auth/link/redeem", { token: "none", username: "boris" }],
  ["post", "/me/email/verify", { token: "none" }],
  ["patch", "/me", { email }],
  ["put", "/me/password", { password: PASSWORD, currentPassword: PASSWORD }],
] as const;

test.each(CALLS)("%s %s refuses any oversized field by name, before normalising it", async (method, path, body) => {
  const anna = await (await openCommunity()).join("anna");
  const normalize = vi.spyOn(String.prototype, "normalize");
  onTestFinished(() => normalize.mockRestore());
  for (const field of Object.keys(body)) {
    const answer = await anna[method](path, { ...body, [field]: MARKS });
    expect([answer.status, Object.keys(answer.body.fields)]).toEqual([400, [field]]);
    expect(answer.bytes.length).toBeLessThan(300);
  }
  expect(normalize.mock.contexts.filter((text) => String(text).length >= MARKS.length)).toEqual([]);
});

test("the longest password still signs in with every letter decomposed", async () => {
  const { guest } = await openCommunity();
  const password = "ᾂ".repeat(256);
  await bodyOf(guest.post("/auth/signup", { email, password, username: "anna" }));
  expect(await outcome(guest.post("/auth/login", { email, password: password.normalize("NFD") }))).toBe("200");
});
