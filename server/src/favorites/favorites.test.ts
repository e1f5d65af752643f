import { expect, test } from "vitest";

import { idsOf, race } from "../testing/client";
import { openWithArticle } from "../testing/community";

test("favorites page by the time they were added, which adding again does not change", async () => {
  const { anna, boris } = await openWithArticle();
  const ids = [];
  while (ids.length < 22) ids.push((await anna.publish()).id);
  for (const id of [...ids.toReversed(), ids[5]]) await boris.put(`/favorites/${id}`);
  expect(idsOf(await boris.readAll("/favorites"))).toEqual(ids);
});

test("a favorite is its owner's alone, and can be removed twice", async () => {
  const { boris, vera, article } = await openWithArticle();
  const isFavorite = async (reader) => (await reader.read(`/articles/${article.id}`)).favorited;
  await boris.put(`/favorites/${article.id}`);
  expect([await isFavorite(boris), await isFavorite(vera)]).toEqual([true, false]);
  expect(await race(2, () => boris.delete(`/favorites/${article.id}`))).toEqual({ 204: 2 });
  expect(await isFavorite(boris)).toBe(false);
});
