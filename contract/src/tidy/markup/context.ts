import type { FrontMatter } from "../front-matter";
import type { Report } from "../report";
import type { Mask } from "./mask";

/** What the steps that convert markup share. */
export type Context = {
  mask: Mask;
  report: Report;
  frontMatter: FrontMatter;
  /** Whether the text is a site generator's file, in which anything that looks like markup is. */
  generated: boolean;
  /** Whether the writer used HTML, as against that which other markup becomes on its way. */
  hasHtml: boolean;
  /** The paths of what an MDX file imports, by name. */
  imports: Map<string, string>;
};

/** Reports markup by its source, with the code in it shown again. */
export function reportMarkup({ mask, report }: Context, kind: "dropped_markup" | "kept_markup", source: string): void {
  report.problem(kind, mask.restore(source));
}
