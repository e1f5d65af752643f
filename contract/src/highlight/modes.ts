import { c, cpp, csharp, java, kotlin } from "@codemirror/legacy-modes/mode/clike";
import { sCSS } from "@codemirror/legacy-modes/mode/css";
import { diff } from "@codemirror/legacy-modes/mode/diff";
import { dockerFile } from "@codemirror/legacy-modes/mode/dockerfile";
import { go } from "@codemirror/legacy-modes/mode/go";
import { haskell } from "@codemirror/legacy-modes/mode/haskell";
import { javascript, json, typescript } from "@codemirror/legacy-modes/mode/javascript";
import { lua } from "@codemirror/legacy-modes/mode/lua";
import { python } from "@codemirror/legacy-modes/mode/python";
import { ruby } from "@codemirror/legacy-modes/mode/ruby";
import { rust } from "@codemirror/legacy-modes/mode/rust";
import { shell } from "@codemirror/legacy-modes/mode/shell";
import { standardSQL } from "@codemirror/legacy-modes/mode/sql";
import { swift } from "@codemirror/legacy-modes/mode/swift";
import { toml } from "@codemirror/legacy-modes/mode/toml";
import { html, xml } from "@codemirror/legacy-modes/mode/xml";
import { yaml } from "@codemirror/legacy-modes/mode/yaml";
import type { StreamParser } from "@codemirror/streamparser";

import type { CodeLanguage } from "../markdown/code-languages";
import { php } from "./php";

export type Mode = StreamParser<unknown>;

/** Without this, the slash of JSX's `</p>` would begin a regular expression. */
function withJsxTags(mode: Mode): Mode {
  return {
    ...mode,
    token(stream, state) {
      const opens = !/[\w)\]]/.test(stream.string.charAt(stream.pos - 1)) && stream.match(/^<[a-z][\w.]*>?/i);
      return opens || stream.match(/^(?:<\/[\w.]*>|\/>)/) ? "tag" : mode.token(stream, state);
    },
  };
}

/** CodeMirror's modes read a line at a time and a token a call, so their work can be counted and stopped. */
export const MODES: Record<CodeLanguage, Mode> = {
  c,
  cpp,
  csharp,
  css: sCSS,
  diff,
  dockerfile: dockerFile,
  go,
  haskell,
  html,
  java,
  javascript: withJsxTags(javascript),
  json,
  kotlin,
  lua,
  php,
  python,
  ruby,
  rust,
  shell,
  sql: standardSQL,
  swift,
  toml,
  typescript: withJsxTags(typescript),
  xml,
  yaml,
};
