import type { Context } from "./context";
import { PARAGRAPH_BREAK, REMOVED } from "./mask";

const ID = String.raw`[\w:.-]{1,50}`;
const NUMBER = String.raw`(?:<sup>)?\[?\d{1,3}\]?\.?(?:</sup>)?`;

function linkWith(label: string): RegExp {
  const html = String.raw`<a\s(?:[^<>]{0,200}\s)?href=["']#(${ID})["'][^<>]{0,200}>${label}</a>`;
  return new RegExp(String.raw`${html}|\[${label}\]\(#(${ID})\)`, "g");
}

const MARK = linkWith(NUMBER);
const WAY_BACK = linkWith(String.raw`(?:↩[\uFE0E\uFE0F]?|↑|&#8617;|&#x21[aA]9;)(?:&#xfe0e;|&#xFE0E;)?`);
/** Generators write a list's item. By hand, it is a line that begins with its number as an anchor. */
const NOTE = new RegExp(
  String.raw`<li\s(?:[^<>]{0,200}\s)?id=["'](${ID})["'][^<>]{0,200}>|` +
    String.raw`^(?:<sup>)?<(?:a|b|span|sup) (?:id|name)=["'](${ID})["']>${NUMBER}</\w+>(?:</sup>)?[.:]? *`,
  "gm",
);

/** Makes footnotes of numbered links and the notes that they lead to, since an element's id does not outlive it. */
export function convertHtmlFootnotes(text: string, { report }: Context): string {
  const idsOf = (pattern: RegExp): string[] => Array.from(text.matchAll(pattern), (match) => match.slice(1).join(""));
  const notes = new Set(idsOf(NOTE));
  const ids = new Set(notes.size > 0 ? idsOf(MARK).filter((id) => notes.has(id)) : []);
  if (ids.size === 0) return text;
  report.change("html", ids.size);
  return text
    .replace(MARK, (source, html = "", markdown = "") => (ids.has(html + markdown) ? `[^${html + markdown}]` : source))
    .replace(NOTE, (source, item = "", line = "") => {
      if (ids.has(item)) return `<li data-footnote="${item}">`;
      return ids.has(line) ? `${PARAGRAPH_BREAK}[^${line}]: ` : source;
    })
    .replace(WAY_BACK, REMOVED);
}
