import { articleParser } from "@tenvotes/contract/markdown";
import * as fc from "fast-check";

import { continueBlock } from "./continue-block";
import { addressSplices, insertPicture, removePicture, uploadIdsIn } from "./picture-marks";
import { applySplices, spliceBetween, type SelectedText } from "./splices";
import { TOOLS, type Tool } from "./tools";

const SEEDED = { seed: 20270106, numRuns: 500 };
const ALL_TOOLS = Object.keys(TOOLS) as Tool[];

/** `‹` and `›` stand for the ends of the selection, and `¦` for a caret. */
function read(marked: string): SelectedText {
  const text = marked.replace("¦", "‹›");
  return { text: text.replace(/[‹›]/g, ""), selection: { start: text.indexOf("‹"), end: text.indexOf("›") - 1 } };
}

function show({ text, selection: { start, end } }: SelectedText) {
  return `${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`.replace("‹›", "¦");
}

function selectedIn(pieces: string[]) {
  return fc.tuple(fc.array(fc.constantFrom(...pieces), { maxLength: 14 }), fc.nat(), fc.nat()).map(([parts, a, b]) => {
    const offsets = [a, b].map((n) => parts.slice(0, n % (parts.length + 1)).join("").length);
    return { text: parts.join(""), selection: { start: Math.min(...offsets), end: Math.max(...offsets) } };
  });
}

const PROSE = ["tea", "чай", "𝒜", " ", " ", "\n", "\n\n"];
const prose = selectedIn(PROSE);
const markdown = selectedIn([...PROSE, "*", "**", "`", "```", "\n```\n", "> ", "- ", "## ", "[", "](", ")", "!"]);

describe("the toolbar", () => {
  test.each<[Tool, string, string]>([
    ["bold", "a ‹word› b", "a **‹word›** b"],
    ["bold", "a‹ word ›b", "a **‹word›** b"],
    ["bold", "a **‹word›** b", "a ‹word› b"],
    ["bold", "a ‹**word**› b", "a ‹word› b"],
    ["bold", "a **wo¦rd** b", "a wo¦rd b"],
    ["bold", "a ¦b", "a **¦**b"],
    ["bold", "a **¦**b", "a ¦b"],
    ["bold", "a **word¦** b", "a **word**¦ b"],
    ["bold", "a **word ¦**", "a **word** ¦"],
    ["bold", "‹- one\n\n## two›", "- **‹one**\n\n## **two›**"],
    ["italic", "**‹word›**", "***‹word›***"],
    ["italic", "***‹word›***", "**‹word›**"],
    ["bold", "***‹word›***", "*‹word›*"],
    ["heading", "one\ntw¦o", "one\n## tw¦o"],
    ["heading", "### tw¦o", "tw¦o"],
    ["heading", "¦", "## ¦"],
    ["heading", "> tw¦o", "> ## tw¦o"],
    ["quote", "‹one\n\ntwo\n›three", "> ‹one\n> \n> two\n›three"],
    ["quote", "> o‹ne\n>\n> t›wo", "o‹ne\n\nt›wo"],
    ["list", "‹one\n- two\n\nthree›", "- ‹one\n- two\n\n- three›"],
    ["list", "‹1. one\n  * two›", "‹one\n  two›"],
    ["code", "run ‹ls› now", "run `‹ls›` now"],
    ["code", "run `‹ls›` now", "run ‹ls› now"],
    ["code", "‹a\nb›", "```\n‹a\nb›\n```"],
    ["code", "‹```js\na\n```›", "‹a›"],
    ["code", "text\n¦", "text\n```\n¦\n```"],
    ["code", "```\na\n```\n‹b›\n```\nc\n```", "```\na\n```\n`‹b›`\n```\nc\n```"],
    ["link", "see ‹this› page", "see [this](‹https://›) page"],
    ["link", "‹https://example.org/a›", "[¦](https://example.org/a)"],
    ["link", "see ¦", "see [¦](https://)"],
    ["link", "see [th¦is](https://example.org/a_(b)) page", "see ‹this› page"],
    ["link", "![a c¦at](/media/cat)", "![a c¦at](/media/cat)"],
  ])("%s turns %j into %j", (tool, before, after) => {
    expect(show(TOOLS[tool](read(before)))).toBe(after);
  });

  test.each(ALL_TOOLS)("%s pressed twice gives plain text back", (tool) => {
    fc.assert(
      fc.property(prose, (selected) => {
        expect(TOOLS[tool](TOOLS[tool](selected)).text).toBe(selected.text);
      }),
      SEEDED,
    );
  });

  test.each(ALL_TOOLS)("%s loses no letter of any markdown, and selects within the text", (tool) => {
    const letters = (text: string) => text.replace("https://", "").replace(/\P{L}/gu, "");
    fc.assert(
      fc.property(markdown, (selected) => {
        // Taking a link off is meant to drop its address.
        fc.pre(tool !== "link" || !/\]\(.*\)/.test(selected.text));
        const { text, selection } = TOOLS[tool](selected);
        expect(letters(text)).toBe(letters(selected.text));
        expect([0, selection.start, selection.end, text.length].sort((a, b) => a - b)).toEqual([
          0,
          selection.start,
          selection.end,
          text.length,
        ]);
      }),
      SEEDED,
    );
  });

  test.each([
    ["bold", "<strong>"],
    ["italic", "<em>"],
  ] as const)("%s on any words renders as %s with no star left over", (tool, tag) => {
    fc.assert(
      fc.property(prose, ({ text, selection }) => {
        fc.pre(text.slice(selection.start, selection.end).trim() !== "" && !/^ {4}/m.test(text));
        const html = articleParser.render(TOOLS[tool]({ text, selection }).text);
        expect(html).toContain(tag);
        expect(html).not.toContain("*");
      }),
      SEEDED,
    );
  });
});

