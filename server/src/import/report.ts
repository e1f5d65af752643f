type Lines = Map<string, string>;

/** File names and samples are the blog's text, which must not command the terminal. */
function printable(text: string): string {
  return text.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, " ");
}

function section(heading: string, lines: Lines): string[] {
  const sorted = [...lines].sort(([one], [other]) => one.localeCompare(other, "en"));
  return lines.size === 0 ? [] : [heading, ...sorted.map(([path, why]) => printable(`  ${path}: ${why}`)), ""];
}

const NO_SITE = "The blog's old address is not known. If it had one, --site=<address> keeps the links that use it.";

/** What became of each file. */
export class Report {
  imported = 0;
  /** Imported by an earlier run, and as they were then. */
  present = 0;
  lacksSite = false;
  readonly changed: Lines = new Map();
  readonly skipped: Lines = new Map();

  add(path: string, notes: string[]): void {
    this.imported++;
    if (notes.length > 0) this.changed.set(path, [...new Set(notes)].join("; "));
  }

  skip(path: string, reason: string): void {
    this.skipped.set(path, reason);
  }

  toString(): string {
    const { imported, present, changed, skipped } = this;
    const totals = `${imported} imported (${changed.size} changed), ${present} already there, ${skipped.size} skipped.`;
    const hint = this.lacksSite ? [NO_SITE] : [];
    return [...section("Changed:", changed), ...section("Skipped:", skipped), ...hint, totals].join("\n");
  }
}
