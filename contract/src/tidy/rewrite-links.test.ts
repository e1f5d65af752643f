import fc from "fast-check";
import { expect, test } from "vitest";

import { articleParser } from "../markdown";
import { listLinks, rewriteLinks } from "./rewrite-links";

test("destinations change, inline and by reference, and nothing else does", () => {
  const body = (a) =>
    `[x]( ${a} "t" ) [![y](<${a}>)](${a})\n\n> | h |\n> |-|\n> | ![z][R] |\n\n[r]:\n  ${a} 't'\n[unused]: a\n\n` +
    "`[c](a)` \\[d](a) a\n\n    [e](a)\n\n~~~\n[f](a)\n~~~";
  expect(rewriteLinks(body("a"), () => "b c")).toBe(body("b%20c"));
});

test("a picture can leave only its alt text", () => {
  const body = "[![A *cat*](a.png)](big) ![Dog][d] ![d]\n\n[d]: d.png";
  expect(rewriteLinks(body, ({ kind }) => (kind === "picture" ? null : undefined))).toBe(
    "[A *cat*](big) Dog d\n\n[d]: d.png",
  );
});

const PIECES = [
  "[",
  "![",
  "]",
  "](a)",
  "](<a> 't')",
  "](",
  ")",
  "[r]",
  "][r]",
  "`[x](a)`",
  "``]`](a)``",
  "`",
  "``",
  "\\",
  "x",
  " ",
  "\n",
  "\n\n",
];
const BLOCKS = ["\n\n[r]: a\n\n", "\n> ", "\n- ", "\n    ", "\n```\n", "\n# "];
const bodies = fc
  .array(fc.constantFrom(...PIECES, ...BLOCKS), { maxLength: 25, size: "max" })
  .map((parts) => parts.join(""));

function shown(body, address) {
  const inside = (tokens) => tokens.flatMap((token) => [token, ...inside(token.children ?? [])]);
  return inside(articleParser.parse(body, {})).filter(
    (token) => (token.attrGet("href") ?? token.attrGet("src")) === address,
  );
}

test("exactly the links that the article shows are rewritten, and rewriting back gives the same bytes", () => {
  fc.assert(
    fc.property(bodies, (body) => {
      const moved = rewriteLinks(body, ({ destination }) => (destination === "a" ? "b" : undefined));
      expect(shown(moved, "a")).toEqual([]);
      expect(listLinks(moved).filter(({ destination }) => destination === "b")).toHaveLength(shown(body, "a").length);
      expect(rewriteLinks(moved, ({ destination }) => (destination === "b" ? "a" : undefined))).toBe(body);
    }),
    { seed: 12, numRuns: 1000 },
  );
});
