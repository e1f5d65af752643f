import { cleanText } from "@tenvotes/contract";
import { dump } from "js-yaml";

import { reasonOf } from "../../operator-error";
import { Skip } from "../skip";

/** Hugo's third kind, on one line or with its last brace at the start of one. */
const JSON_FIELDS = /^\{(?=\s*")(?:.*\}|[^]*?\n\})[ \t]*(?:\n|$)/;
/** Pelican's and MultiMarkdown's, which have no fence. */
const BARE_FIELDS = /^(?:\w+:.*\n)+(?=[ \t]*\n)/;

function jsonFields(source: string): unknown {
  try {
    return JSON.parse(source);
  } catch (error) {
    throw new Skip(`its front matter cannot be read: ${reasonOf(error)}`);
  }
}

/** Respells the kinds of front matter that Tidy up does not know. Taken for text, they would let a draft out. */
export function withYamlFrontMatter(file: string): string {
  const text = cleanText(file);
  const respelled = (source: string, fields: unknown): string =>
    `---\n${dump(fields)}---\n${text.slice(source.length)}`;
  const json = JSON_FIELDS.exec(text)?.[0];
  if (json) return respelled(json, jsonFields(json));

  const bare = BARE_FIELDS.exec(text)?.[0] ?? "";
  if (!/^title:/im.test(bare) || !/^(?:date|status|tags):/im.test(bare)) return file;
  const pairs = Array.from(bare.matchAll(/(\w+):(.*)/g), ([, key, value = ""]) => [key, value.trim()]);
  return respelled(bare, Object.fromEntries(pairs));
}
