import fc from "fast-check";
import { expect, test } from "vitest";

import { bodyOf } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { excerptOf } from "./excerpt";

test("an excerpt is the start of its text, on one line of at most 200 units, with no character cut in two", () => {
  const texts = fc.string({ unit: fc.constantFrom("a", "я", "😀", " ", "\n"), maxLength: 400, size: "max" });
  const property = fc.property(texts, (text) => {
    const [excerpt, line] = [excerptOf(text), text.replace(/\s+/g, " ").trim()];
    expect(excerpt.length).toBeLessThanOrEqual(200);
    expect(excerpt).not.toMatch(/\p{Surrogate}/u);
    if (line.length <= 200) expect(excerpt).toBe(line);
    else expect(excerpt).toBe(`${line.slice(0, Math.max(excerpt.length - 1, 160))}…`);
  });
  fc.assert(property, { seed: 14 });
});

test("every card has its opening and minutes, which follow an edit", async () => {
  const { anna, article } = await openWithArticle();
  expect(article).toMatchObject({ excerpt: "Some words.", minutes: 1 });
  const body = `## Hello\n\nA [link](https://example.org) and *more*.\n\n${"слово ".repeat(1000)}`;
  await bodyOf(anna.patch(`/articles/${article.id}`, { body }));
  await bodyOf(anna.put(`/favorites/${article.id}`));
  const card = { excerpt: expect.stringMatching(/^Hello A link and more\.( слово)+…$/), minutes: 5 };
  for (const path of ["/articles", "/favorites", "/search?q=link"])
    expect(await anna.readAll(path)).toMatchObject([card]);
});
