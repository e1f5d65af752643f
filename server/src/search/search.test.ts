import fc from "fast-check";
import { expect, test } from "vitest";

import { bodyOf, idsOf, outcome, type Client } from "../testing/client";
import { openCommunity } from "../testing/community";
import { DAY } from "../time";

function pathOf(query: string) {
  return `/search?q=${encodeURIComponent(query)}`;
}

async function titlesFound(client: Client, query: string) {
  return (await client.readAll(pathOf(query))).map(({ title }) => title);
}

async function openWithAuthor() {
  const community = await openCommunity();
  return { ...community, anna: await community.join("anna") };
}

/** A text, queries that find it, and queries that do not. */
const WORDS: [string, string[], string[]][] = [
  ["She was running generously", ["RUNS", "generous", "run  generously"], ["runner", "run stingily"]],
  ["Под ёлками лежали кни́ги", ["елка", "Ёлке", "КНИГОЙ", "е\u0308лки"], ["ель"]],
  ["Мой чай", ["чаи\u0306"], ["май"]],
  ["Modern C++17, and Notepad++.", ["c++", "C++17", "notepad"], ["c", "c#"]],
  ["Written in C#.", ["c#"], ["c", "c++"]],
  ["Node.js/Deno and snake_case", ["node.js", "Node", "deno", "snake_case"], ["node.py"]],
  ["I don’t read O'Reilly or Anna's, ни Rust'а", ["don't", "dont", "o’reilly", "reilly", "anna", "rust"], ["don"]],
  ["Café Straße soft\u00ADware ｗｉｄｅ", ["cafe", "STRASSE", "software", "wide"], ["ware"]],
  ["我们在北京学习C++编程。東京へ行きます", ["北京", "学习 编程", "c++", "東京"], ["上海"]],
  ["ΟΔΟΣ مرحبا हिन्दी 안녕하세요 ฉันชอบกาแฟ", ["οδος", "مرحبا", "हिन्दी", "안녕하세요", "กาแฟ"], ["οδο", "हिन"]],
  [
    "**Bo**ld [label](https://hidden.example/secret) https://bare.example/path\n\n```python\nprint(code)\n```",
    ["bold", "label", "print code"],
    ["secret", "hidden", "bare", "https", "python"],
  ],
  [
    "this or that, not near",
    ['"this" OR that*', "NOT -near", "this:* & !(that)", "^this @that \\ '"],
    ["this AND that"],
  ],
];

test.each(WORDS)("the words of %j", async (body, finding, missing) => {
  const { anna, guest } = await openWithAuthor();
  await anna.publish({ title: "Found", body });
  for (const query of finding) expect(await titlesFound(guest, query), query).toEqual(["Found"]);
  for (const query of missing) expect(await titlesFound(guest, query), query).toEqual([]);
});

test("any text is a query, and a text with a word in it finds itself", async () => {
  const { anna, guest } = await openWithAuthor();
  const unit = fc.oneof(fc.constantFrom(..."ab я'\"\\:*^@+#-&|!() "), fc.string({ unit: "binary", maxLength: 1 }));
  for (const typed of fc.sample(fc.string({ unit, maxLength: 40 }), { seed: 14, numRuns: 60 })) {
    const title = `word ${typed.replaceAll("\0", "")}`;
    const { id } = await anna.publish({ title });
    expect(idsOf(await guest.readAll(pathOf(title))), title).toContain(id);
  }
});

test("a query has 1 to 200 characters, and one with no word finds nothing", async () => {
  const { anna, guest } = await openWithAuthor();
  await anna.publish({ tags: ["tea"] });
  for (const path of ["/search", pathOf(""), pathOf("a".repeat(201)), `${pathOf("a")}&cursor=x`]) {
    expect(await outcome(guest.get(path)), path).toBe("400 invalid");
  }
  for (const query of [" ", "@", "#", "*", "\0", "😀".repeat(200)]) {
    expect(await guest.read(pathOf(query))).toEqual({ items: [], nextCursor: null, people: [], tags: [] });
  }
});

test("matches wholly in the title and tags come first, each group newest first, on every page", async () => {
  const { anna, guest } = await openWithAuthor();
  const kinds = [
    { title: "Green tea" },
    { body: "Tea that is green." },
    { title: "Green", tags: ["teas"], body: "Green tea again." },
    { title: "Tea", body: "It is green." },
    { title: "Tea", body: "It is black." },
  ];
  const groups: string[][] = [[], [], []];
  for (let index = 0; index < 60; index++) {
    groups[[0, 1, 0, 1, 2][index % 5]].unshift((await anna.publish(kinds[index % 5])).id);
  }
  expect(idsOf(await guest.readAll(pathOf("green tea")))).toEqual([...groups[0], ...groups[1]]);
});

