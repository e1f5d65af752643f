import { StringStream } from "@codemirror/streamparser";

import type { CodeLanguage } from "../markdown/code-languages";
import { kindOf, type CodeKind } from "./kinds";
import { MODES } from "./modes";

export type { CodeKind };

export interface CodeSpan {
  text: string;
  /** Null for plain text. */
  kind: CodeKind | null;
}

/** Cuts code into spans whose texts join to exactly that code. */
export type Highlighter = (code: string, language: CodeLanguage) => CodeSpan[];

const TAB_SIZE = 4;
/** A mode's patterns are super-linear within a line, so a longer one stays plain. */
const LONGEST_LINE = 240;
/** For a whole article. Enough for 50,000 characters of real code. */
const MOST = { work: 30_000, spans: 9_000 };
/** A token is one piece of work, and one more for each this many characters after it, which patterns may scan. */
const CHARACTERS_A_WORK = 50;
/** Some modes slow down with the depth of nesting, so they start afresh: between statements, or at last anywhere. */
const RESTART_AFTER_TOKENS = { atMargin: 600, anywhere: 1_500 };

function append(spans: CodeSpan[], text: string, kind: CodeKind | null): void {
  const last = spans.at(-1);
  // White space has no colour, so it needs no span of its own.
  if (last && (last.kind === kind || text.trim() === "")) last.text += text;
  else if (text) spans.push({ text, kind });
}

/** A highlighter for one article, to be given its fences in order. What is past its bounds stays plain. */
export function createHighlighter(): Highlighter {
  const left = { ...MOST };
  return (code, language) => {
    const mode = MODES[language];
    const spans: CodeSpan[] = [];
    let state: unknown;
    let tokensRead = Infinity;
    for (const [index, line] of code.split("\n").entries()) {
      const atMargin = /^\S/.test(line) && !["string", "comment"].includes(spans.at(-1)?.kind ?? "");
      if (tokensRead > RESTART_AFTER_TOKENS[atMargin ? "atMargin" : "anywhere"]) {
        state = mode.startState?.(TAB_SIZE) ?? {};
        tokensRead = 0;
      }
      if (index > 0) append(spans, "\n", null);
      if (line === "") mode.blankLine?.(state, TAB_SIZE);
      const stream = new StringStream(line, TAB_SIZE, TAB_SIZE);
      while (line.length <= LONGEST_LINE && !stream.eol() && left.work > 0 && spans.length < left.spans) {
        left.work -= 1 + (line.length - stream.pos) / CHARACTERS_A_WORK;
        const kind = kindOf(mode.token(stream, state));
        append(spans, stream.current(), kind);
        stream.start = stream.pos;
        tokensRead++;
      }
      append(spans, line.slice(stream.start), null);
    }
    left.spans -= spans.length;
    return spans;
  };
}
