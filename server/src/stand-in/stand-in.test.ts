import { expect, test } from "vitest";

import { outcome } from "../testing/client";
import { openWithArticle } from "../testing/community";

test("a failed or refused call is not carried out, until the fault is cleared", async () => {
  const { boris, article, faults } = await openWithArticle();
  const vote = () => boris.post(`/articles/${article.id}/vote`, { value: 1 });
  faults.fail("POST /api/articles");
  expect([await outcome(vote()), await outcome(vote())]).toEqual(["500 internal", "500 internal"]);
  faults.refuse("POST /api/articles", "rate_limited");
  expect((await vote()).body).toMatchObject({ code: "rate_limited", retryAfterSeconds: 60 });
  expect((await boris.read(`/articles/${article.id}`)).plus).toBe(0);
  faults.clear();
  expect(await outcome(vote())).toBe("200");
});

test("a delayed call is overtaken", async () => {
  const { anna, faults } = await openWithArticle();
  faults.delay("GET /api/me", 500);
  const delayed = anna.read("/me");
  await anna.patch("/me", { language: "ru" });
  expect((await delayed).language).toBe("ru");
});

test("once it listens, mailed links lead to it", async () => {
  const { listen, mail } = await openWithArticle();
  const origin = await listen();
  const body = JSON.stringify({ email: "a@example.org" });
  await fetch(`${origin}/api/auth/link`, { method: "POST", headers: { "content-type": "application/json" }, body });
  expect((await mail.sent())[0].text).toContain(`${origin}/link?token=`);
});
