import * as fc from "fast-check";

import { rowsAround, rowsInView } from "./row-range";

const SCREEN = 700;
const lists = fc.array(fc.integer({ min: 40, max: 4000 }), { minLength: 1, maxLength: 60 });

function sum(heights) {
  return heights.reduce((total, height) => total + height, 0);
}

test("the rows around a pivot fill the screen wherever the list can", () => {
  fc.assert(
    fc.property(lists, fc.nat(), (heights, number) => {
      const pivot = number % heights.length;
      const { first, last } = rowsAround(heights, pivot, { above: 1, below: SCREEN }, SCREEN);
      expect(first).toBeLessThanOrEqual(Math.max(0, pivot - 1));
      expect(last).toBeGreaterThanOrEqual(pivot);
      expect(sum(heights.slice(first, last + 1))).toBeGreaterThanOrEqual(Math.min(SCREEN, sum(heights)));
    }),
    { seed: 1 },
  );
});

test("rows wholly on the screen are in view, and rows off it never", () => {
  fc.assert(
    fc.property(lists, fc.nat(), (heights, number) => {
      const topOf = (index) => 900 + sum(heights.slice(0, index));
      const offset = number % topOf(heights.length);
      const inView = rowsInView(heights.length, topOf, offset, SCREEN);
      heights.forEach((_, index) => {
        const [top, bottom] = [topOf(index) - offset, topOf(index + 1) - offset];
        if ((top >= 0 && bottom <= SCREEN) || (top <= 0 && bottom >= SCREEN)) expect(inView).toContain(index);
        if (bottom <= 10 || top >= SCREEN - 10) expect(inView).not.toContain(index);
      });
    }),
    { seed: 1 },
  );
});
