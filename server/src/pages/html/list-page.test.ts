import { expect, test } from "vitest";

import { idsOf } from "../../testing/client";
import { openWithArticle } from "../../testing/community";
import { fakeWebBuild, HOSTILE, openPage, PUBLIC_URL } from "../../testing/pages";
import { HOUR } from "../../time";

test.each(["/", "/earlier", "/u/ANNA", "/tag/Tea"])(
  "%s leads through all its cards, with no web build",
  async (start) => {
    const { guest, anna, article, clock } = await openWithArticle();
    await anna.delete(`/articles/${article.id}`);
    for (let count = 0; count < 41; count++) await anna.publish({ title: HOSTILE, tags: ["tea"] });
    // The oldest few have left mid.
    clock.advance(42 * HOUR);
    const seen = [];
    for (let path = start; path;) {
      const page = await openPage(guest, path);
      expect(page.all("script")).toEqual([]);
      expect(page.texts("h2")).toContain(HOSTILE);
      seen.push(...page.values("article", "data-row"));
      path = page.linkTo("next");
    }
    expect(seen).toEqual(idsOf(await guest.readAll("/articles")));
  },
);

test.each(["node.js", "c++", "c#", ".net", "a..b", "feed.xml", "ёлки", "ш".repeat(30), "𐐨".repeat(30)])(
  "the tag %s has a page and a feed, however it is typed",
  async (tag) => {
    const { guest, anna } = await openWithArticle({ env: { PUBLIC_URL } });
    const { id } = await anna.publish({ tags: [tag] });
    const route = `/tag/${encodeURIComponent(tag)}`;
    for (const typed of [`#${tag.toUpperCase().normalize("NFD")}`, tag]) {
      const page = await openPage(guest, `/tag/${encodeURIComponent(typed).replaceAll("%2B", "+")}`);
      expect(page.values("article", "data-row")).toEqual([id]);
      expect([page.linkTo("canonical"), page.linkTo("alternate")]).toEqual([
        PUBLIC_URL + route,
        `${PUBLIC_URL}${route}/feed.xml`,
      ]);
    }
    expect((await openPage(guest, `${route}/feed.xml`)).all("entry")).toHaveLength(1);
  },
);

test("sections follow votes and the clock, and an unused tag is not indexed", async () => {
  const { guest, boris, article, clock } = await openWithArticle();
  const rowsOf = async (path) => (await openPage(guest, path)).values("article", "data-row");
  await boris.vote(article, 5);
  expect([await rowsOf("/sections"), await rowsOf("/sections"), await rowsOf("/sections?section=btm")]).toEqual([
    [article.id],
    [article.id],
    [],
  ]);
  clock.advance(48 * HOUR);
  expect([await rowsOf("/sections"), await rowsOf("/sections?section=top")]).toEqual([[], [article.id]]);
  expect(await openPage(guest, "/tag/unused")).toMatchObject({ status: 200, meta: { robots: "noindex" } });
});

test("a profile comes with the API's data, and goes with its account, whose articles stay", async () => {
  const { guest, anna, article } = await openWithArticle({ webRoot: await fakeWebBuild() });
  expect((await openPage(guest, "/u/Anna")).data).toEqual({
    profile: await guest.read("/users/anna"),
    list: { filter: { authorId: anna.id }, page: await guest.read(`/articles?authorId=${anna.id}`) },
  });
  await anna.delete("/me");
  for (const path of ["/u/anna", "/u/anna/feed.xml", "/u/anna/monster.png"])
    expect((await guest.send("GET", path)).status).toBe(404);
  const page = await openPage(guest, `/article/${article.id}`);
  expect(page.texts("b")).toContain("deleted user");
  expect((await guest.send("GET", new URL(page.meta["og:image"]).pathname)).headers["content-type"]).toBe("image/png");
});
