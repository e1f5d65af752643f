import { fieldValues, writtenTags } from "./fields";
import { type FrontMatter, readFrontMatter } from "./front-matter";
import { convertBookIndents } from "./lines/book-indents";
import { unwrapLines } from "./lines/unwrap";
import { convertMarkup } from "./markup/convert";
import { Report, type TidyChange, type TidyProblem } from "./report";
import { addTags } from "./tags";
import { takeTitleHeading, takeWrittenTitle } from "./title";

export type TidyInput = { title: string; body: string; tags: readonly string[] };

export type TidyResult = {
  title: string;
  body: string;
  tags: string[];
  /** Empty when there was nothing to tidy. */
  changes: TidyChange[];
  problems: TidyProblem[];
  frontMatter: FrontMatter;
};

/** One step can uncover work for another, as a removed tag does for the lines around it. Real posts need two rounds. */
const MOST_ROUNDS = 4;

/** Turns what other tools write into plain markdown. Text that needs no change stays to the byte. */
export function tidy(input: TidyInput): TidyResult {
  const report = new Report();
  const { frontMatter, body } = readFrontMatter(input.body);
  const tags = addTags(input.tags, writtenTags(frontMatter), report);
  const generated = frontMatter.status !== "none";
  // Broken front matter is set aside as it is, for the writer to mend.
  const kept = frontMatter.status === "broken" ? frontMatter.source : "";
  let text = { title: input.title, body: body.slice(kept.length) };

  if (frontMatter.status === "broken") report.problem("broken_front_matter", `${frontMatter.line}`);
  if (frontMatter.status === "read") {
    report.change("front_matter");
    text.body = text.body.replace(/^(?:[ \t]*\n)+/, "");
  }
  for (let round = 0, last; round < MOST_ROUNDS && text.body !== last; round++) {
    last = text.body;
    text.body = convertMarkup(text.body, { report, frontMatter, generated });
    text.body = convertBookIndents(text.body, report);
    text.body = unwrapLines(text.body, generated, report);
    if (round === 0) text = takeWrittenTitle(text, fieldValues(frontMatter, "title")[0] ?? "", report);
    if (!kept) text = takeTitleHeading(text, report);
  }
  return { ...text, body: kept + text.body, tags, changes: report.changes(), problems: report.problems(), frontMatter };
}
