import { TamaguiProvider } from "@tamagui/core";
import { render, screen } from "@testing-library/react-native";
import * as fc from "fast-check";

import "@/i18n";
import { tamagui } from "@/theme/tamagui";

import { ArticleBody } from "./article-body";

const PICTURE = {
  id: "1",
  width: 1200,
  height: 600,
  bytes: 1,
  originalUrl: "/media/o",
  displayUrl: "/media/d",
  isLarge: true,
};
const MARKS = [
  "# ",
  "> ",
  "- ",
  "1. ",
  "  ",
  "\n",
  "\n\n",
  "**",
  "*",
  "~~",
  "`",
  "```\n",
  "|",
  "|-|\n",
  "[",
  "](https://a.org)",
  "![](/media/d)",
  "![x](https://a.org/t.png)",
  "<b>",
  "\\",
  "&amp;",
  "word",
  "שלום",
  "[^1]",
  "\n[^1]: ",
  "[x] ",
];
const markdown = fc.array(fc.constantFrom(...MARKS), { maxLength: 25 }).map((marks) => marks.join(""));

function draw(body) {
  render(
    <TamaguiProvider config={tamagui} defaultTheme="dark">
      <ArticleBody body={body} pictures={[PICTURE]} />
    </TamaguiProvider>,
  );
}

/** A phone throws on text outside a Text, and cannot lay out a picture inside one. */
function misplaced(node, inText = false) {
  if (typeof node === "string") return inText ? [] : [node];
  if (inText && node.type !== "Text") return [node.type];
  return (node.children ?? []).flatMap((child) => misplaced(child, inText || node.type === "Text"));
}

test("raw HTML is text, an outside picture is a link, and only an upload is loaded", () => {
  draw("<b>bold</b> [run](javascript:x) [file](ftp://a.org) ![pixel](https://a.org/t.png) **![Mine](/media/d)**");
  expect(screen.getByText(/^<b>bold<\/b> \[run\]\(javascript:x\) file pixel/)).toBeOnTheScreen();
  expect(screen.getAllByRole("link")).toEqual([screen.getByRole("link", { name: "pixel" })]);
  expect(JSON.stringify(screen.toJSON()).match(/"uri":"[^"]+"/g)).toEqual(['"uri":"http://stand-in/media/d"']);
});

test("an ordered list counts from its first number", () => {
  draw("7. seven\n1. eight");
  expect(screen.getByText("8.")).toBeOnTheScreen();
});

test("any mix of marks draws, as a phone needs it and without a complaint", () => {
  const complaints = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];
  fc.assert(
    fc.property(markdown, (body) => {
      draw(body);
      expect([screen.toJSON()].flat().flatMap((root) => misplaced(root))).toEqual([]);
      screen.unmount();
    }),
    { seed: 1, numRuns: 200 },
  );
  expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
