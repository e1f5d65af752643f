import fc from "fast-check";
import { expect, test } from "vitest";

import { hasTagCharacters, normalizeTag, splitTagsField } from "./tags";

test("the tags field splits on commas and merges spellings of one tag", () => {
  expect(splitTagsField(`Ёлки, #ёлки,, ёлки , Node  JS,C#, ${"чай".normalize("NFD")},`)).toEqual([
    "ёлки",
    "node-js",
    "c#",
    "чай",
  ]);
});

test("a tag has letters of any script and a few signs, but not signs alone", () => {
  expect(["c++", "node.js", "हिन्दी", "中文", "3d"].filter((tag) => !hasTagCharacters(tag))).toEqual([]);
  expect(["++", "a/b", "a,b", "😀😀", "a\0"].filter(hasTagCharacters)).toEqual([]);
});

test("a normalised tag is final, and does not depend on how its letters were composed", () => {
  const awkward = fc.string({
    unit: fc.constantFrom("#", " ", "\u00A0", "İ", "Σ", "И", "J", "\u0306", "\u030C", "\u0323", "-"),
  });
  const property = fc.property(fc.oneof(awkward, fc.string({ unit: "grapheme" })), (typed) => {
    const tag = normalizeTag(typed);
    expect(normalizeTag(tag)).toBe(tag);
    expect(normalizeTag(typed.normalize("NFD"))).toBe(tag);
  });
  fc.assert(property, { seed: 20_260_110, numRuns: 5000 });
});
