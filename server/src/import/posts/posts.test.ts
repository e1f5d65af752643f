import { utimes } from "node:fs/promises";
import { join } from "node:path";

import { expect, test } from "vitest";

import { articlesOf, openWithBlog, post, writeFiles } from "../../testing/blog";

const dated = (title: string, more = "") => post(`title: ${title}\ndate: 2020-01-05\n${more}`);

test("posts take their dates from the front matter or the path, and their place in lists by them", async () => {
  const { articles, changed } = await openWithBlog({
    "2021-03-04-named.md": post("title: Named"),
    "2019/07/08/nested/index.md": post("title: Nested"),
    "2019/01-02-split.md": post("title: Split"),
    "zola.md": '+++\ntitle = "Zola"\npath = "2018/02/03/zola"\n+++\nWords.',
    "toml.md": '+++\ntitle = "Toml"\ndate = 2020-06-01T10:00:00+03:00\nlastmod = 2020-07-01\n+++\nWords.',
    "2022-01-01-overruled.md": post("title: Overruled\ndate: Jul 08 2017"),
    "2016-02-01-settled.md": post("title: Settled\ndate: 01/02/2016"),
    "old.md": post("title: Old\ndate: 1965-03-04"),
    "older.md": post("title: Older\ndate: 1901-03-04"),
  });
  expect(articles.map(({ title, createdAt }) => `${title} ${createdAt.slice(0, 13)}`)).toEqual([
    "Older 1901-03-04T00",
    "Old 1965-03-04T00",
    "Settled 2016-02-01T00",
    "Overruled 2017-07-08T00",
    "Zola 2018-02-03T00",
    "Split 2019-01-02T00",
    "Nested 2019-07-08T00",
    "Toml 2020-06-01T07",
    "Named 2021-03-04T00",
  ]);
  expect(articles.flatMap(({ editedAt }) => editedAt ?? [])).toEqual(["2020-07-01T00:00:00.000Z"]);
  expect(changed).toEqual({});
});

test("a post with no date or title takes them from its file", async () => {
  const { again, anna } = await openWithBlog({ "a.md": dated("First") });
  const folder = await writeFiles({ "backup-2001-02-03/green-tea.md": "Only words." });
  await utimes(join(folder, "backup-2001-02-03/green-tea.md"), 0, new Date("2015-05-06T07:08:09Z"));
  const report = await again(folder);
  expect((await articlesOf(anna))[0]).toMatchObject({ title: "Green tea", createdAt: "2015-05-06T07:08:09.000Z" });
  expect(report.toString()).toMatch(/green-tea\.md: it has no date.*it has no title/);
});

test("files as people save them import as clean ones do", async () => {
  const clean = post("title: Ёлки\ndate: 2020-01-05\ntags: [tea, Ёлки]", "One\n\n```\ncode\n```");
  const { articles } = await openWithBlog({
    "clean.md": clean,
    "bom.md": `\uFEFF${clean}`,
    "crlf.markdown": clean.replaceAll("\n", "\r\n"),
    "CAPS.MD": clean.replace(/^(title|date|tags)/gm, (key) => key.toUpperCase()),
    "spelled.mdx": clean.replace("2020-01-05", '"5 January 2020"'),
  });
  const expected = {
    title: "Ёлки",
    tags: ["tea", "ёлки"],
    body: "One\n\n```\ncode\n```\n",
    createdAt: "2020-01-05T00:00:00.000Z",
  };
  expect(articles).toMatchObject(Array(5).fill(expected));
});

test("what cannot be published is skipped whole, and the report names the cause", async () => {
  const { articles, skipped, changed } = await openWithBlog({
    "hugo.md": dated("A", "draft: True"),
    "devto.md": dated("B", "published: false"),
    "_drafts/idea.md": dated("C"),
    "future.md": post("title: D\ndate: 2999-01-01"),
    "held.md": dated("E", "publishDate: 2999-01-01"),
    "ambiguous.md": post("title: F\ndate: 01/02/2024"),
    "nonsense.md": post("title: G\ndate: spring"),
    "broken.md": post('title: "H\ndate: [2020'),
    "utf16.md": Buffer.from(`\uFEFF${dated("I")}`, "utf16le"),
    "long-title.md": dated("x".repeat(151)),
    "long-body.md": post("title: J", "x".repeat(50_000)),
    "huge.md": "x".repeat(1_100_000),
    "empty.md": post("title: K", ""),
    "notes.rst": "Words",
    "longest.md": post(
      "title: Longest\ndate: 2020-01-01\ntags: [a, one, two, three, four, five, six]",
      "я".repeat(49_999),
    ),
  });
  expect(articles).toMatchObject([{ title: "Longest", tags: ["one", "two", "three", "four", "five"] }]);
  expect(changed).toEqual({ "longest.md": "tags left out: a, six" });
  const causes = {
    "hugo.md": "draft",
    "devto.md": "draft",
    "_drafts/idea.md": "draft",
    "future.md": "future",
    "held.md": "future",
    "ambiguous.md": '"01/02/2024" is ambiguous',
    "nonsense.md": '"spring" cannot be read',
    "broken.md": "front matter cannot be read at line",
    "utf16.md": "not UTF-8",
    "long-title.md": "This one has 151",
    "long-body.md": "This one has 50,001",
    "huge.md": "larger than 1 MB",
    "empty.md": "no text",
    "notes.rst": "not markdown",
  };
  expect(skipped).toEqual(
    Object.fromEntries(Object.entries(causes).map(([path, cause]) => [path, expect.stringContaining(cause)])),
  );
});

