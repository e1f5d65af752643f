import fc from "fast-check";

// Every word of prose is `w` and a number, and all code has `c` and one, so that a test can find them again.
const word = fc.nat(9999).map((number) => `w${number}x`);
const words = (most) => fc.array(word, { minLength: 1, maxLength: most, size: "max" }).map((list) => list.join(" "));
const litter = fc.constantFrom(
  "<b>a</b>",
  "{{ site.url }}",
  "{% if a %}",
  "<!-- a -->",
  "{{< a >}}",
  "a  <br>",
  "&lt;",
  "{: .a}",
);
const code = fc.tuple(fc.nat(9999), litter).map(([number, text]) => `c${number}x ${text}`);

function around(inner, pairs) {
  return fc.tuple(fc.constantFrom(...pairs), inner).map(([[before, after], text]) => before + text + after);
}

const phrase = fc.oneof(
  words(12),
  around(code, [["`", "`"]]),
  around(words(4), [
    ["<b>", "</b>"],
    ["<I> ", "</I>"],
    ['<a href="{{ site.url }}/a">', "</a>"],
    ["<span class=a>", "</span>"],
    ["<Em>", "</Em>"],
    ["[", "]({% post_url a %}){:.a}"],
    ['<img src="a.png" alt="', '">'],
    ["{% if a %}", "{% endif %}"],
    ["Vec<T> ", " a < b"],
    ["", "<br>"],
    ["", "<!-- a -->"],
  ]),
);
const line = fc.array(phrase, { minLength: 1, maxLength: 4 }).map((parts) => parts.join(" "));
const wrapped = words(60).map((text) => `The ${text}.`.replace(/(.{1,72})(?: |$)/g, "$1\n").trim());
const indent = (text, prefix) => text.replace(/\n/g, `\n${prefix}`);

const { blocks } = fc.letrec((tie) => ({
  blocks: fc.array(tie("block"), { minLength: 1, maxLength: 4 }).map((parts) => parts.join("\n\n")),
  block: fc.oneof(
    { maxDepth: 2 },
    line,
    wrapped,
    around(line, [
      ["## ", " {#a}"],
      ["<p>", "</p>"],
      ["<ul><li>", "<li>a</ul>"],
      ["<table><tr><td>a<td>", "</table>"],
      ["| a | b |\n|-|-|\n| a | ", " |"],
    ]),
    around(code, [
      ["```js\n", "\n\n\n  b  \n```"],
      ["~~~\n", "\n~~~"],
      ["So:\n\n    ", "\n      b"],
    ]),
    around(tie("blocks"), [
      ["<div>\n\n", "\n\n</div>"],
      ["<details><summary>a</summary>\n\n", "\n\n</details>"],
      ["<blockquote>\n\n", "\n\n</blockquote>"],
      ["{{% note %}}\n\n", "\n\n{{% /note %}}"],
      ["<Tabs>\n\n", "\n\n</Tabs>"],
      [":::tip\n\n", "\n\n:::"],
    ]),
    tie("blocks").map((text) => `> ${indent(text, "> ")}`),
    tie("blocks").map((text) => `- ${indent(text, "  ")}`),
  ),
}));

/** Well-formed posts that mix all that Tidy up converts. */
export const posts = fc.tuple(fc.constantFrom("", "---\ntitle: A\n---\n"), blocks).map((parts) => parts.join(""));

const SCRAPS = [
  ...[
    "<",
    ">",
    "<b>",
    "</b>",
    "<p>",
    "</p>",
    "<li>",
    "<td>",
    "<br>",
    "<a href=a>",
    "</a>",
    "<A1a>",
    "</A1a>",
    "b",
    "/",
  ],
  ...["<pre>", "</pre>", "<code>", "</code>", "<!--", "-->", "{", "}", "{%", "%}", "{{", "}}", "{% raw %}", "{% a %}"],
  ...["`", "```", "\\", "\n", "\n\n", " ", "    ", "- ", "> ", "# ", "---\n", "title: a\n", ":::", "|", "word", "A b."],
];

/** Markup in any order. */
export const scraps = fc
  .array(fc.constantFrom(...SCRAPS), { maxLength: 30, size: "max" })
  .map((parts) => parts.join(""));
