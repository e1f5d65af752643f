import { expect, test } from "vitest";

import { tidyBody } from "../testing/tidy-body";
import { tidy } from "../tidy";

test.each([
  ["<b>bold</b>, <EM>slanted </EM>and <del>gone</del>", "**bold**, *slanted* and ~~gone~~"],
  ["<b>Note:</b>text <i>a</i><i>b</i>", "**Note**:text *ab*"],
  ["<b><i>both</i></b> <i><b>too</b></i>", "***both*** ***too***"],
  ['<a class=x href="https://e.org/a b">the\n  site</a>', "[the site](https://e.org/a%20b)"],
  ["<a href='https://e.org/A_(b)'>[1]</a>", "[[1]](https://e.org/A_(b))"],
  ['<a href="javascript:go()">go</a> <a name="top"></a>on', "go on"],
  ['<a href="/big.png"><img src="/a.png" alt="A [cat]"></a>', "[![A \\[cat\\]](/a.png)](/big.png)"],
  ['<img src="data:image/png;base64,AAAA" alt="A dot">', "A dot"],
  ['<figure>\n    <img src="a.png">\n\n    <figcaption>A cat</figcaption>\n</figure>', "![](a.png)\n\n*A cat*"],
  ["one<br>two<br />\nthree<br><br>four", "one  \ntwo  \nthree\n\nfour"],
  ["- one<br>two\n- three", "- one  \n  two\n- three"],
  ["| a | b |\n|---|---|\n| x<br>y | <b>z</b> |", "| a | b |\n|---|---|\n| x y | **z** |"],
  ["before\n<hr>\nafter", "before\n\n---\n\nafter"],
  ["text\n\n<h2 id=x>A <code>b</code></h2>\n<p>one\n  line<p>two", "text\n\n## A `b`\n\none line\n\ntwo"],
  ["<ol start=3><li>a<ul><li>b<li>c</ul><li>d</ol>", "3. a\n   - b\n   - c\n4. d"],
  ["<blockquote>\n  <p>a</p>\n  <p>b</p>\n</blockquote>\nafter", "> a\n>\n> b\n\nafter"],
  ["> <p>a</p>\n> <p>b</p>", "> a\n>\n> b"],
  ["- <details><summary>More</summary>\n  text\n  </details>\n- next", "- **More**\n\n  text\n- next"],
  ["<details>\n<summary>Log</summary>\n\n```\n<b>x</b>\n```\n\n</details>", "**Log**\n\n```\n<b>x</b>\n```"],
  ["<details>\n  <summary>Log</summary>\n\n    make all\n\n</details>", "**Log**\n\n    make all"],
  [
    "<table><caption>Prices</caption><tr><th>a<th>b|c<tr><td rowspan=2>1<td><code>x|y</code><tr><td>3</table>",
    "*Prices*\n\n| a | b\\|c |\n| --- | --- |\n| 1 | `x\\|y` |\n|  | 3 |",
  ],
  ["<table><tr><td>Old</td><td><pre>a\nb</pre></td></tr></table>", "Old\n\n```\na\nb\n```"],
  [
    '<pre><code class="language-c">#include <stdio.h>\n\n  a &lt; <span class="k">b</span>\n</code></pre>',
    "```c\n#include <stdio.h>\n\n  a < b\n```",
  ],
  ["<kbd>Ctrl</kbd> 10<sup>3</sup> H<sub>2</sub>O 1<sup>st</sup> <q>so</q>", "`Ctrl` 10³ H₂O 1st “so”"],
  ["a <!-- note --> b\n\n<!-- more -->\n\nc", "a b\n\nc"],
  ["a\n\n<script>\nlet s = `<b>`;\n\n    go(s);\n</script>\n<style>p { color: red }</style>\n\nb", "a\n\nb"],
  ['<iframe src="//www.youtube.com/embed/abc?rel=0"></iframe>', "<https://www.youtube.com/watch?v=abc>"],
  ['<video controls><source src="https://e.org/a.mp4">No video</video>', "<https://e.org/a.mp4>"],
  ['<script src="https://gist.github.com/ann/12ab.js"></script>', "<https://gist.github.com/ann/12ab>"],
  ['<div>\n  <input type="checkbox" checked>\n  <label>Done</label>\n</div>', "- [x] Done"],
  ['See [it](#own).\n\n<h2 id="own">The End</h2>', "See [it](#the-end).\n\n## The End"],
  ["<div>\n  <p>a</p>\n\n  - one\n    - two\n</div>", "a\n\n- one\n  - two"],
  ["- item\n\n<!-- -->\n\n    make all", "- item\n\n```\nmake all\n```"],
  ["<p>1986. A year</p><p># of cups</p><b>1. Boil</b>", "1986\\. A year\n\n\\# of cups\n\n**1. Boil**"],
  ['Go!<a href="a">b</a> <kbd>c</kbd><kbd>d</kbd>', "Go\\![b](a) `c` `d`"],
  ['a\n\n<svg width="1"><svg><g/></svg><path d="M0"/></svg>\n\nb', "a\n\nb"],
  ["<div dangerouslySetInnerHTML={{ __html: '<p>It\\'s <b>a|b</b></p>' }} />", "It's **a|b**"],
  ["<p dangerouslySetInnerHTML={{__html: `<i>so</i>`}}></p>", "*so*"],
  ['import X from "./x"\nimport Q from "./q"\n\nSo <X>one</X> <Q>two</Q>', "So one two"],
  ["A ![[my cat.png|300]] ![[b.jpg|A dog]] [[1]]", "A ![](my%20cat.png) ![A dog](b.jpg) [[1]]"],
  ["[a]({{< baseurl >}}/tea/)", "[a](/tea/)"],
  [
    'Tea<sup id="r1"><a href="#fn:1" class="footnote">1</a></sup>.\n\n<div class="footnotes"><ol>\n' +
      '<li id="fn:1"><p>Green. <a href="#r1">&#8617;</a></p><p>Or black.</p></li>\n</ol></div>',
    "Tea[^fn:1].\n\n[^fn:1]: Green.\n\n    Or black.",
  ],
  [
    'Tea<sup id="a1">[1](#f1)</sup> and [2](#two).\n\n<b id="f1">1</b> Green. [↩](#a1)',
    "Tea[^f1] and [2](#two).\n\n[^f1]: Green.",
  ],
])("%j", (source, tidied) => {
  expect(tidyBody(source)).toBe(tidied);
});

test.each([
  "A link opens with <a> and then, after its text, ends with </a>.",
  "Put the text between <p> and </p>",
  "Оберните слово в <b>…</b>, и всё.",
])("tags that a sentence names stay: %j", (body) => {
  expect(tidyBody(`${body}\n\nIt is <b> so</b> and <b>and</b>`)).toBe(`${body}\n\nIt is **so** and **and**`);
});

test("the report counts what changed, and quotes what was dropped or kept", () => {
  const body = '<b>a</b> <!-- b --> <embed src="https://e.org"> {% include ad.html %} <x y="1">';
  expect(tidy({ title: "T", body, tags: [] })).toMatchObject({
    changes: ["html", "embeds", "hidden", "template_tags"].map((kind) => ({ kind, count: 1 })),
    problems: [
      { kind: "dropped_markup", count: 1, samples: ["{% include ad.html %}"] },
      { kind: "kept_markup", count: 1, samples: ['<x y="1">'] },
    ],
  });
});

test("a shortcode is not reported as HTML", () => {
  const { changes } = tidy({ title: "T", body: '{{< figure src="a.png" title="A cat" >}}', tags: [] });
  expect(changes).toEqual([{ kind: "template_tags", count: 1 }]);
});
