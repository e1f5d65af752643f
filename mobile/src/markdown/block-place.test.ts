import { splitIntoBlocks } from "@tenvotes/contract/markdown";
import * as fc from "fast-check";

import { findPlace, placeIn } from "./block-place";

const blocksOf = (paragraphs: string[]) => splitIntoBlocks(paragraphs.join("\n\n"));
const TEXT = ["One.", "Two.", "Three.", "Four.", "Five."];

test.each([
  ["nothing changes", TEXT, 2, 0.5],
  ["paragraphs are added above", ["New.", "Newer.", ...TEXT], 4, 0.5],
  ["it is rewritten, under a new one", ["New.", "One.", "Two.", "Drei.", "Four.", "Five."], 3, 0],
  ["it is deleted", ["One.", "Two.", "Four.", "Five."], 2, 0],
  ["it is rewritten, and all above it is deleted", ["Drei.", "Four.", "Five."], 0, 0],
  ["all is rewritten", ["A.", "B.", "C.", "D."], 2, 0],
])("the third paragraph is found when %s", (_edit, edited, block, depth) => {
  expect(findPlace(blocksOf(edited), placeIn(blocksOf(TEXT), 2, 0.5))).toMatchObject({ block, depth });
});

test("a text that no longer reaches a place has none", () => {
  expect(findPlace(blocksOf(["Withdrawn."]), placeIn(blocksOf(TEXT), 2, 0.5))).toBeNull();
});

test("in any text, however repetitive, a place stays where it is, and after any edit it is inside the text", () => {
  const text = fc.array(fc.constantFrom("Same.", "---", "# Head", "> Quote", "Иное."), { minLength: 1 }).map(blocksOf);
  fc.assert(
    fc.property(text, text, fc.nat(), (blocks, edited, number) => {
      const place = placeIn(blocks, number % blocks.length, 0.25);
      expect(findPlace(blocks, place)).toEqual(place);
      expect(edited[findPlace(edited, place)?.block ?? 0]).toBeDefined();
    }),
    { seed: 1 },
  );
});
