import type MarkdownIt from "markdown-it";
import type StateBlock from "markdown-it/lib/rules_block/state_block.mjs";

const LINE_MARKS = /^[ \t\u00A0#>*+\-\d.)]+/gm;
const SPACE_AFTER_MARK = /([#>-])\u00A0/g;

function withPlainSpaces(text: string): string {
  if (!text.includes("\u00A0")) return text;
  return text.replace(LINE_MARKS, (marks) => marks.replace(SPACE_AFTER_MARK, "$1 "));
}

/** Keyboards and typographers put a no-break space after `#`, `-` and `>`. It counts as a space there, but not in code. */
export function noBreakSpaces({ block }: MarkdownIt): void {
  block.State = class extends block.State {
    private readonly typed: string;

    constructor(...[typed, ...rest]: ConstructorParameters<typeof StateBlock>) {
      super(withPlainSpaces(typed), ...rest);
      this.typed = typed;
    }

    // Blocks are found in the changed text, and take their content from the same places in the typed one.
    override getLines(...range: Parameters<StateBlock["getLines"]>): string {
      const { src } = this;
      this.src = this.typed;
      const lines = super.getLines(...range);
      this.src = src;
      return lines;
    }
  };
}
