import fc from "fast-check";
import { expect, test } from "vitest";

import { findUrls } from "./links";
import { findMentions, mentionAtCaret, mentionedNames } from "./mentions";

const SEEDED = { seed: 20_260_110, numRuns: 2000 };
const username = fc.stringMatching(/^[A-Za-z0-9_]{3,24}$/);
const PIECES = [
  "@",
  "@anna",
  "ab",
  "_",
  " ",
  "\n",
  "я",
  "中",
  "😀",
  "\u0301",
  ".",
  "/",
  "(",
  ")",
  "https://",
  "www.",
  "a.org/",
];
const tangle = fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 25 });

test.each([
  ["@ANNA, (@boris) and «@vera»!", ["anna", "boris", "vera"]],
  ["@anna @Anna @anna", ["anna"]],
  ["@anna's, @boris-like.@vera\n😀@gleb", ["anna", "boris", "vera", "gleb"]],
  ["你好@anna你好 こんにちは@boris สวัสดี@vera", ["anna", "boris", "vera"]],
  ["https://blog.example/post @anna", ["anna"]],
  ["ftp://blog.example/?u=@anna&next=https://blog.example", []],
  ["write to shop@anna.example", []],
  ["https://blog.example/@anna/post https://blog.example/?u=@anna blog.example/?u=@anna", []],
  ["привет@anna и\u0306@anna 𝒜@anna", []],
  ["_@anna @@anna /@anna !@anna #@anna $@anna %@anna &@anna *@anna", []],
  ["@anna@host @anna://x @annaя @annaé @anna\u0301", []],
  [`@ab @${"a".repeat(25)}`, []],
])("%j mentions %j", (text, names) => {
  expect(mentionedNames(text)).toEqual(names);
});

test("a name set apart by spaces is found whatever surrounds it", () => {
  const property = fc.property(tangle, username, tangle, (before, name, after) => {
    const start = before.length + 1;
    expect(findMentions(`${before} @${name} ${after}`)).toContainEqual({ start, end: start + name.length + 1, name });
  });
  fc.assert(property, SEEDED);
});

test("mentions are whole runs, in order, outside URLs, and the caret finds the same ones", () => {
  const property = fc.property(tangle, (text) => {
    let previousEnd = 0;
    for (const mention of findMentions(text)) {
      const { start, end, name } = mention;
      expect(start).toBeGreaterThanOrEqual(previousEnd);
      expect(/^@\w+/.exec(text.slice(start))[0]).toBe(`@${name}`);
      expect(findUrls(text).filter((url) => url.start < end && start < url.end)).toEqual([]);
      expect(mentionAtCaret(text, end)).toEqual(mention);
      previousEnd = end;
    }
  });
  fc.assert(property, SEEDED);
});

test("the caret finds a name that is still being typed", () => {
  expect(mentionAtCaret("hi @", 4)).toEqual({ start: 3, end: 4, name: "" });
  expect(mentionAtCaret("hi @an there", 5)).toEqual({ start: 3, end: 6, name: "an" });
  expect(mentionAtCaret("hi @an there", 3)).toBeNull();
  expect(mentionAtCaret("shop@an", 7)).toBeNull();
});
