import { applyEdits, type Edit } from "../edits";
import { type Context, reportMarkup } from "./context";
import { isHtmlElement } from "./element-names";
import { findTags } from "./find-tags";
import { REMOVED } from "./mask";

const INNER_HTML = /dangerouslySetInnerHTML=\{\{\s*__html:([^]*)/;
const LITERAL = /^\s*(["'`])((?:\\[^]|(?!\1)[^\\])*)\1[\s,]*\}\}/;

/** React takes an element's HTML as a string, which becomes its content. */
export function convertInnerHtml(text: string, context: Context): string {
  if (!text.includes("dangerouslySetInnerHTML")) return text;
  const edits = findTags(text).flatMap(({ start, end, name, attributes, selfClosing }): Edit[] => {
    const value = INNER_HTML.exec(attributes)?.[1];
    if (value === undefined || !isHtmlElement(name)) return [];
    // A string in backticks was hidden as code.
    const html = LITERAL.exec(context.mask.restore(value))?.[2]?.replace(/\\(["'`])/g, "$1");
    if (html === undefined) reportMarkup(context, "dropped_markup", text.slice(start, end));
    return [{ start, end, text: `<${name}>${html ?? REMOVED}${selfClosing ? `</${name}>` : ""}` }];
  });
  return applyEdits(text, edits);
}
