import { describe, expect, test } from "vitest";

import { mayNeedTidying } from "./check";
import { fieldValues, readFrontMatter, tidy } from "./index";

function tidyFile(body, typed = {}) {
  return tidy({ title: "", tags: [], body, ...typed });
}

describe("front matter", () => {
  test.each([
    "---\ntitle: Tea at 1.10\ntags: [tea, Green Tea]\nlayout: post\n---\n\nText",
    "\uFEFF---\r\nTitle: 'Tea at 1.10'\r\nTAGS:\r\n  - '#TEA'\r\n  - green tea\r\n--- \r\n\r\nText",
    "\n---\ntitle: >\n  Tea at\n  1.10\ntags: tea, green-tea\n...\n# Tea at 1.10\nText",
    "---\ntitle: <em>Tea</em> at 1&#46;10\ntags: [tea, green-tea]\n---\nText",
    "---\ntitle: Tea at 1.10\ncategories: tea green-tea\n---\n{{ page.title }}\n=====\n\nText",
    '+++\ntitle = "Tea at 1.10"\n[taxonomies]\ntags = ["tea", "green tea"]\n+++\nText',
  ])("gives the title and tags: %j", (file) => {
    expect(tidyFile(file)).toMatchObject({
      title: "Tea at 1.10",
      tags: ["tea", "green-tea"],
      body: "Text",
      problems: [],
    });
  });

  test("keeps what was typed, and loses no word", () => {
    const file = "---\ntitle: Their *title*\ntags: [a, b/c, t1, MINE, t2, t3, t4, t5]\n---\nText";
    expect(tidyFile(file, { title: "My title", tags: ["Mine"] })).toMatchObject({
      title: "My title",
      body: "# Their \\*title\\*\n\nText",
      tags: ["Mine", "t1", "t2", "t3", "t4"],
      problems: [{ kind: "tags_left_out", count: 3, samples: ["a", "b/c", "t5"] }],
    });
  });

  test.each([
    ["---\ndate: 2020-01-05\ntitle: Tea: a story\n---\n", 3],
    ['+++\ntitle = "Tea\n+++\n', 2],
    ["---\ntitle: Tea\n", 1],
  ])("that is broken stays, and its line is reported: %j", (broken, line) => {
    expect(tidyFile(`${broken}\n<b>Text</b>`)).toMatchObject({
      title: "",
      body: `${broken}\n**Text**`,
      frontMatter: { status: "broken", line },
      problems: [{ kind: "broken_front_matter", samples: [`${line}`] }],
    });
  });

  test("gives its fields as text, and the body to the byte", () => {
    const toml = readFrontMatter(
      "+++\ndate = 2020-01-05\nDraft = true\n[extra]\nat = 2020-01-05T10:00:00+03:00\n+++\n\n a",
    );
    expect(["date", "draft", "extra.at", "extra", "slug"].map((path) => fieldValues(toml.frontMatter, path))).toEqual([
      ["2020-01-05"],
      ["true"],
      ["2020-01-05T10:00:00.000+03:00"],
      [],
      [],
    ]);
    expect(toml.body).toBe("\n a");
    expect(fieldValues(readFrontMatter("---\ndate: 2020-1-5 10:00 +0300\n---").frontMatter, "date")).toEqual([
      "2020-1-5 10:00 +0300",
    ]);
  });
});

test.each([
  ["", "# Tea *time*\n\nText", "Tea time", "Text"],
  ["", "![](a.png)\n\nTea\n===\n\nText", "Tea", "![](a.png)\n\nText"],
  ["Tea time!", "## tea time\n\nText", "Tea time!", "Text"],
  ["Tea", "<h1>Tea</h1>\n\nText", "Tea", "Text"],
  ["Tea", "# Coffee\n\nText", "Tea", "# Coffee\n\nText"],
  ["", "## One\n\na\n\n## Two", "", "## One\n\na\n\n## Two"],
])("the title %j with %j", (typed, body, title, rest) => {
  expect(tidyFile(body, { title: typed })).toMatchObject({ title, body: rest });
});

describe("text typed on a phone has nothing to tidy", () => {
  test.each([
    "Roses by the door,\nrain upon the sill,\nnobody comes any more\nbut the kettle's singing still",
    "Buy:\n- eggs\n- milk\n\n1. Boil the water in the largest pot that you can find in the house\n2. wait",
    "Ann Lee\n12 Mill Road\nLeeds",
    "If a < b and b > c, I <3 it. A Vec<T>, a Box<B>, or <your name> <ann@e.org> <https://e.org>",
    "We walked to the river in the morning and found that the ferry had already left.\nSo we sat down and waited for the next one, which came at noon.",
    "— Далеко ещё до мельницы, или мы уже прошли поворот?\n— Недалеко, — сказал он.",
  ])("and needs no parser to tell: %j", (body) => {
    expect(mayNeedTidying(body)).toBe(false);
    expect(tidyFile(body)).toMatchObject({ body, changes: [] });
  });

  test.each([
    "Write `{{name}}` or `<b>a</b>`, or {{name}}, in the <div> element.\n\n```\n{% if a %}<br>\n```",
    "---\n\nNote: this is prose between rules.\n\n---",
    "Oh, <sarcasm>great</sarcasm>. The <script> tag ends at </script> as ever.",
    "i walked along the river when the evening light was low\nand thought about the things that i had never let you know\nthe water kept on moving like it had somewhere to go",
    "Say \\<b>so\\</b> or &lt;b&gt;. The set {#a, #b} costs ${{x}}$.",
  ])("though it looks like markup: %j", (body) => {
    expect(tidyFile(body)).toMatchObject({ body, changes: [] });
  });
});
