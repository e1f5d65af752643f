import type { ChangeKind, ProblemKind, TidyResult } from "@tenvotes/contract/tidy";

/** Front matter becoming a title and tags is what importing means, and is not worth a line. */
const CHANGES: Record<ChangeKind, string | null> = {
  front_matter: null,
  title: null,
  tags: null,
  title_heading: "a heading that repeated the title removed",
  html: "HTML made markdown",
  embeds: "embeds made links",
  hidden: "scripts, styles or comments removed",
  template_tags: "template tags converted",
  wrapped_lines: "wrapped paragraphs joined",
  indented_paragraphs: "indented paragraphs set flush",
};

const PROBLEMS: Record<ProblemKind, string> = {
  broken_front_matter: "broken front matter left, at line",
  tags_left_out: "tags left out",
  dropped_markup: "markup that markdown cannot show removed",
  kept_markup: "markup left as text",
};

export function tidyNotes({ changes, problems }: TidyResult): string[] {
  return [
    ...changes.flatMap(({ kind, count }) => (CHANGES[kind] ? `${CHANGES[kind]} (${count})` : [])),
    ...problems.map(({ kind, count, samples }) => {
      const more = count > samples.length ? ` and ${count - samples.length} more` : "";
      return `${PROBLEMS[kind]}: ${samples.join(", ")}${more}`;
    }),
  ];
}
