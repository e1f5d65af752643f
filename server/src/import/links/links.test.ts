import { expect, test } from "vitest";

import { openWithBlog, post, writeFiles } from "../../testing/blog";

function linking(destinations: string[]) {
  return destinations.map((destination) => `- [x](${destination})`).join("\n");
}

function destinationsIn({ body }: { body: string }) {
  return body
    .trim()
    .split("\n")
    .map((line) => /\((.*)\)/.exec(line)?.[1] ?? line);
}

test("a link to a later post leads to its article, however the blog spells it", async () => {
  const spellings = [
    "{% post_url 2021-03-04-green-tea %}",
    "{{ site.baseurl }}{% link _posts/2021-03-04-green-tea.md %}",
    "2021-03-04-green-tea.md",
    "/2021/03/04/green-tea.html",
    "/drinks/2021/03/04/Green-Tea/",
    "../green-tea/",
    "/old/name?from=feed",
    "http://www.blog.example/2021/03/04/green-tea",
  ];
  const { titled } = await openWithBlog(
    {
      "_config.yml": "url: https://blog.example",
      "_posts/2020-01-05-first.md": post("title: First", linking([...spellings, "/green-tea/#итоги"])),
      "_posts/2021-03-04-green-tea.md": post("title: Tea\nredirect_from: [/old/name/]"),
    },
    "_posts",
  );
  const address = `/article/${titled.Tea.id}`;
  expect(destinationsIn(titled.First)).toEqual([...spellings.map(() => address), `${address}#итоги`]);
});

test("namesakes are told apart by date, folder and language", async () => {
  const { titled } = await openWithBlog({
    "2020-01-05-news.md": post("title: Old"),
    "2021-01-05-news.md": post("title: New"),
    "home/rules.md": post("title: Home"),
    "work/rules.md": post("title: Work"),
    "tea/en.md": post("title: Tea"),
    "tea/ru.md": post("title: Чай"),
    "all/ru.md": post(
      "title: All",
      linking(["/2020/01/05/news", "/2021/news/", "/blog/work/rules", "/blog/tea", "/en/tea"]),
    ),
  });
  expect(destinationsIn(titled.All)).toEqual(
    ["Old", "New", "Work", "Чай", "Tea"].map((title) => `/article/${titled[title].id}`),
  );
});

test("a link to anything else goes to the old site, or leaves its text if that is unknown", async () => {
  const others = ["/tags/tea/", "/long/", "/1999/01/01/tea"];
  const kept = ["https://other.example/tea", "example.org", "#top", "mailto:a@example.org"];
  const files = {
    "tea.md": post("title: Tea\ndate: 2020-01-05", `${linking([...others, ...kept])}\n- \`[x](/tea)\``),
    "long.md": post("title: Long", "x".repeat(50_001)),
  };
  const known = await openWithBlog({ ...files, CNAME: "blog.example\n" });
  expect(destinationsIn(known.titled.Tea)).toEqual([
    ...others.map((path) => `https://blog.example${path}`),
    ...kept,
    "/tea",
  ]);

  const unknown = await openWithBlog(files);
  expect(destinationsIn(unknown.titled.Tea)).toEqual(["- x", "- x", "- x", ...kept, "/tea"]);
  expect(unknown.changed["tea.md"]).toContain("link to /long/ left as its text");
});

test.each([
  ["_config.yml", 'url: "https://ann.example"\nbaseurl: "/blog" # a folder'],
  ["hugo.toml", "baseURL = 'https://ann.example/blog/'"],
])("links to the old site keep the folder that %s gives it", async (name, settings) => {
  const { titled } = await openWithBlog({
    [name]: settings,
    "_posts/2020-01-05-a.md": post("title: A", linking(["{{ site.baseurl }}/cv.pdf", "/blog/cv.pdf"])),
  });
  expect(destinationsIn(titled.A)).toEqual(["https://ann.example/blog/cv.pdf", "https://ann.example/blog/cv.pdf"]);
});

test("the report says so when the blog's old address is not known", async () => {
  const { again, folder } = await openWithBlog({ "a.md": post("title: A") });
  expect(String(await again())).toContain("--site=");
  await writeFiles({ CNAME: "ann.example" }, folder);
  expect(String(await again())).not.toContain("--site=");
});
