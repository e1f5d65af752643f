/** Repeats a piece up to about this many characters. */
function fill(piece: string, length = 49_500): string {
  return piece.repeat(length / [...piece].length);
}

/** The most markup that real writing has, at the full length of an article. */
export const DENSE_ARTICLES = {
  links: fill("- [A tool](https://example.org/anna/a-tool) - Does one thing.\n"),
  "bare links": fill(
    "The notes are at https://example.org/notes/1234, and a longer story of how they came to be is at www.example.org/tea.\n\n",
  ),
  "one table": `| Year | Town | Rain | Sun |\n|-|-|-|-|\n${fill("| 2020 | **Ярославль** | 612.5 mm | 1,704 hours |\n")}`,
  "short verse": fill("The tea is cold,\nthe roof is wet,\nand *so* am I.\n\n"),
  dialogue: fill("— Yes?\n\n— No, not yet.\n\n"),
  "a quoted thread": fill("> > > Is it ready?\n> > Not *yet*, I fear.\n> Tomorrow, then.\n\n"),
  "an outline": fill("- The next chapter\n  - Its opening section\n    - [ ] A point that is still to be made in it\n"),
  footnotes: Array.from(
    { length: 600 },
    (_, n) => `A claim that needs it.[^${n}]\n\n[^${n}]: A source, *page* ${n}.\n\n`,
  ).join(""),
};

/** The slowest kinds that a search over generated texts found. */
export const HOSTILE_ARTICLES = {
  "deep quotes with lazy lines": `${">".repeat(99)}a\n${fill("b\n")}`,
  "deep lists with lazy lines": `${"- ".repeat(49)}a\n${fill("b\n")}`,
  "quotes that each read to the end": fill("> # a\nb\n"),
  "opened images": fill("!["),
  "nested images": `${fill("![", 14_000)}a${fill("](a)", 28_000)}`,
  "nested labels": `[a]: b\n\n${fill(`${"[".repeat(99)}${"İ".repeat(500)}${"]".repeat(99)}`)}`,
  "unclosed addresses": fill("[a](b"),
  stars: fill("*a **b "),
  backticks: Array.from({ length: 310 }, (_, n) => "`".repeat(n)).join("a"),
  schemes: fill("http://"),
  "tiny links": fill("www.a.b http://я.я "),
  "a table with missing cells": `${fill("|a", 2000)}\n${fill("|-", 2000)}\n${fill("a\n", 45_000)}`,
  "a long reference": `[a]: https://a.org/${"😀".repeat(20_000)}\n\n${fill("[a]", 29_000)}`,
  "uses of one footnote": `[^a]: b\n\n${fill("[^a]")}`,
  "nested footnotes": fill("[^a]: "),
  "equal headings": fill("# a\n"),
  "tiny paragraphs": fill("א\n\n"),
};
