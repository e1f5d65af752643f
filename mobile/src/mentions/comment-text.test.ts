import { findMentions } from "@tenvotes/contract";
import * as fc from "fast-check";

import { splitComment } from "./comment-parts";
import { appendMention, insertMention } from "./insert-mention";

const PIECES = [
  "@",
  "@anna",
  "@ANNA",
  "@nobody",
  " ",
  "\n",
  "https://example.org/",
  "www.",
  "javascript:",
  "(",
  ")",
  "я",
  ".",
];
const texts = fc.array(fc.constantFrom(...PIECES), { maxLength: 12 }).map((pieces) => pieces.join(""));
const mentions = [{ id: "1", username: "Anna" }];

test("only people who exist and addresses that open are marked", () => {
  expect(splitComment({ text: "@anna, @nobody: www.example.org/@anna ftp://x.org", mentions })).toEqual([
    { text: "@anna", username: "Anna" },
    { text: ", @nobody: " },
    { text: "www.example.org/@anna", href: "https://www.example.org/@anna" },
    { text: " ftp://x.org" },
  ]);
});

test("the parts of any comment make up its text", () => {
  fc.assert(
    fc.property(texts, (text) => {
      const parts = splitComment({ text, mentions });
      expect(parts.map((part) => part.text).join("")).toBe(text);
      for (const { href } of parts) expect(href ?? "https://").toMatch(/^https?:\/\//);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a name added to any text is a mention, with the caret after it", () => {
  fc.assert(
    fc.property(texts, (text) => {
      const inserted = insertMention(text, { start: text.length, end: text.length }, "vera");
      expect(inserted.text.startsWith(text)).toBe(true);
      expect(findMentions(inserted.text).at(-1)).toMatchObject({ name: "vera", end: inserted.caret - 1 });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a reply keeps every name that was typed, and names its addressee once", () => {
  const namesIn = (text) => findMentions(text).map(({ name }) => name);
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...PIECES)), (pieces) => {
      const typed = pieces.join("");
      const { text } = appendMention(typed, "vera");
      expect(namesIn(text)).toEqual([...namesIn(typed), "vera"]);
      expect(appendMention(text, "vera").text).toBe(text);
    }),
    { seed: 1 },
  );
});
