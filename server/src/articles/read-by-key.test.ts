import { expect, test } from "vitest";

import { bodyOf, keyed, outcome } from "../testing/client";
import { openWithArticle } from "../testing/community";

test("a publish's key finds its article for its author alone, while the article stands", async () => {
  const { boris, vera, article } = await openWithArticle();
  expect(await outcome(boris.get("/me/published?key=k1"))).toBe("404 not_found");
  const own = await bodyOf(boris.post("/articles", { title: "Tea", body: "Words" }, keyed("k1")));
  await bodyOf(boris.post(`/articles/${article.id}/vote`, { value: 1 }, keyed("k2")));

  expect(await boris.read("/me/published?key=k1")).toEqual(own);
  expect(await outcome(boris.get("/me/published?key=k2"))).toBe("404 not_found");
  expect(await outcome(vera.get("/me/published?key=k1"))).toBe("404 not_found");
  await boris.delete(`/articles/${own.id}`);
  expect(await outcome(boris.get("/me/published?key=k1"))).toBe("404 not_found");
});
