import fc from "fast-check";
import { expect, test } from "vitest";

import { directionOf, isolateDirection } from "./text-direction";

test("a text has the direction of its first letter, names and addresses aside", () => {
  const rightToLeft = ["שלום, world", "12. «مرحبا»", "@anna سلام", "https://a.org عالی", "\u200Fok", "𞤀𞤣"];
  expect(rightToLeft.filter((text) => directionOf(text) !== "rtl")).toEqual([]);
  expect(["Чай שלום", "", "42", "\u202Eabc", "😀"].filter((text) => directionOf(text) !== "ltr")).toEqual([]);
});

test("a text that can turn nothing is left as it is", () => {
  expect(isolateDirection("Чай, tea 😀")).toBe("Чай, tea 😀");
});

test("whatever marks a text has, each of its lines is one isolate that ends with it", () => {
  const unit = fc.constantFrom("a", "א", "\n", "\u202E", "\u202C", "\u2066", "\u2067", "\u2068", "\u2069");
  const property = fc.property(fc.string({ unit }), (typed) => {
    for (const line of isolateDirection(`${typed}\u202E`).split("\n").filter(Boolean)) {
      let depth = 0;
      const depths = [...line].map((mark) => (depth += mark === "\u2069" ? -1 : Number(/[\u2066-\u2068]/.test(mark))));
      expect(depths.indexOf(0)).toBe(depths.length - 1);
    }
  });
  fc.assert(property, { seed: 20_260_110, numRuns: 2000 });
});
