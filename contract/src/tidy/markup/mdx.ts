import { applyEdits, type Edit } from "../edits";
import { readArguments, readValue } from "./call-arguments";
import { convertCall, escapeAttribute } from "./calls";
import type { Context } from "./context";
import { isHtmlElement } from "./element-names";
import { BRACES, findTags, type Tag } from "./find-tags";
import { prefixBefore } from "./line-start";
import { REMOVED } from "./mask";

const IMPORT = /^import (?:([\w$*{][\w$*{},\s]{0,400}?)\sfrom )?["']([^"'\n]+)["'];?[ \t]*$/gm;
const EXPORT = /(?<=^|\n\n|\uFDD0\n)export (?:const \w+ =|default |function \w+\()(?:.|\n(?!\n)|\n\n(?=[ \t]))*/g;
const JSX_VALUE = new RegExp(`=\\s*(${BRACES})`, "g");

/** Takes out imports and exports. Outside a generator's file an import must be in use, or it is code that lost its fence. */
export function removeImports(text: string, context: Context): string {
  if (!/^(?:im|ex)port /m.test(text)) return text;
  const { generated, imports, report } = context;
  const used = new Set(text.match(/(?<=<|=\{)\w+/g));
  const withoutImports = text.replace(IMPORT, (source, clause: string | undefined, path: string) => {
    const names = clause?.match(/[\w$]+/g) ?? [];
    if (!generated && !names.some((name) => used.has(name))) return source;
    for (const name of names) imports.set(name, path);
    report.change("template_tags");
    return REMOVED;
  });
  if (!generated && imports.size === 0) return withoutImports;
  return withoutImports.replace(EXPORT, () => (report.change("template_tags"), REMOVED));
}

/** Turns components into the HTML that they stand for, and JSX values into plain attributes. */
export function convertComponents(text: string, context: Context): string {
  const edits: Edit[] = [];
  const closings = new Map<string, string[]>();
  for (const tag of findTags(text)) {
    const { start, end, name, attributes, paired } = tag;
    const source = text.slice(start, end);
    if (!isComponent(tag, context)) {
      if (!isHtmlElement(name) || !attributes.includes("={")) continue;
      const plain = source.replace(JSX_VALUE, (_, value) => `="${escapeAttribute(readValue(value, context.imports))}"`);
      edits.push({ start, end, text: plain });
      continue;
    }
    context.report.change("template_tags");
    const waiting = closings.get(name) ?? [];
    closings.set(name, waiting);
    if (tag.closing) {
      edits.push({ start, end, text: waiting.pop() ?? REMOVED });
      continue;
    }
    const { named } = readArguments(attributes, context.imports);
    const startsLine = prefixBefore(text, start) !== undefined;
    const { opening, closing } = convertCall(
      { name, named, positional: [], source, wraps: paired, startsLine },
      context,
    );
    if (paired) waiting.push(closing);
    edits.push({ start, end, text: opening });
  }
  const converted = applyEdits(text, edits);
  return edits.length > 0 ? converted.replace(/\{(?:" "|' ')\}/g, " ") : converted;
}

/** Typed by hand, `<sarcasm>…</sarcasm>` is part of the text. */
function isComponent({ name, paired, selfClosing }: Tag, { generated, imports }: Context): boolean {
  if (!paired && !selfClosing) return false;
  if (/^[A-Z].*[a-z]/.test(name) || (/^[A-Z]/.test(name) && imports.has(name))) return true;
  return !isHtmlElement(name.toLowerCase()) && (generated || name.includes("-"));
}
