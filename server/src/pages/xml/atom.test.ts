import Parser from "rss-parser";
import { expect, test } from "vitest";

import { openWithArticle } from "../../testing/community";
import { HOSTILE, openPage, PUBLIC_URL } from "../../testing/pages";
import { showing, uploadPlain } from "../../testing/pictures";

const CONTROLS = "\u0001\u0008\u000B\u001B\uFFFE\uFFFF";

test.each(["/feed.xml", "/u/Anna/feed.xml", "/tag/tea/feed.xml"])(
  "a feed reader gets the newest 20 from %s, whatever they hold",
  async (path) => {
    const { guest, anna } = await openWithArticle({ env: { PUBLIC_URL } });
    for (let count = 0; count < 20; count++) await anna.publish({ tags: ["tea"] });
    const picture = await uploadPlain(anna);
    const body = `a${CONTROLS}b &#1; <b>[vera](/u/vera)[^1]\n\n${showing(picture)}\n\n[^1]: The end.`;
    const article = await anna.publish({ title: `${HOSTILE}${CONTROLS}😀`, body, tags: ["tea"] });
    const url = `${PUBLIC_URL}/article/${article.id}`;

    const file = await openPage(guest, path);
    const { items } = await new Parser().parseString(file.body);
    expect(file.headers["content-type"]).toContain("application/atom+xml");
    expect(items).toHaveLength(20);
    expect(items[0]).toMatchObject({ id: url, link: url, author: "anna", isoDate: article.createdAt });
    expect(items[0].title.replace(/ *😀$/, "")).toBe(HOSTILE);
    expect(items[0].content).toMatch(/&lt;b&gt;.*The end/s);
    expect([...items[0].content.matchAll(/(?:href|src)="(.*?)"/g)].map(([, address]) => address)).toEqual([
      `${PUBLIC_URL}/u/vera`,
      `${url}#fn:1`,
      PUBLIC_URL + picture.originalUrl,
      PUBLIC_URL + picture.displayUrl,
      `${url}#fnref:1`,
    ]);
  },
);

test("a feed is unchanged by a vote, and keeps an edited article's id", async () => {
  const { guest, anna, boris, article, clock } = await openWithArticle();
  const first = await openPage(guest, "/feed.xml");
  const again = () => openPage(guest, "/feed.xml", { "if-none-match": first.headers.etag });
  await boris.vote(article, 1);
  expect((await again()).status).toBe(304);

  clock.advance(1000);
  const { body: edited } = await anna.patch(`/articles/${article.id}`, { title: "Renamed" });
  const second = await again();
  expect(second.texts("id")).toEqual(first.texts("id"));
  expect(second.texts("updated")).toEqual([edited.editedAt, edited.editedAt]);
  expect((await openPage(guest, "/u/boris/feed.xml")).texts("updated")).toHaveLength(1);
});
