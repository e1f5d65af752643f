import type MarkdownIt from "markdown-it";

const BOX = /^\[([ xX])\](?:\s+|$)/;

/** Turns the `[ ]` or `[x]` that begins a list item into its `data-task` attribute: `open` or `done`. */
export function tasks({ core }: MarkdownIt): void {
  core.ruler.before("inline", "tasks", ({ tokens }) => {
    tokens.forEach((item, index) => {
      if (item.type !== "list_item_open" || tokens[index + 1]?.type !== "paragraph_open") return;
      const text = tokens[index + 2];
      const box = text && BOX.exec(text.content);
      if (!box) return;
      item.attrSet("data-task", box[1] === " " ? "open" : "done");
      text.content = text.content.slice(box[0].length);
    });
  });
}
