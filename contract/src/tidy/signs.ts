const MARKUP = [
  // HTML and components. A bare `<T>` is neither.
  /<\/[a-z]|\/>|<!|<(?:[bh]r|wbr|p|li|t[dhr])\b|<[a-z][^<>=]*=|^[ \t>*+\-\d.)]*<[a-z]/im,
  // Template tags, attributes, Zola's links, Obsidian's pictures.
  /\{[{%:/]|\{ ?(?:[.#]|[\w-]+=)|[( "]@\/|!\[\[/,
  // Imports, admonitions, tables of contents.
  /^(?:(?:im|ex)port |[ \t]*(?:!!! |\?\?\?\+? |>[ \t]*\[!)|\[\[?_?toc)|:::/im,
];

/** False when a text surely has no HTML, template tag or other foreign markup. */
export function mayHaveMarkup(text: string): boolean {
  return MARKUP.some((sign) => sign.test(text));
}

/** False when a text surely does not begin with a heading, or with pictures and then one. */
export function mayBeginWithHeading(text: string): boolean {
  const start = text.trimStart();
  return (
    /^(?:#{1,6}\s|\[?!\[|\[.*\]:)/.test(start) ||
    /\n {0,3}(?:=+|-+)[ \t]*(?:\n|$)/.test(start.split("\n\n", 1)[0] ?? "")
  );
}
