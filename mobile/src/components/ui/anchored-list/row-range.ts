export interface RowRange {
  first: number;
  last: number;
}

/** How far rows are drawn around one of them, in points. */
export interface Reach {
  above: number;
  below: number;
}

/** The rows that cover `reach` around the pivot. What the list's end cuts off `screen` is made up above. */
export function rowsAround(heights: number[], pivot: number, reach: Reach, screen: number): RowRange {
  let [first, last, above, below] = [pivot, pivot, 0, 0];
  while (last < heights.length - 1 && below < reach.below) below += heights[++last] ?? 0;
  const wanted = Math.max(reach.above, screen - below - (heights[pivot] ?? 0));
  while (first > 0 && above < wanted) above += heights[--first] ?? 0;
  return { first, last };
}

/** The row that holds `y`, or the nearest one. Measures only a few. */
export function rowAt(count: number, topOf: (index: number) => number, y: number): number {
  let [low, high] = [0, count - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (topOf(middle) < y) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The rows that show half of themselves, or fill a third of the screen. `topOf(count)` is the end of the last. */
export function rowsInView(count: number, topOf: (index: number) => number, offset: number, screen: number): number[] {
  const rows: number[] = [];
  for (let index = rowAt(count, topOf, offset); index < count && topOf(index) < offset + screen; index++) {
    const [top, bottom] = [topOf(index), topOf(index + 1)];
    const shown = Math.min(bottom, offset + screen) - Math.max(top, offset);
    if (shown > Math.min((bottom - top) / 2, screen / 3)) rows.push(index);
  }
  return rows;
}
