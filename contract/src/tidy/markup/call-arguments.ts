import { BRACES } from "./find-tags";

/** The arguments of a Liquid tag, a shortcode or a component. Names are in lower case. */
export type Arguments = { named: Map<string, string>; positional: string[] };

const VALUE = `"(?:[^"\\\\]|\\\\.)*"|'[^']*'|“[^“”]*”|${BRACES}|[^\\s,]+`;
const ARGUMENT = new RegExp(`(?:([\\w-]{1,40})(?:\\s*=\\s*|:\\s+|:(?=["'])))?(${VALUE})`, "g");

export function readArguments(source: string, imports: Map<string, string>): Arguments {
  const found: Arguments = { named: new Map(), positional: [] };
  for (const [, name, written = ""] of source.matchAll(ARGUMENT)) {
    const value = readValue(written, imports);
    if (name) found.named.set(name.toLowerCase(), value);
    else found.positional.push(value);
  }
  return found;
}

/** A quoted text, or what a JSX value stands for: a text, a `require` or an imported file. Other expressions give "". */
export function readValue(written: string, imports: Map<string, string>): string {
  if (/^(?:".*"|'.*'|“.*”)$/s.test(written)) return written.slice(1, -1).replace(/\\"/g, '"');
  if (!written.startsWith("{")) return written;
  const expression = written.slice(1, -1).trim();
  const text = /^(?:\w+\()?(["'])(.*)\1(?:\)(?:\.\w+)?)?$/s.exec(expression)?.[2];
  return text ?? imports.get(expression.replace(/\.src$/, "")) ?? (/^\d+$/.test(expression) ? expression : "");
}
