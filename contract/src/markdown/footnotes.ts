import type MarkdownIt from "markdown-it";
import type { PluginSimple } from "markdown-it";
import footnotePlugin from "markdown-it-footnote";
import type StateBlock from "markdown-it/lib/rules_block/state_block.mjs";
import type StateInline from "markdown-it/lib/rules_inline/state_inline.mjs";

import { MEDIA_PATH } from "../schemas/images";
import { findRule } from "./find-rule";
import { footnoteLink, notesAsLists, notesOf, numberOf, referenceId } from "./footnote-lists";

const REFERENCE = /\[\^([^\s[\]^]+)\]/y;
const NAMES_A_PICTURE = new RegExp(`^[^\\]]*\\]:\\s*${MEDIA_PATH}`);

function parseReference(state: StateInline, silent: boolean): boolean {
  // A link cannot hold another, so inside one the mark stays text.
  if (silent || state.src[state.pos] !== "[" || (state as StateInline & { linkLevel: number }).linkLevel > 0)
    return false;
  REFERENCE.lastIndex = state.pos;
  const label = REFERENCE.exec(state.src)?.[1];
  const notes = notesOf(state.env);
  const note = label && notes.byLabel.get(label.toLowerCase());
  if (!note || REFERENCE.lastIndex > state.posMax) return false;
  const number = numberOf(note, notes);
  const attributes = { href: `#fn:${number}`, id: referenceId(number, ++note.uses), role: "doc-noteref" };
  footnoteLink(state.push.bind(state), `[${number}]`, attributes);
  state.pos = REFERENCE.lastIndex;
  return true;
}

/**
 * The plugin reads definitions. References and the notes' places are ours, because it drops the text of a note that
 * nothing refers to, and tells `[^A]` from `[^a]`.
 */
export function footnotes(parser: MarkdownIt): void {
  // Its types describe the CommonJS copy of markdown-it.
  parser.use(footnotePlugin as unknown as PluginSimple).disable("footnote_inline");
  const readDefinition = findRule(parser.block.ruler, "footnote_def");

  function parseDefinition(state: StateBlock, line: number, endLine: number, silent: boolean): boolean {
    const start = (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
    if (state.src[start] !== "[" || NAMES_A_PICTURE.test(state.src.slice(start, state.eMarks[line]))) return false;
    const first = state.tokens.length;
    if (!readDefinition(state, line, endLine, silent)) return false;
    const opening = state.tokens[first];
    if (!opening) return true;
    opening.map = [line, state.line];
    const { byLabel } = notesOf(state.env);
    const label: string = opening.meta.label.toLowerCase();
    opening.meta = { uses: 0 };
    if (!byLabel.has(label)) byLabel.set(label, opening.meta);
    return true;
  }

  parser.block.ruler.at("footnote_def", parseDefinition, { alt: ["paragraph", "reference", "blockquote"] });
  parser.inline.ruler.at("footnote_ref", parseReference);
  parser.core.ruler.at("footnote_tail", notesAsLists);
}
