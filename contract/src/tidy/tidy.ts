import { fieldValues, writtenTags } from "./fields";
import { type FrontMatter, readFrontMatter } from "./front-matter";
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

export function tidy(input: TidyInput): TidyResult {
  const report = new Report();
  const { frontMatter, body } = readFrontMatter(input.body);
  const tags = addTags(input.tags, writtenTags(frontMatter), report);
  let text = { title: input.title, body };
  if (frontMatter.status === "broken") report.problem("broken_front_matter", `${frontMatter.line}`);
  if (frontMatter.status === "read") {
    report.change("front_matter");
    text = takeWrittenTitle(
      { ...text, body: body.replace(/^\n+/, "") },
      fieldValues(frontMatter, "title")[0] ?? "",
      report,
    );
  }
  if (frontMatter.status !== "broken") text = takeTitleHeading(text, report);
  return { ...text, tags, changes: report.changes(), problems: report.problems(), frontMatter };
}
