import type StateCore from "markdown-it/lib/rules_core/state_core.mjs";

import { FOOTNOTE_MARKUP, type Token } from "./tokens";

interface Note {
  number?: number;
  uses: number;
}

interface Notes {
  byLabel: Map<string, Note>;
  numbered: number;
}

type AddToken = (type: string, tag: string, nesting: Token["nesting"]) => Token;

export function notesOf(env: { notes?: Notes }): Notes {
  return (env.notes ??= { byLabel: new Map(), numbered: 0 });
}

/** Notes are numbered in the order of their first use, and those that nothing uses come last. */
export function numberOf(note: Note, notes: Notes): number {
  return (note.number ??= ++notes.numbered);
}

/** No heading's slug has a colon. */
export function referenceId(number: number, use: number): string {
  return use === 1 ? `fnref:${number}` : `fnref:${number}:${use}`;
}

export function footnoteLink(add: AddToken, content: string, attributes: Record<string, string>): void {
  add("link_open", "a", 1).attrs = Object.entries(attributes);
  Object.assign(add("text", "", 0), { content, markup: FOOTNOTE_MARKUP });
  add("link_close", "a", -1);
}

/** Makes each definition a numbered list of one item, which ends in a link back to each of its references. */
export function notesAsLists(state: StateCore): void {
  if (!state.env.notes) return;
  const tokens: Token[] = [];
  const opened: Note[] = [];
  const addTo =
    (list: Token[], level = 1): AddToken =>
    (...parts) => {
      const token = Object.assign(new state.Token(...parts), { level });
      list.push(token);
      return token;
    };
  const add = addTo(tokens);

  function addLinksBack({ number = 0, uses }: Note): void {
    if (uses === 0) return;
    if (tokens.at(-1)?.type !== "paragraph_close") {
      add("paragraph_open", "p", 1);
      add("inline", "", 0).children = [];
      add("paragraph_close", "p", -1);
    }
    const addInline = addTo(tokens.at(-2)?.children ?? []);
    for (let use = 1; use <= uses; use++) {
      const attributes = { href: `#${referenceId(number, use)}`, role: "doc-backlink" };
      footnoteLink(addInline, `\u00A0↩\uFE0E${use > 1 ? use : ""}`, attributes);
    }
  }

  for (const token of state.tokens) {
    if (token.type === "footnote_reference_open") {
      const footnote = numberOf(token.meta, state.env.notes);
      const list = addTo(tokens, token.level)("ordered_list_open", "ol", 1);
      Object.assign(list, { map: token.map, meta: { footnote }, attrs: [["start", String(footnote)]] });
      add("list_item_open", "li", 1).attrSet("id", `fn:${footnote}`);
      opened.push(token.meta);
    } else if (token.type === "footnote_reference_close") {
      addLinksBack(opened.pop() ?? { uses: 0 });
      add("list_item_close", "li", -1);
      addTo(tokens, token.level)("ordered_list_close", "ol", -1);
    } else tokens.push(token);
  }
  state.tokens = tokens;
}
