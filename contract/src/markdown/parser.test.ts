import { expect, test } from "vitest";

import { articleParser, findBlockWithId, plainText, splitIntoBlocks } from "./index";

const html = (body) => articleParser.render(body).replaceAll("\n", "");
const links = (body) => Array.from(html(body).matchAll(/href="([^"]*)"/g), ([, href]) => href);
const ids = (body) => Array.from(html(body).matchAll(/ id="([^"]*)"/g), ([, id]) => id);

test("one Enter is a line break", () => {
  expect(html("Roses are red,\nviolets are blue")).toBe("<p>Roses are red,<br>violets are blue</p>");
});

test("a bare link needs a scheme or www.", () => {
  expect(links("Run setup.py, read README.md, ask anna@example.org at example.org or //example.org")).toEqual([]);
  expect(links("See (www.example.org/a_b), WWW.a.org. and **https://example.org/_a_/b**, mailto:a@b.org")).toEqual([
    "https://www.example.org/a_b",
    "https://WWW.a.org",
    "https://example.org/_a_/b",
    "mailto:a@b.org",
  ]);
  expect(html("www.example.org, www. and awww.ok")).toBe(
    '<p><a href="https://www.example.org">www.example.org</a>, www. and awww.ok</p>',
  );
});

test("a no-break space after a mark is a space, but code and words keep theirs", () => {
  const typed = "##_Tea\n\n-_one\n  -_two\n\n>_>_-_quoted\n\n>_```\n>_code\n>_```";
  expect(html(typed.replaceAll("_", "\u00A0"))).toBe(html(typed.replaceAll("_", " ")));
  expect(html("```\n#\u00A0a\n```\n\n    -\u00A0b\n\nc -\u00A0d")).toMatch(/#\u00A0a.*-\u00A0b.*-\u00A0d/);
});

test("a list item that begins with a box is a task", () => {
  expect(html("- [ ] tea\n- [X] *roofs*\n- [x](/a)\n- \\[ ] no")).toBe(
    '<ul><li data-task="open">tea</li><li data-task="done"><em>roofs</em></li><li><a href="/a">x</a></li><li>[ ] no</li></ul>',
  );
});

test("a cell's alignment needs no style attribute", () => {
  expect(html("|a|b|\n|-|-:|")).toContain('<th>a</th><th data-align="right">b</th>');
});

test("headings have GitHub's slugs", () => {
  expect(ids("# Итоги\n## What's `new` in *C++* 2.0?\n> # Итоги\n\nИтоги\n---\n# 🎉 Done")).toEqual([
    "итоги",
    "whats-new-in-c-20",
    "итоги-1",
    "итоги-2",
    "-done",
  ]);
});

test("footnotes are numbered by first use, come last, and lead back to each use", () => {
  const body = "[^b]: Second\n\nOne[^A] two[^b] again[^a] none[^c]\n[^a]: First\n\n    More\n[^unused]: Kept\n\nEnd";
  const blocks = splitIntoBlocks(body);
  expect(plainText(blocks)).toBe("One two again none[^c]\nEnd\nFirst\nMore\nSecond\nKept");
  expect(blocks.map(({ footnote }) => footnote)).toEqual([undefined, undefined, 1, 2, 3]);
  expect(links(body)).toEqual(["#fnref:2", "#fn:1", "#fn:2", "#fn:1", "#fnref:1", "#fnref:1:2"]);
  expect(["fnref:1:2", "fn:1", "fn:2", "fn:4"].map((id) => findBlockWithId(blocks, id))).toEqual([0, 2, 3, -1]);
});

test("a footnote's mark does not break a link or an address, and ^[ is no footnote", () => {
  expect(links("[a[^1]](/x) https://a.org/b [^1] 2^[3]\n\n[^1]: c")).toEqual([
    "/x",
    "https://a.org/b",
    "#fn:1",
    "#fnref:1",
  ]);
});

test("each block takes its direction from its own first letter", () => {
  expect(html("1 שלום hello\n\nhello שלום\n\n> 12\n>\n> **مرحبا**")).toBe(
    '<p dir="rtl">1 שלום hello</p><p dir="ltr">hello שלום</p><blockquote dir="rtl"><p>12</p><p dir="rtl"><strong>مرحبا</strong></p></blockquote>',
  );
});

test("the plain text is what a reader sees", () => {
  const body =
    "# A *b*\n\n[c](https://a.org) ![mine](/media/a)![theirs](https://a.org/p) &amp;\n\n- [x] d\n\n```js\ne\n```\n|f|g|\n|-|-|";
  expect(plainText(splitIntoBlocks(body))).toBe("A b\nc theirs &\nd\ne\nf\ng");
});