test("of a whole Hugo repository only the posts are taken, bundles and translations among them", async () => {
  const { titled, skipped } = await openWithBlog({
    "hugo.toml": "",
    "README.md": "# My site\n\nHow to build it.",
    "archetypes/default.md": dated("Archetype"),
    "themes/paper/content/posts/sample.md": dated("Sample"),
    "node_modules/a/notes.md": dated("Package"),
    ".github/issue.md": dated("Issue"),
    "docs/setup.md": "# Setup\n\nWords.",
    "content/about.md": dated("About"),
    "content/posts/_index.ru.md": dated("Section"),
    "content/posts/undated.md": post("title: Undated"),
    "content/posts/themes/index.md": dated("Themes"),
    "content/posts/themes/index.ru.md": dated("Темы"),
    "content/posts/tea/en.mdx": post("title: Tea"),
    "content/posts/tea/ru.mdx": post("title: Чай"),
  });
  expect(Object.keys(titled).sort()).toEqual(["Tea", "Themes", "Undated", "Темы", "Чай"]);
  expect(Object.keys(skipped).sort()).toEqual([
    "README.md",
    "content/about.md",
    "content/posts/_index.ru.md",
    "docs/setup.md",
  ]);
});

test("of a whole Jekyll repository only the posts are taken, those in HTML too", async () => {
  const { articles } = await openWithBlog({
    "_config.yml": "",
    "index.md": post("layout: home"),
    "talks.md": post("title: Talks"),
    "_includes/footer.md": "Words.",
    "_site/2020-01-05-built.md": dated("Built"),
    "_posts/2020-01-05-about.md": post("title: About"),
    "tea/_posts/2020-01-06-old.html": post("title: Old", "<p>Some <b>bold</b> words.</p>"),
  });
  expect(articles).toMatchObject([
    { title: "About" },
    { title: "Old", body: expect.stringContaining("Some **bold** words.") },
  ]);
});

test.each([
  ["_config.yml", "timezone: America/New_York # home"],
  ["hugo.toml", "timeZone = 'America/New_York'"],
])("a date with no zone is in that of %s", async (name, settings) => {
  const { articles } = await openWithBlog({
    [name]: settings,
    "_posts/2020-01-05-winter.md": post("title: Winter"),
    "_posts/2020-02-01-settled.md": post("title: Settled\ndate: 01/02/2020 23:00"),
    "_posts/summer.md": "+++\ndate = 2020-07-01T10:00:00\n+++\nWords.",
    "_posts/zoned.md": post("date: 2020-08-01T10:00:00Z"),
  });
  expect(articles.map(({ createdAt }) => createdAt.slice(5, 13))).toEqual([
    "01-05T05",
    "02-02T04",
    "07-01T14",
    "08-01T10",
  ]);
});

test("a zone that does not exist is passed over", async () => {
  const { articles } = await openWithBlog({ "_config.yml": "timezone: null", "a.md": dated("A") });
  expect(articles[0].createdAt).toBe("2020-01-05T00:00:00.000Z");
});

test("JSON and fenceless front matter is read, and what the old site hid stays hidden", async () => {
  const { articles, skipped } = await openWithBlog({
    "json.md": '{\r\n  "title": "Json",\r\n  "date": "2020-01-05",\r\n  "tags": ["tea"]\r\n}\r\n\r\nWords.',
    "bare.md": "Title: Tea: a story\nDate: 2020-01-06 10:20\nTags: tea, roofs\n\nWords.",
    "json-draft.md": '{"title": "A", "draft": true}\nWords.',
    "json-broken.md": '{\n  "draft": true,\n}\nWords.',
    "bare-draft.md": "Title: B\nStatus: draft\n\nWords.",
    "expired.md": dated("C", "expiryDate: 2021-01-01"),
  });
  expect(articles).toMatchObject([
    { title: "Json", body: "Words.", tags: ["tea"], createdAt: "2020-01-05T00:00:00.000Z" },
    { title: "Tea: a story", body: "Words.", tags: ["tea", "roofs"], createdAt: "2020-01-06T10:20:00.000Z" },
  ]);
  expect(skipped).toEqual({
    "json-draft.md": "it is a draft",
    "json-broken.md": expect.stringContaining("its front matter cannot be read"),
    "bare-draft.md": "it is a draft",
    "expired.md": "it expired at 2021-01-01T00:00:00.000Z",
  });
});

test("a colon in an unquoted title is named as the cause", async () => {
  const { skipped } = await openWithBlog({ "a.md": dated("Tea: a story") });
  expect(skipped["a.md"]).toMatch(/line 2: a value with a colon in it needs quotes/);
});
