import MarkdownIt from "markdown-it";

import { bareLinks } from "./bare-links";
import { bounds } from "./bounds";
import { cellAlignment } from "./cell-alignment";
import { directions } from "./directions";
import { footnotes } from "./footnotes";
import { headingIds } from "./heading-ids";
import { noBreakSpaces } from "./no-break-spaces";
import { tasks } from "./tasks";

/**
 * CommonMark with tables, strikethrough, footnotes, task lists and bare links. One Enter is a line break, and raw HTML
 * stays text. To show an article, use `splitIntoBlocks`, which keeps what is past the bounds.
 */
export const articleParser = new MarkdownIt({ html: false, linkify: true, breaks: true })
  .use(bounds)
  .use(noBreakSpaces)
  .use(bareLinks)
  .use(footnotes)
  .use(tasks)
  .use(cellAlignment)
  .use(headingIds)
  .use(directions);
