import { FAILSAFE_SCHEMA, load as parseYaml, YAMLException } from "js-yaml";
import { parse as parseToml, TomlError } from "smol-toml";

import { cleanText } from "../text";

export type FrontMatter =
  | { status: "none" }
  | { status: "read"; fields: object }
  /** `line` counts from the top of the file, and `reason` is the parser's own, in English. */
  | { status: "broken"; line: number; reason: string; source: string };

const OPENING = /^\s*(---|\+\+\+)[ \t]*\n/;
const CLOSING = { "---": /^(?:---+|\.\.\.)[ \t]*(?:\n|$)/m, "+++": /^\+\+\+[ \t]*(?:\n|$)/m };

/** Tells front matter from prose between two rules, which YAML might accept as well. */
const USUAL_KEY =
  /^["']?(?:title|date|tags|layout|draft|published|slug|categor(?:y|ies)|description|authors?|permalink|path|summary|subtitle|excerpt|series|cover_image|template)["']?[ \t]*[:=]/im;
const ONLY_SETTINGS = /^(?:[a-z][\w-]*[ \t]*[:=].*\n|[ \t]+\S.*\n)*$/;

/** Splits a file. The body is all that follows the closing line, or the whole text unless front matter was read. */
export function readFrontMatter(file: string): { frontMatter: FrontMatter; body: string } {
  const text = cleanText(file);
  const none = { frontMatter: { status: "none" }, body: text } as const;
  const opening = OPENING.exec(text);
  if (!opening) return none;
  const fence = opening[1] as keyof typeof CLOSING;
  const rest = text.slice(opening[0].length);
  const closing = CLOSING[fence].exec(rest);
  const source = rest.slice(0, closing?.index ?? `${rest}\n\n`.indexOf("\n\n"));
  const end = opening[0].length + source.length + (closing?.[0].length ?? 0);
  const usual = USUAL_KEY.test(`${source}\n\n`.slice(0, `${source}\n\n`.indexOf("\n\n", 1)));

  function broken(line: number, reason: string): ReturnType<typeof readFrontMatter> {
    if (!usual) return none;
    const above = text.slice(0, text.indexOf(fence)).split("\n").length;
    return { frontMatter: { status: "broken", line: above + line, reason, source: text.slice(0, end) }, body: text };
  }

  if (!closing) return broken(0, `no closing ${fence}`);
  if (!USUAL_KEY.test(source) && !ONLY_SETTINGS.test(source)) return none;
  try {
    // The failsafe schema keeps `title: 1.10` and dates as they were spelled; `json` lets a key repeat.
    const fields = fence === "+++" ? parseToml(source) : parseYaml(source, { schema: FAILSAFE_SCHEMA, json: true });
    if (typeof (fields ?? {}) !== "object" || Array.isArray(fields)) return broken(1, "not a list of keys and values");
    return { frontMatter: { status: "read", fields: fields ?? {} }, body: text.slice(end) };
  } catch (error) {
    if (error instanceof YAMLException) return broken(error.mark.line + 1, yamlReason(error, source));
    return broken(error instanceof TomlError ? error.line : 1, (error as Error).message.split("\n")[0] ?? "");
  }
}

/** The parser calls the commonest slip, `title: Tea: a story`, bad indentation. */
function yamlReason({ mark, reason }: YAMLException, source: string): string {
  const line = source.split("\n")[mark.line] ?? "";
  return /^\w+: [^"'[{].*: /.test(line) ? "a value with a colon in it needs quotes" : reason;
}
