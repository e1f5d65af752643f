/** Each kind of span, with the modes' styles that it stands for. A style such as `string.special` counts by its start. */
const STYLES = {
  keyword: "keyword modifier tag",
  string: "string quote",
  literal: "number atom bool null unit",
  comment: "comment",
  name: "def builtin property propertyName attribute qualifier",
  type: "type typeName meta",
  inserted: "inserted",
  deleted: "deleted",
};

export type CodeKind = keyof typeof STYLES;

const KINDS = new Map(
  Object.entries(STYLES).flatMap(([kind, styles]) => styles.split(" ").map((style) => [style, kind as CodeKind])),
);

export function kindOf(style: string | null): CodeKind | null {
  return (style && KINDS.get(style.split(/[. ]/, 1)[0] ?? "")) || null;
}