test("the last of 12,000 different words, and a word of 5,000 letters, are found", async () => {
  const { anna, guest } = await openWithAuthor();
  const words = Array.from({ length: 12_000 }, (_, index) => (index + 1296).toString(36));
  await anna.publish({ title: "Many", body: `${words.join(" ")} ${"я".repeat(1990)} quokka` });
  await anna.publish({ title: "Long", body: `${"ю".repeat(5000)} a${"\u0301".repeat(40_000)} wombat` });
  expect(await titlesFound(guest, `${words[0]} quokka`)).toEqual(["Many"]);
  expect(await titlesFound(guest, `${"ю".repeat(100)} wombat`)).toEqual(["Long"]);
});

test("a snippet is plain text around the match, or the opening", async () => {
  const { anna, guest } = await openWithAuthor();
  const filler = "The weather was mild that day. ".repeat(700);
  await anna.publish({ title: "Island", body: `${filler}We met two **quokkas** there. ${filler}` });
  const [{ snippet, highlights }] = (await guest.read(pathOf("the quokka"))).items;
  expect(snippet).toMatch(/^…mild that day\. We met two quokkas there\. The weather .{100,150}…$/);
  expect(highlights.slice(0, 2).map(({ start, end }) => snippet.slice(start, end))).toEqual(["quokkas", "The"]);
  const [byTitle] = (await guest.read(pathOf("islands"))).items;
  expect(byTitle).toMatchObject({ snippet: byTitle.excerpt, highlights: [] });
});

test("edits, deletions and removals show at once, and leave nothing stored", async () => {
  const { anna, guest, db, appointModerator } = await openWithAuthor();
  const [first, second] = [await anna.publish({ body: "Apples." }), await anna.publish({ body: "Apples." })];
  await bodyOf(anna.patch(`/articles/${first.id}`, { body: "Pears." }));
  await bodyOf(anna.patch(`/articles/${first.id}`, { title: "Orchard", tags: ["fruit"] }));
  expect(await titlesFound(guest, "apple")).toEqual(["A title"]);
  expect(await titlesFound(guest, "title")).toEqual(["A title"]);
  expect(await titlesFound(guest, "pear orchard fruit")).toEqual(["Orchard"]);

  await bodyOf(anna.delete(`/articles/${first.id}`));
  await bodyOf((await appointModerator()).post("/moderation/remove", { targetType: "article", targetId: second.id }));
  for (const query of ["apple", "pear"]) expect(await titlesFound(guest, query)).toEqual([]);
  for (const table of ["search_entries", "search_texts"] as const) {
    expect(await db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
  expect(await db.selectFrom("articles").select("excerpt").where("excerpt", "!=", "").execute()).toEqual([]);
});

test("the first page alone has people and tags, five of each at most", async () => {
  const { anna, guest, joinMany } = await openWithAuthor();
  await joinMany(7, "Tea");
  for (let index = 0; index < 21; index++) await anna.publish({ tags: ["tea", `tea-${index % 7}`, "ёлки"] });
  const page = await guest.read(pathOf("TEA"));
  expect(page.people.map(({ username }) => username)).toEqual(["Tea00", "Tea01", "Tea02", "Tea03", "Tea04"]);
  expect(page.tags).toEqual(["tea", "tea-0", "tea-1", "tea-2", "tea-3"]);
  expect(Object.keys(await guest.read(`${pathOf("TEA")}&cursor=${page.nextCursor}`))).toEqual(["items", "nextCursor"]);
  expect(await guest.read(pathOf("@ann"))).toMatchObject({ people: [{ username: "anna" }], tags: [] });
  expect((await guest.read(pathOf("елка"))).tags).toEqual(["ёлки"]);
});

test("the most used tags are those of the last 90 days, or else of any age", async () => {
  const { anna, guest, clock, join } = await openWithAuthor();
  for (const tags of [["old", "tea"], ["old"], ["old"]]) await anna.publish({ tags });
  clock.advance(91 * DAY);
  expect((await guest.read("/tags")).items).toEqual([
    { tag: "old", count: 3 },
    { tag: "tea", count: 1 },
  ]);
  const boris = await join("boris");
  for (const tags of [["tea", "cake"], ["tea"]]) await boris.publish({ tags });
  await boris.delete(`/articles/${(await boris.publish({ tags: ["gone"] })).id}`);
  expect((await guest.read("/tags")).items).toEqual([
    { tag: "tea", count: 2 },
    { tag: "cake", count: 1 },
  ]);
});
