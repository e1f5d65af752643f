import fc from "fast-check";
import { expect, test } from "vitest";

import { findUrls } from "./links";

test.each([
  ["See https://example.org/a?b=1.", "https://example.org/a?b=1"],
  ["(https://example.org/wiki/Tea_(drink))", "https://example.org/wiki/Tea_(drink)"],
  ["«https://пример.рф/чай»", "https://пример.рф/чай"],
  ["wait...https://example.org", "https://example.org"],
  ["www.example.org, too", "https://www.example.org"],
  ["mailto:anna@example.org!", "mailto:anna@example.org"],
  ["http://[::1]/a?b[]", "http://[::1]/a?b[]"],
  ["[https://example.org]", "https://example.org"],
  ["javascript://alert(1)", null],
  ["file:///notes.txt", null],
])("%s opens %s", (text, href) => {
  expect(findUrls(text).map((url) => url.href)).toEqual([href]);
});

test("URLs are in order, hold no space, and open only as http, https or mailto with something after it", () => {
  const pieces = [
    "https://",
    "HTTP://",
    "ftp://",
    "javascript:",
    "mailto:",
    "www.",
    "a.org/",
    "x",
    ".",
    "(",
    ")",
    "]",
    " ",
    "я",
    "!",
  ];
  const property = fc.property(fc.string({ unit: fc.constantFrom(...pieces), maxLength: 15 }), (text) => {
    let previousEnd = 0;
    for (const { start, end, href } of findUrls(text)) {
      expect(start).toBeGreaterThanOrEqual(previousEnd);
      expect(text.slice(start, end)).toMatch(/^\S+$/);
      if (href !== null) expect(href).toMatch(/^(https?:\/\/|mailto:)./i);
      if (href !== null) expect(href.endsWith(text.slice(start, end))).toBe(true);
      previousEnd = end;
    }
  });
  fc.assert(property, { seed: 20_260_110, numRuns: 5000 });
});
