import type { HtmlElement, HtmlNode } from "./html-tree";
import { layOut, oneLine } from "./lay-out";
import { CODE_LINE, type Mask } from "./mask";

export type Render = (nodes: HtmlNode[]) => string;

/** More columns than a phone could show; every row is filled up to them. */
const MOST_COLUMNS = 30;

/** An element's content as lines of their own, out of the list or quote that the element lies in. */
function content(nodes: HtmlNode[], { prefix }: HtmlElement, render: Render, mask: Mask): string {
  const rendered = render(nodes);
  const text =
    prefix === ""
      ? rendered
      : rendered.replace(/\n([ \t>]+)/g, (line, marks: string) =>
          marks.startsWith(prefix) || marks.trim() === prefix.trim() ? `\n${marks.slice(prefix.length)}` : line,
        );
  return layOut(text, mask).trim();
}

function isElement(node: HtmlNode, names: RegExp): node is HtmlElement {
  return typeof node !== "string" && names.test(node.name);
}

export function quote(element: HtmlElement, render: Render, mask: Mask): string {
  const text = content(element.children, element, render, mask);
  return mask.block(text && `> ${text.replace(/\n/g, "\n> ").replace(/\n> (?=\n)/g, "\n>")}`);
}

export function list(element: HtmlElement, render: Render, mask: Mask): string {
  // What lies between the items, such as a nested list, belongs to the item before it.
  const items: { nodes: HtmlNode[]; footnote?: string }[] = [{ nodes: [] }];
  for (const child of element.children) {
    if (isElement(child, /^li$/))
      items.push({ nodes: [...child.children], footnote: child.attributes["data-footnote"] });
    else items.at(-1)?.nodes.push(child);
  }
  const first = Number(/^\d{1,6}$/.exec(element.attributes.start ?? "")?.[0] ?? 1);
  const lines = items
    .map(({ nodes, footnote }) => ({ text: content(nodes, element, render, mask), footnote }))
    .filter(({ text }) => text !== "")
    .map(({ text, footnote }, index) => {
      if (footnote) return `[^${footnote}]: ${text.replace(/\n(?=.)/g, "\n    ")}`;
      const marker = element.name === "ol" ? `${first + index}. ` : "- ";
      return marker + text.replace(/\n\n(?=- |1\. )/g, "\n").replace(/\n(?=.)/g, `\n${" ".repeat(marker.length)}`);
    });
  return mask.block(lines.join("\n"));
}

/** A table that only lays a page out, or whose cells hold code blocks or tables, becomes its cells one after another. */
export function table(element: HtmlElement, render: Render, mask: Mask): string {
  const parts = element.children.flatMap((child) =>
    isElement(child, /^t(?:head|body|foot)$/) ? child.children : [child],
  );
  const outside = content(
    parts.filter((part) => !isElement(part, /^tr$/)),
    element,
    render,
    mask,
  );
  const covered: number[] = [];
  const rows = parts
    .filter((part) => isElement(part, /^tr$/))
    .map((row) => cellsOf(row, covered, (nodes) => content(nodes, element, render, mask)))
    .filter((cells) => cells.some(Boolean));
  const columns = rows.reduce((most, cells) => Math.max(most, cells.length), 0);
  const fits =
    columns > 1 &&
    columns <= MOST_COLUMNS &&
    !rows.flat().some((cell) => cell.includes(CODE_LINE) || cell.includes("| --- |"));
  if (!fits) return mask.block([outside, ...rows.flat()].filter(Boolean).join("\n\n"));

  const line = (cells: string[]): string => `| ${cells.join(" | ")} |`;
  const cell = (text: string): string => mask.hide(mask.restore(oneLine(text, mask)).replace(/\\?\|/g, "\\|"));
  const [head = [], ...body] = rows.map((cells) => cells.map(cell));
  const header = Array.from({ length: columns }, (_, index) => head[index] ?? "");
  return mask.block(outside) + mask.block([header, header.map(() => "---"), ...body].map(line).join("\n"));
}

/** Spanned places become empty cells. `covered` counts, for each column, the rows that a cell above still spans. */
function cellsOf(row: HtmlElement, covered: number[], render: Render): string[] {
  const cells: string[] = [];
  const span = (written: string | undefined): number => Math.min(MOST_COLUMNS, Number.parseInt(written ?? "") || 1);
  for (const child of row.children) {
    const text = render(isElement(child, /^t[dh]$/) ? child.children : [child]);
    if (!isElement(child, /^t[dh]$/)) {
      if (text !== "") cells.push(text);
      continue;
    }
    while ((covered[cells.length] ?? 0) > 0) cells.push("");
    for (let column = 0; column < Math.max(1, span(child.attributes.colspan)); column++) {
      covered[cells.length] = span(child.attributes.rowspan);
      cells.push(column === 0 ? text : "");
    }
  }
  covered.length = Math.min(covered.length, MOST_COLUMNS);
  covered.forEach((rows, column) => (covered[column] = rows - 1));
  return cells;
}
