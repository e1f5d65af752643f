import type { Range } from "../blocks";
import { rememberLast } from "../remember-last";

export type Tag = Range & {
  /** As it was written, since a capital tells a component from an element. */
  name: string;
  attributes: string;
  closing: boolean;
  selfClosing: boolean;
  /** Whether its opening or closing tag was found too. */
  paired: boolean;
};

/** A JSX value in braces, to a depth of four. */
export const BRACES = [1, 2, 3].reduce((inner) => `\\{(?:[^{}]|${inner})*\\}`, "\\{[^{}]*\\}");
const VALUE = `"[^"]*"|'[^']*'|${BRACES}|[^\\s"'<>{][^\\s<>]*`;
// Browsers forgive a missing space, a comma or a doubled quote after a value, so real pages have them.
const ATTRIBUTE = `(?:\\s+|(?<=["'])[,;"]?\\s*)[\\w:@][\\w:.-]*(?![\\w:.-])(?:\\s*=\\s*(?:${VALUE}))?`;
const TAG = new RegExp(`<(/?)([a-z][a-z\\d.-]*(?::[a-z]+)?)((?:${ATTRIBUTE}){0,30})(?:(?<=["'])[,;"])?\\s*(/?)>`, "gi");

/** A sentence that names both tags: "between <p> and </p>". An `<a>` with no values is never markup there. */
const NAMED_PAIR = /(?<=\p{L} )(?:<(\w+)>(?: (?:and|or|и|или) | ?(?:…|\.\.\.) ?)<\/\1>|<a>[ ,][^<>\n]{0,200} <\/a>)/gu;

/** Everything that is shaped like a tag. Prose has such things too: `Vec<T>`, `<your name>`. */
export const findTags = rememberLast((text): readonly Tag[] => {
  const open = new Map<string, Tag[]>();
  const shaped = text.replace(NAMED_PAIR, (pair) => pair.replaceAll("<", " "));
  return [...shaped.matchAll(TAG)].map(({ 0: source, 1: slash, 2: name = "", 3: attributes = "", index: start }) => {
    const selfClosing = source.endsWith("/>");
    const tag = {
      start,
      end: start + source.length,
      name,
      attributes,
      closing: slash === "/",
      selfClosing,
      paired: false,
    };
    const waiting = open.get(name.toLowerCase()) ?? [];
    open.set(name.toLowerCase(), waiting);
    const opening = tag.closing ? waiting.pop() : undefined;
    if (opening) opening.paired = tag.paired = true;
    else if (!tag.closing && !selfClosing) waiting.push(tag);
    return tag;
  });
});
