export const CHANGE_KINDS = [
  "front_matter",
  "title",
  "tags",
  "title_heading",
  "html",
  "embeds",
  "hidden",
  "template_tags",
  "wrapped_lines",
  "indented_paragraphs",
] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

export const PROBLEM_KINDS = ["broken_front_matter", "tags_left_out", "dropped_markup", "kept_markup"] as const;
export type ProblemKind = (typeof PROBLEM_KINDS)[number];

export type TidyChange = { kind: ChangeKind; count: number };
export type TidyProblem = { kind: ProblemKind; count: number; samples: string[] };

const MOST_SAMPLES = 3;
const SAMPLE_LENGTH = 60;

/** Collects what one tidying changed, and what it could not convert. */
export class Report {
  private readonly counts = new Map<ChangeKind, number>();
  private readonly samples = new Map<ProblemKind, Set<string>>();

  change(kind: ChangeKind, count = 1): void {
    if (count > 0) this.counts.set(kind, (this.counts.get(kind) ?? 0) + count);
  }

  /** The same source counts once, however often it is met. */
  problem(kind: ProblemKind, source: string): void {
    this.samples.set(kind, (this.samples.get(kind) ?? new Set<string>()).add(source));
  }

  total(): number {
    return [...this.counts.values()].reduce((sum, count) => sum + count, 0);
  }

  changes(): TidyChange[] {
    return CHANGE_KINDS.map((kind) => ({ kind, count: this.counts.get(kind) ?? 0 })).filter(({ count }) => count > 0);
  }

  problems(): TidyProblem[] {
    return [...this.samples].map(([kind, sources]) => ({
      kind,
      count: sources.size,
      samples: [...sources].slice(0, MOST_SAMPLES).map(shorten),
    }));
  }
}

function shorten(source: string): string {
  const characters = [...source.replace(/\s+/g, " ")];
  return characters.slice(0, SAMPLE_LENGTH).join("") + (characters.length > SAMPLE_LENGTH ? "…" : "");
}
