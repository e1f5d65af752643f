import fc from "fast-check";
import { expect, test } from "vitest";

import { classifyLink } from "./link-target";

const HOME = "https://blog.example.net";

test.each([
  ["#%D0%98%D1%82%D0%BE%D0%B3%D0%B8", { kind: "heading", id: "итоги" }],
  ["#100%", { kind: "heading", id: "100%" }],
  ["/article/a1?comment=c#tea", { kind: "page", path: "/article/a1?comment=c#tea" }],
  ["http://Blog.example.net/u/anna", { kind: "page", path: "/u/anna" }],
  ["blog.example.net", { kind: "page", path: "/" }],
  ["example.org", { kind: "outside", url: "https://example.org" }],
  ["xn--e1afmkfd.xn--p1ai:8080/a.md", { kind: "outside", url: "https://xn--e1afmkfd.xn--p1ai:8080/a.md" }],
  ["//example.org/a", { kind: "outside", url: "https://example.org/a" }],
])("%s leads to %o", (href, target) => {
  expect(classifyLink(href, HOME)).toEqual(target);
});

test.each([`${HOME}.example.org/u/a`, `${HOME}@example.org/u/a`, `${HOME}/link?token=a`, "mailto:a@example.org"])(
  "%s opens outside",
  (url) => expect(classifyLink(url, HOME)).toEqual({ kind: "outside", url }),
);

test.each([
  "",
  "#",
  "https://",
  "https:///",
  "mailto:",
  "README.md",
  "a.html#b",
  "../a",
  "/2020/a",
  "ftp://a.org",
  "v1.2",
])("%j is no link", (href) => expect(classifyLink(href, HOME)).toEqual({ kind: "none" }));

test("only http, https and mailto open, and a page never names another host", () => {
  const unit = fc.constantFrom(
    HOME,
    "https://",
    "javascript:",
    "mailto:",
    "/",
    "\\",
    "/u/",
    "a.org",
    "#",
    "?",
    ":",
    "@",
  );
  const property = fc.property(fc.string({ unit, maxLength: 6 }), (href) => {
    const target = classifyLink(href, HOME);
    if (target.kind === "outside") expect(target.url).toMatch(/^(https?:\/\/|mailto:)./);
    if (target.kind === "page") expect(new URL(target.path, HOME).origin).toBe(HOME);
  });
  fc.assert(property, { seed: 20_260_110, numRuns: 5000 });
});
