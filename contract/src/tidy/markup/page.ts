import { continuation, isBlank, LINE_PREFIX } from "./line-start";

/** The lines so far. It leaves one empty line between blocks, and none where a line went away. */
export class Page {
  readonly lines: string[] = [];
  /** Whether the next line has to follow an empty one, or follows one that went away. */
  pending: "gap" | "removal" | undefined;
  /** The marker of a list item whose first line went away. */
  private marker = "";

  add(prefix: string, text: string): void {
    if (this.pending === "gap" && !this.endsBlank()) this.lines.push(continuation(prefix).trimEnd());
    const indent = continuation(this.marker);
    const line = (prefix.startsWith(indent) ? this.marker + prefix.slice(indent.length) : prefix) + text;
    this.lines.push(text === "" ? line.trimEnd() : line);
    this.pending = undefined;
    this.marker = "";
  }

  addBlank(line: string): void {
    if (!this.pending) this.lines.push(line);
    else if (!this.endsBlank()) this.lines.push(line.trimEnd());
    // An empty line that ends a quote is not the same as one inside it.
    else if (this.lines.length > 0 && line.trimEnd().length < (this.lines.at(-1)?.trimEnd().length ?? 0)) {
      this.lines[this.lines.length - 1] = line.trimEnd();
    }
  }

  /** The next item of a list needs no empty line before it. */
  startItem(): void {
    if (this.pending === "gap" && LINE_PREFIX.exec(this.lines.at(-1) ?? "")?.[0]) this.pending = undefined;
  }

  keepMarker(prefix: string): void {
    this.marker += prefix.slice(this.marker.length);
  }

  private endsBlank(): boolean {
    return isBlank(this.lines.at(-1) ?? "");
  }
}
