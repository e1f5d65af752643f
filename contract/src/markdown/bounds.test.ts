import fc from "fast-check";
import { expect, test } from "vitest";

import { HEAVIEST_ARTICLE, HEAVIEST_BLOCK, picturePathsIn, plainText, splitIntoBlocks } from "./index";
import { DENSE_ARTICLES, HOSTILE_ARTICLES } from "./testing/hard-articles";

test.each(Object.entries(DENSE_ARTICLES))("a full-length article of %s meets no bound", (_name, body) => {
  expect(splitIntoBlocks(body).filter((block) => "source" in block).length).toBe(0);
});

test.each(Object.entries(HOSTILE_ARTICLES))("%s: the text and pictures around them are kept", (_name, middle) => {
  const body = `[r]: /media/c\n\n*Start* ![a](/media/a)\n\nNext\n\n${middle}\n\nFinis ![b](/media/b) ![c][r]`;
  const blocks = splitIntoBlocks(body);
  expect(plainText(blocks)).toMatch(/^Start\nNext[^]*Finis/);
  expect(picturePathsIn(body).sort()).toEqual(["/media/a", "/media/b", "/media/c"]);
  expect(splitIntoBlocks(body).map(({ weight }) => weight)).toEqual(blocks.map(({ weight }) => weight));
});

test("deep quotes with lazy lines stop the parser, and stay as typed", () => {
  const body = HOSTILE_ARTICLES["deep quotes with lazy lines"];
  expect(splitIntoBlocks(body)).toEqual([{ source: body, picturePaths: [], weight: 1 }]);
});

test("whatever is repeated up to the limit, the drawing is bounded and the end is kept", () => {
  const marks = "# ,> ,- ,1. ,  ,\n,\n\n,*,~~,`,|,|-|\n,[,![,](https://a.org),[^a],[^a]: ,www.a.org ,\\,word".split(
    ",",
  );
  const pieces = fc.array(fc.constantFrom(...marks), { maxLength: 12 }).map((parts) => parts.join(""));
  const property = fc.property(pieces, (piece) => {
    const blocks = splitIntoBlocks(`${piece.repeat(49_000 / (piece.length + 1))}\n\nFinis`);
    expect(blocks.reduce((sum, { weight }) => sum + weight, 0)).toBeLessThanOrEqual(HEAVIEST_ARTICLE + HEAVIEST_BLOCK);
    expect(plainText(blocks).includes("Finis")).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
}, 30_000);
