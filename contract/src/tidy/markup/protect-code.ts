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
  const { blocks } = parseBlocks(body);
  for (const [index, block] of blocks.entries()) {
    const { type, start, end } = block;
    const source = body.slice(start, end);
    if (type === "indented")
      indented.push({
        start,
        end,
        text: hideIndented(source, blocks.slice(Math.max(0, index - 3), index), block, mask),
      });
    else if (type === "unparsed") marked.push({ start, end, text: mask.hideCodeLine(source) });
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

/** Where only markup parts it from a list or from other code, it would become part of that, so it gets a fence. */
function hideIndented(source: string, before: Block[], block: Block, mask: Mask): string {
  const afterMarkup = before.at(-1)?.type === "paragraph" && /[>}]$/.test(before.at(-1)?.content ?? "");
  const afterList = before.some(
    ({ nested, type, content }) => nested || type === "indented" || /<\/[uo]l>/i.test(content),
  );
  if (!afterMarkup || !afterList) return hideLines(source, block, mask);
  return source.slice(0, codeColumn(source, block)) + mask.codeBlock(block.content.slice(0, -1), "");
}

function codeColumn(source: string, { type, nested, content }: Block): number {
  const first = source.split("\n", 1)[0] ?? "";
  return nested ? Math.max(0, type === "fence" ? first.search(/[`~]/) : first.length - content.indexOf("\n") - 4) : 0;
}

/** The marks of the list or quote around the code stay in sight, so that the block can move with it. */
function hideLines(source: string, block: Block, mask: Mask): string {
  const column = codeColumn(source, block);
  return source
    .split("\n")
    .map((line, number) => {
      const outside = number === 0 ? column : Math.min(column, `${line}.`.search(/[^ \t>]/));
      return line.slice(0, outside) + mask.hideCodeLine(line.slice(outside));
    })
    .join("\n");
}
