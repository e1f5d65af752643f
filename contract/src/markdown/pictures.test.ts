import { expect, test } from "vitest";

import { picturePathsIn } from "./index";

test("pictures are found in every place that shows one, each once", () => {
  const body =
    "![a](/media/a)\n\n> - [![b](/media/b)](https://example.org)\n\n| h |\n| - |\n| ![c][c] ![a](/media/a) |\n\n[c]: /media/c";
  expect(picturePathsIn(body)).toEqual(["/media/a", "/media/b", "/media/c"]);
});

test("code, links, HTML and other hosts show no picture", () => {
  const body =
    '`![a](/media/a)`\n\n    ![b](/media/b)\n\n[c](/media/c) <img src="/media/d"> ![e](https://example.org/media/e)';
  expect(picturePathsIn(body)).toEqual([]);
});

test("what reads as a footnote shows the pictures that it showed as plain markdown", () => {
  const body = "![a][^1] ![b[^2]](/media/b)\n\n[^1]: /media/a\n\n[^2]: Used\n\n[^3]: Unused ![c](/media/c)";
  expect(picturePathsIn(body)).toEqual(["/media/a", "/media/b", "/media/c"]);
});
