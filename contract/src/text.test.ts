import fc from "fast-check";
import { expect, test } from "vitest";

import { newArticleSchema, newCommentSchema } from "./index";
import { cleanSingleLine, cleanText, cleanTrimmedText, countCodePoints, isBlankText } from "./text";

const SEEDED = { seed: 20_260_110, numRuns: 3000 };
const text = fc.string({ unit: fc.constantFrom("a", "я", "😀", "\uD83D", "\uDE00", "\r", "\n", " ", "\uFEFF") });

test("length counts code points", () => {
  fc.assert(
    fc.property(text, (typed) => countCodePoints(typed) === [...typed].length),
    SEEDED,
  );
});

test.each([cleanText, cleanTrimmedText, cleanSingleLine])("%o gives final text that UTF-8 holds", (clean) => {
  const property = fc.property(text, (typed) => {
    const cleaned = clean(typed);
    expect(clean(cleaned)).toBe(cleaned);
    expect(Buffer.from(cleaned).toString()).toBe(cleaned);
    expect(cleaned).not.toContain("\r");
  });
  fc.assert(property, SEEDED);
});

test("a body keeps its spaces and blank lines, while a title becomes one line", () => {
  expect(cleanText("\uFEFF    a  \r\n\r\nb\r")).toBe("    a  \n\nb\n");
  expect(cleanSingleLine(" a\r\n\r\nb ")).toBe("a b");
});

test("a text of invisible characters is empty", () => {
  const invisible = ["\u200B", "\u2800 \u3164", "\u202E\u00AD\uFE0F", "\u{E0041}\u115F", "\u0007\u00A0"];
  expect(invisible.filter((typed) => !isBlankText(typed))).toEqual([]);
  expect(["\u200Ba", "⠁", "❤️", "."].filter(isBlankText)).toEqual([]);
  expect(newArticleSchema.safeParse({ title: "\u2800", body: "a" }).error.issues[0].message).toBe("title_empty");
  expect(newCommentSchema.shape.text.safeParse("\u200B").error.issues[0].message).toBe("comment_empty");
});
