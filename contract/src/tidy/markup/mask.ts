// Unicode's noncharacters mark places in the text while it is converted. A text that has them itself is left alone.

/** Something was taken out here; a line with nothing else goes too. */
export const REMOVED = "\uFDD0";
export const LINE_BREAK = "\uFDD1";
/** What follows starts a new paragraph. */
export const PARAGRAPH_BREAK = "\uFDD2";
/** Ends a row of a markdown table, which has to stay on one line. */
export const TABLE_ROW = "\uFDD3";
/** Starts a hidden line of a code block. */
export const CODE_LINE = "\uFDD4";

export const RESERVED = /[\uFDD0-\uFDD7]/;
const HIDDEN = /[\uFDD4\uFDD5](\d+)\uFDD7/g;
const BLOCK = /\uFDD6(\d+)\uFDD7/g;

/** Keeps code, and markdown that is finished, out of the way of the later steps. */
export class Mask {
  private readonly texts: string[] = [];

  hide(text: string): string {
    return this.keep("\uFDD5", text);
  }

  hideCodeLine(line: string): string {
    return this.keep(CODE_LINE, line);
  }

  /** Lines that `layOut` will set apart from the text around them. */
  block(markdown: string): string {
    return markdown === "" ? PARAGRAPH_BREAK : PARAGRAPH_BREAK + this.keep("\uFDD6", markdown) + PARAGRAPH_BREAK;
  }

  codeSpan(code: string): string {
    const line = code.replace(/\n/g, " ");
    if (line.trim() === "") return line;
    const ticks = backticksFor(line, 1);
    const pad = line.startsWith("`") || line.endsWith("`") ? " " : "";
    return this.hide(ticks + pad + line + pad + ticks);
  }

  codeBlock(code: string, language: string): string {
    const fence = backticksFor(code, 3);
    const lines = [fence + language, ...code.split("\n"), fence];
    return this.block(lines.map((line) => this.hideCodeLine(line)).join("\n"));
  }

  openBlocks(text: string): string {
    if (!text.includes("\uFDD6")) return text;
    return text.replace(BLOCK, (_, index) => this.texts[Number(index)] ?? "");
  }

  restore(text: string): string {
    let spanEnd = -1;
    return text.replace(HIDDEN, (placeholder, index, at: number) => {
      const hidden = this.texts[Number(index)] ?? "";
      // Two code spans that touch would be read as one.
      const gap = at === spanEnd && hidden.startsWith("`") ? " " : "";
      if (hidden.endsWith("`")) spanEnd = at + placeholder.length;
      return gap + hidden;
    });
  }

  private keep(mark: string, text: string): string {
    return `${mark}${this.texts.push(text) - 1}\uFDD7`;
  }
}

function backticksFor(code: string, fewest: number): string {
  return "`".repeat((code.match(/`+/g) ?? []).reduce((length, run) => Math.max(length, run.length + 1), fewest));
}
