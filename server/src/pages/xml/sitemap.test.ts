import { expect, test } from "vitest";

import { newId } from "../../db/ids";
import { openWithArticle } from "../../testing/community";
import { openPage, PUBLIC_URL } from "../../testing/pages";

test("a small community has one sitemap file, which robots.txt names", async () => {
  const { guest, article } = await openWithArticle({ env: { PUBLIC_URL } });
  const sitemap = await openPage(guest, "/sitemap.xml");
  expect(sitemap.texts("loc")).toEqual([`${PUBLIC_URL}/sections`, `${PUBLIC_URL}/article/${article.id}`]);
  expect(sitemap.texts("lastmod")).toEqual([article.createdAt]);
  const rules = (await guest.send("GET", "/robots.txt")).body.split("\n");
  expect(rules).toEqual(
    expect.arrayContaining([`Sitemap: ${PUBLIC_URL}/sitemap.xml`, "Disallow: /link", "Disallow: /settings"]),
  );
  expect((await guest.send("GET", "/sitemap-%00.xml")).status).toBe(404);
});

test("a large one has an index, whose files hold each visible article once, even after a deletion", async () => {
  const { guest, anna, article, db } = await openWithArticle();
  const stored = await db.selectFrom("articles").selectAll().executeTakeFirstOrThrow();
  // Imported articles can be older than 1970.
  const rows = Array.from({ length: 26_000 }, (_, index) => {
    const created_at = (index - 12_000) * 1000;
    return { ...stored, id: newId(created_at), created_at, status: index % 10 ? "published" : "removed" };
  });
  for (let start = 0; start < rows.length; start += 1000)
    await db
      .insertInto("articles")
      .values(rows.slice(start, start + 1000))
      .execute();

  const files = (await openPage(guest, "/sitemap.xml")).texts("loc");
  await anna.delete(`/articles/${rows[1].id}`);
  const listed = [];
  for (const file of files) listed.push(...(await openPage(guest, new URL(file).pathname)).texts("loc"));
  expect(files).toHaveLength(3);
  expect(listed.flatMap((url) => url.split("/article/")[1] ?? [])).toEqual(
    [...rows.slice(2).filter(({ status }) => status === "published"), article].map(({ id }) => id),
  );
});
