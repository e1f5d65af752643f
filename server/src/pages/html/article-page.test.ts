import { gunzipSync } from "node:zlib";

import * as fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";

import { DENSE_ARTICLES, HOSTILE_ARTICLES } from "../../../../contract/src/markdown/testing/hard-articles";
import { bodyOf } from "../../testing/client";
import { openWithArticle } from "../../testing/community";
import { fakeWebBuild, HOSTILE, openPage, PUBLIC_URL } from "../../testing/pages";
import { plain, showing } from "../../testing/pictures";

async function open() {
  const community = await openWithArticle({ env: { PUBLIC_URL }, webRoot: await fakeWebBuild() });
  async function pageOf(fields: object) {
    const { id } = await community.anna.publish(fields);
    return { ...(await openPage(community.guest, `/article/${id}`)), id };
  }
  return { ...community, pageOf };
}

test("an article's page has its content, its preview and the data for the app", async () => {
  const { pageOf, guest } = await open();
  const page = await pageOf({
    title: "Tea",
    body: "# Start\n\nFirst **warm**\nthe pot.\n\n```js\nlet a\n```",
    tags: ["C#"],
  });

  expect([page.texts("h1"), page.texts("strong"), page.values("h2", "id")]).toEqual([["Tea"], ["warm"], ["start"]]);
  expect(page.body).toContain('<span class="keyword">let');
  expect(page.values("a", "href")).toEqual(expect.arrayContaining(["/u/anna", "/tag/c%23"]));
  expect(page.linkTo("canonical")).toBe(`${PUBLIC_URL}/article/${page.id}`);
  expect(page.linkTo("alternate")).toBe(`${PUBLIC_URL}/u/anna/feed.xml`);
  expect(page.meta).toMatchObject({
    description: expect.stringContaining("First warm the pot."),
    "og:title": "Tea",
    "og:type": "article",
    "og:image": `${PUBLIC_URL}/u/anna/monster.png`,
    "twitter:card": "summary",
  });
  expect(page.data).toEqual({ article: await guest.read(`/articles/${page.id}`) });
  const monster = await guest.send("GET", "/u/anna/monster.png");
  expect(await sharp(monster.bytes).metadata()).toMatchObject({ format: "png", width: 600, height: 600 });
});

test("a large picture is the grey copy, links to its original and is the preview; another host's is only a link", async () => {
  const { pageOf, anna } = await open();
  const picture = await bodyOf(anna.upload(await plain(2000, 500).png().toBuffer()));
  const page = await pageOf({
    body: `![far](https://example.com/a.png)\n\n[${showing(picture)}](https://example.com)`,
  });

  expect(page.values("img", "src")).toEqual(["/u/anna/monster.svg", picture.displayUrl]);
  expect(page.all("img")[1].parent.attribs.href).toBe(picture.originalUrl);
  expect(page.meta).toMatchObject({ "og:image": PUBLIC_URL + picture.displayUrl, "og:image:height": "250" });
});

test("links in a text are marked as users', and those that must not open are words", async () => {
  const { pageOf } = await open();
  const page = await pageOf({
    body: `[a](example.org) [b](${PUBLIC_URL}/u/vera) [c](javascript:a()) [d](../d) [e](/link?token=1)`,
  });
  const links = page.all("a").filter(({ parent }) => parent.name === "p");
  expect(links.map(({ attribs }) => attribs)).toEqual([
    { href: "https://example.org", rel: "nofollow ugc" },
    { href: "/u/vera", rel: "nofollow ugc" },
  ]);
});

test("a hostile text stays text in elements, attributes and the embedded data", async () => {
  const { pageOf } = await open();
  const calm = await pageOf({ title: "a", body: "a" });
  const pieces = fc.constantFrom(HOSTILE, ...`<>"'&\\/ `, "</script", "<!--", "\u2028", "😀");
  for (const parts of [[HOSTILE], ...fc.sample(fc.array(pieces, { maxLength: 6 }), { seed: 1, numRuns: 20 })]) {
    const title = `a${parts.join("").slice(0, 140).toWellFormed()}z`;
    const page = await pageOf({
      title,
      body: `${title}\n\n![${title}](x)\n\n- [ ] ${title}\n\n~~~${title}\n${title}\n~~~`,
    });
    const stored = page.data.article.title;
    expect([page.texts("h1")[0], page.meta["og:title"], page.texts("title")[0]]).toEqual([
      stored,
      stored,
      `${stored} · Tenvotes`,
    ]);
    for (const tag of ["script", "img", "meta"]) expect(page.all(tag)).toHaveLength(calm.all(tag).length);
    expect(page.body).not.toContain("<!--");
  }
});

test("a page is the same whoever asks, by whatever host, and its language is its text's", async () => {
  const { pageOf, anna, guest } = await open();
  const russian = await pageOf({
    title: "React и Node.js",
    body: "Как настроить webpack.\n\n```\nconst veryLongEnglishName = require('another')\n```",
  });
  const headers = { host: "evil.example", "x-forwarded-host": "evil.example", "accept-language": "en" };
  expect(russian.values("html", "lang")).toEqual(["ru"]);
  expect(russian.body).toContain("Комментарии");
  expect((await openPage(anna, `/article/${russian.id}/?comment=1`, headers)).body).toBe(russian.body);
  for (const path of ["/", "/u/anna", "/tag/tea", "/feed.xml", "/sitemap.xml", "/robots.txt", "/none"]) {
    const { body } = await guest.send("GET", path, undefined, headers);
    expect(body, path).not.toContain("evil");
    expect(body, path).toContain(PUBLIC_URL);
  }
});

test("a page is compressed and revalidates until its article changes, and is gone at once with it", async () => {
  const { guest, anna, boris, article } = await open();
  const path = `/article/${article.id}`;
  const first = await guest.send("GET", path);
  const again = () => guest.send("GET", path, undefined, { "if-none-match": first.headers.etag });
  expect(gunzipSync((await guest.send("GET", path, undefined, { "accept-encoding": "gzip" })).bytes)).toEqual(
    first.bytes,
  );
  expect((await again()).status).toBe(304);

  await boris.vote(article, 1);
  expect((await again()).body).toContain("<b>+1</b>");
  await anna.delete(`/articles/${article.id}`);
  for (const gone of [
    path,
    "/article/none",
    "/article/%00",
    "/u/nobody",
    "/u/%00",
    "/tag/a",
    "/u/nobody/feed.xml",
    "/sections?cursor=x",
  ]) {
    expect(await openPage(guest, gone), gone).toMatchObject({ status: 404, meta: { robots: "noindex" } });
  }
  for (const list of ["/", "/u/anna", "/feed.xml", "/sitemap.xml"]) {
    expect((await guest.send("GET", list)).body).not.toContain(article.id);
  }
});

test("the hardest articles have pages and a feed", async () => {
  const { pageOf, guest } = await open();
  for (const [title, body] of Object.entries({ ...DENSE_ARTICLES, ...HOSTILE_ARTICLES })) {
    expect((await pageOf({ title, body: [...body].slice(0, 50_000).join("") })).texts("h1")).toEqual([title]);
  }
  expect((await openPage(guest, "/feed.xml")).all("entry")).toHaveLength(20);
});
