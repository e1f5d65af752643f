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
  let draft = tidyOnce({ ...input, body }, frontMatter, report);
  for (let round = 1, changes = 0; round < MOST_ROUNDS && report.total() > changes; round++) {
    changes = report.total();
    const rest = readFrontMatter(draft.body);
    draft = tidyOnce({ ...draft, body: rest.body }, rest.frontMatter, report);
  }
  return { ...draft, changes: report.changes(), problems: report.problems(), frontMatter };
}

function tidyOnce(input: TidyInput, frontMatter: FrontMatter, report: Report): Pick<TidyResult, keyof TidyInput> {
  const generated = frontMatter.status !== "none";
  // Broken front matter is set aside as it is, for the writer to mend.
  const kept = frontMatter.status === "broken" ? frontMatter.source : "";
  let body = input.body.slice(kept.length);
  if (frontMatter.status === "broken") report.problem("broken_front_matter", `${frontMatter.line}`);
  if (frontMatter.status === "read") {
    report.change("front_matter");
    body = body.replace(/^(?:[ \t]*\n)+/, "");
  }
  body = convertMarkup(body, { report, frontMatter, generated });
  body = convertBookIndents(body, report);
  body = unwrapLines(body, generated, report);

  const titled = takeWrittenTitle({ title: input.title, body }, fieldValues(frontMatter, "title")[0] ?? "", report);
  const text = kept ? { title: input.title, body: kept + body } : takeTitleHeading(titled, report);
  return { ...text, tags: addTags(input.tags, writtenTags(frontMatter), report) };
}
