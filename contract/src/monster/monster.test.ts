import { createHash } from "node:crypto";

import * as fc from "fast-check";
import { expect, test } from "vitest";

import { drawMonster } from "./draw-monster";
import { TRAIT_CHOICES, traitsOf } from "./traits";

const seeds = Array.from({ length: 3000 }, (_, number) => `seed-${number}`);

test("there are over 10^12 monsters, every trait's values occur, and neighbours differ", () => {
  expect(Object.values(TRAIT_CHOICES).reduce((product, choices) => product * choices)).toBeGreaterThan(1e12);
  const drawn = seeds.map(traitsOf);
  for (const [trait, choices] of Object.entries(TRAIT_CHOICES)) {
    expect(new Set(drawn.map((traits) => traits[trait])).size).toBe(choices);
  }
  expect(new Set(seeds.map(drawMonster)).size).toBe(seeds.length);
});

test("any seed gives a whole drawing", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (seed) => !/undefined|NaN/.test(drawMonster(seed))),
    { seed: 1 },
  );
});

test("nobody's monster changes between releases", () => {
  const traits = JSON.stringify(seeds.map(traitsOf));
  expect(createHash("sha256").update(traits).digest("hex").slice(0, 16)).toBe("1ff4aab1593873dc");
});
