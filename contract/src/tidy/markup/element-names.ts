function names(list: string): ReadonlySet<string> {
  return new Set(list.split(" "));
}

/** Elements that begin and end a paragraph. */
export const BLOCK_ELEMENTS = names(
  "address article aside blockquote body caption center dd details div dl dt fieldset figcaption figure footer form " +
    "h1 h2 h3 h4 h5 h6 head header hgroup hr html legend li main nav noscript ol p section summary " +
    "table tbody td tfoot th thead title tr ul",
);

const INLINE_ELEMENTS = names(
  "a abbr acronym area audio b bdi bdo big br button canvas cite col colgroup data del dfn em embed font i iframe img " +
    "input ins kbd label link map mark meta meter nobr o:p object option output param picture progress q rp rt ruby " +
    "s samp select small source span strike strong sub sup textarea time track tt u var video wbr",
);

/** Elements that the next of their kind, or the end of their parent, closes. */
export const OPTIONAL_END = names("p li dt dd tr td th thead tbody tfoot");

export function isHtmlElement(name: string): boolean {
  return BLOCK_ELEMENTS.has(name) || INLINE_ELEMENTS.has(name);
}