test("the splice between two texts makes one from the other and splits no character", () => {
  const text = fc.string({ unit: fc.constantFrom("a", "😀", "😁", "🨀") });
  fc.assert(
    fc.property(text, text, (before, after) => {
      const splice = spliceBetween(before, after);
      expect(applySplices(read(`¦${before}`), [splice]).text).toBe(after);
      expect(splice.insert).not.toMatch(/\p{Surrogate}/u);
    }),
    SEEDED,
  );
});

describe("a picture's mark", () => {
  test("gets a paragraph of its own, after selected words", () => {
    expect(show(insertPicture(read("one¦"), "abcd1234"))).toBe("one\n\n![](upload:abcd1234)\n\n¦");
    expect(show(insertPicture(read("‹a cat›"), "abcd1234"))).toBe("a cat\n\n![](upload:abcd1234)\n\n¦");
  });

  test("leaves the words of its description, and those after a damaged mark, when it is removed", () => {
    expect(removePicture(read("![A sentence.](upload:abcd1234)\n\ntwo¦"), "abcd1234").text).toBe("A sentence.\n\ntwo");
    expect(removePicture(read("![](upload:abcd1234 more (words)¦"), "abcd1234").text).toBe(" more (words)");
  });

  test("takes its address while the caret stays between the same letters", () => {
    const selected = read("![](upload:abcd1234)\n\nty¦ping ![](upload:zzzz0000)");
    const splices = addressSplices(selected.text, (id) => (id === "abcd1234" ? "/media/a-long-name.webp" : null));
    expect(show(applySplices(selected, splices))).toBe("![](/media/a-long-name.webp)\n\nty¦ping ![](upload:zzzz0000)");
  });

  test.each(["![](upload:abcd1234)", '![](upload:abcd1234 "title")', "](upload:abcd1234)"])(
    "%s can be removed",
    (mark) => {
      expect(uploadIdsIn(mark)).toEqual(["abcd1234"]);
      expect(show(removePicture(read(`one\n\n${mark}\n\ntw¦o`), "abcd1234"))).toBe("one\n\ntw¦o");
    },
  );
});

describe("Enter", () => {
  function enter(marked: string) {
    return show(continueBlock(read(marked.replace("¦", "\n¦"))));
  }

  test.each([
    ["- tea¦", "- tea\n- ¦"],
    ["* tea¦ and roofs", "* tea\n* ¦ and roofs"],
    ["9. tea¦\n\nafter", "9. tea\n10. ¦\n\nafter"],
    ["- a\n  1) b¦", "- a\n  1) b\n  2) ¦"],
    ["- [x] done¦", "- [x] done\n- [ ] ¦"],
    ["> said¦", "> said\n> ¦"],
    ["> > - said¦", "> > - said\n> > - ¦"],
    ["- tea\n- ¦", "- tea\n\n¦"],
    ["- [x] done\n- [ ] ¦", "- [x] done\n\n¦"],
    ["> said\n> ¦", "> said\n\n¦"],
    ["> - a\n> - ¦", "> - a\n>\n> ¦"],
  ])("turns %j into %j", (before, after) => expect(enter(before)).toBe(after));

  test.each(["plain¦", "-5 degrees¦", "**bold**¦", "* * *¦", "¦- tea", "- tea\n¦", "```\n- code¦", "~~~\n> code¦"])(
    "is only a line break in %j",
    (before) => expect(enter(before)).toBe(before.replace("¦", "\n¦")),
  );

  test("never takes a letter away", () => {
    const pieces = ["- ", "> ", "1. ", "[ ] ", "\n", " ", "чай", "tea", "```"];
    fc.assert(
      fc.property(selectedIn(pieces), ({ text, selection: { end } }) => {
        const letters = (words) => words.replace(/\P{L}/gu, "");
        expect(letters(enter(`${text.slice(0, end)}¦${text.slice(end)}`))).toBe(letters(text));
      }),
      SEEDED,
    );
  });
});
