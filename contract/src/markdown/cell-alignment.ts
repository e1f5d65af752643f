import type MarkdownIt from "markdown-it";

/** Gives a cell's alignment as `data-align`, since a strict content security policy allows no `style` attribute. */
export function cellAlignment({ core }: MarkdownIt): void {
  core.ruler.after("block", "cell_alignment", ({ tokens }) => {
    for (const token of tokens) {
      const style = token.attrGet("style");
      if (style) token.attrs = [["data-align", style.replace("text-align:", "")]];
    }
  });
}
