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

test("a removed favorite goes back to its place, and no place is later than now", async () => {
  const { anna, boris } = await openWithArticle();
  for (let count = 0; count < 3; count++) await boris.put(`/favorites/${(await anna.publish()).id}`);
  const before = await boris.readAll("/favorites");
  await boris.delete(`/favorites/${before[1].id}`);
  await boris.put(`/favorites/${before[1].id}?place=${before[1].place}`);
  expect(await boris.readAll("/favorites")).toEqual(before);

  const [early, late] = [await anna.publish(), await anna.publish()];
  await boris.put(`/favorites/${early.id}?place=zzzz`);
  await boris.put(`/favorites/${late.id}`);
  expect(idsOf(await boris.readAll("/favorites")).slice(0, 2)).toEqual([late.id, early.id]);
});
