import fc from "fast-check";
import { expect, test } from "vitest";

import { CODE_LANGUAGES, codeLanguageOf } from "../markdown";
import { createHighlighter } from "./highlight";

const SAMPLES = {
  c: ["int main() { return 0; }", "keyword", "return"],
  cpp: ["template <class T> T one();", "keyword", "template"],
  csharp: ["using System;", "keyword", "using"],
  css: ["a { margin: 4px; }", "name", "margin"],
  diff: ["-old\n+new", "inserted", "+new"],
  dockerfile: ["FROM node:20", "keyword", "FROM"],
  go: ["func main() {}", "keyword", "func"],
  haskell: ["main = pure () -- done", "comment", "-- done"],
  html: ['<a href="/">home</a>', "name", "href"],
  java: ["public class Tea {}", "keyword", "public class"],
  javascript: ["const a = <p>b</p>; // tag", "comment", "// tag"],
  json: ['{ "cups": 2 }', "literal", "2"],
  kotlin: ["fun main() {}", "keyword", "fun"],
  lua: ["local a = 1", "keyword", "local"],
  php: ["<?php echo $name; # greet", "name", "$name"],
  python: ['a = """one\ntwo"""', "string", '"""one\ntwo"""'],
  ruby: ["def pour\nend", "name", "pour"],
  rust: ["fn main() { let a: u8 = 1; }", "keyword", "let"],
  shell: ['echo "tea"', "string", '"tea"'],
  sql: ["SELECT 1", "keyword", "SELECT"],
  swift: ["guard let a else { return }", "keyword", "guard let"],
  toml: ['name = "tea"', "string", '"tea"'],
  typescript: ["let a: Array<number>;", "type", "number"],
  xml: ["<!-- note --><a/>", "comment", "<!-- note -->"],
  yaml: ["cups: 2 # small", "comment", "# small"],
};

test.each(CODE_LANGUAGES)("%s is coloured", (language) => {
  const [code, kind, text] = SAMPLES[language];
  const spans = createHighlighter()(code, language);
  expect(spans.map((span) => ({ ...span, text: span.text.trim() }))).toContainEqual({ kind, text });
});

test("a fence names its language by any usual name, and an unknown one stays plain", () => {
  const fences = ["JS", "rust,ignore", ' py title="a.py"', "c++", "tsx{1,3}", "", "text", "constructor"];
  expect(fences.map(codeLanguageOf).join()).toBe("javascript,rust,python,cpp,typescript,,,");
});

test("in any language, the spans join to exactly the code", () => {
  const unit = fc.constantFrom(..."(){}[]<>\"'`/\\*#$@:;,.=- \t\n\na1😀", "${", "/*", "def ", "<<A", "</a>");
  const property = fc.property(
    fc.constantFrom(...CODE_LANGUAGES),
    fc.string({ unit, size: "medium" }),
    (language, code) => {
      const spans = createHighlighter()(code, language);
      expect(spans.map(({ text }) => text).join("")).toBe(code);
    },
  );
  fc.assert(property, { seed: 20_260_110, numRuns: 3000 });
});

test("an overlong line stays plain, and so does what an article has past its allowance", () => {
  const highlight = createHighlighter();
  const longLine = "let a = 1; ".repeat(30);
  expect(highlight(longLine, "javascript")).toEqual([{ text: longLine, kind: null }]);
  const fences = Array.from({ length: 100 }, () => highlight("[1,2,3,4,5,6,7,8,9]\n".repeat(25), "json"));
  expect(fences[0]).toHaveLength(451);
  expect(fences.at(-1)).toHaveLength(1);
});
