import fc from "fast-check";
import { expect, test, vi } from "vitest";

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

test("a space before # begins another tag", () => {
  expect(splitTagsField("#tea  #roofs, c# #old town")).toEqual(["tea", "roofs", "c#", "old-town"]);
});

test("a joiner belongs in a tag only between letters", () => {
  expect(["برنامه\u200Cنویسی", "क्\u200Dष"].filter((tag) => !hasTagCharacters(tag))).toEqual([]);
  expect(["\u200Cab", "ab\u200D", "a\u200C\u200Cb", "1\u200C2"].filter(hasTagCharacters)).toEqual([]);
});

test("a tag far too long is never composed", () => {
  const normalize = vi.spyOn(String.prototype, "normalize");
  normalizeTag(`a${"\u0301\u0323".repeat(500)}`);
  expect(normalize).not.toHaveBeenCalled();
  normalize.mockRestore();
});
