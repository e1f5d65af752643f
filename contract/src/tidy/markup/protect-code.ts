import { type Block, parseBlocks } from "../blocks";
import { findCodeSpans } from "../code-spans";
import { applyEdits, type Edit } from "../edits";
import type { Context } from "./context";
import { type Mask, TABLE_ROW } from "./mask";
import { findVerbatim } from "./verbatim";

const ESCAPED = /\\[\\<{]/g;

/** Hides all code, and settles the markup whose content is not markdown: `<pre>`, scripts, comments, `{% highlight %}`. */
export function protectCode(body: string, context: Context): string {
  const { mask } = context;
  const indented: Edit[] = [];
  const marked: Edit[] = [];
  const rows: Edit[] = [];
  for (const block of parseBlocks(body).blocks) {
    const { type, start, end } = block;
    const source = body.slice(start, end);
    if (type === "indented") indented.push({ start, end, text: hideLines(source, block, mask) });
    else if (type === "fence") marked.push({ start, end, text: hideLines(source, block, mask) });
    else {
      for (const span of findCodeSpans(source)) {
        marked.push({
          start: start + span.start,
          end: start + span.end,
          text: mask.hide(source.slice(span.start, span.end)),
        });
      }
      if (type === "row") rows.push({ start: end, end, text: TABLE_ROW });
    }
  }

  // An indented block may hold the end of a script or of a `<pre>`, but not its start.
  const blank = (text: string, edits: Edit[]): string =>
    applyEdits(
      text,
      edits.map((edit) => ({ ...edit, text: "x".repeat(edit.end - edit.start) })),
    );
  const forEnds = blank(body, marked);
  const forStarts = blank(forEnds, indented).replace(ESCAPED, "xx");
  const verbatim = findVerbatim({ body, forStarts, forEnds }, context);
  const text = applyEdits(body, [...verbatim, ...indented, ...marked, ...rows]);
  return text.replace(ESCAPED, (escape) => mask.hide(escape));
}

/** The marks of the list or quote around the code stay in sight, so that the block can move with it. */
function hideLines(source: string, { type, nested, content }: Block, mask: Mask): string {
  const lines = source.split("\n");
  const first = lines[0] ?? "";
  const codeStart = type === "fence" ? first.search(/[`~]/) : first.length - content.indexOf("\n") - 4;
  const column = nested ? Math.max(0, codeStart) : 0;
  return lines
    .map((line, number) => {
      const outside = number === 0 ? column : Math.min(column, `${line}.`.search(/[^ \t>]/));
      return line.slice(0, outside) + mask.hideCodeLine(line.slice(outside));
    })
    .join("\n");
}
