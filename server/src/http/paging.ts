import { PAGE_SIZE, type Page } from "@tenvotes/contract";
import { sql } from "kysely";
import * as z from "zod";

import { invalidField } from "../request-error";

/** One row more than a page holds shows whether another page follows. */
export const PAGE_LIMIT = sql.lit(PAGE_SIZE + 1);

export const idPosition = z.tuple([z.string()]);

/** A cursor names its list, so that one from another list is refused rather than misread. */
export function writeCursor(list: string, position: readonly (string | number)[]): string {
  return Buffer.from(JSON.stringify([list, ...position])).toString("base64url");
}

export function readCursor<Position>(list: string, shape: z.ZodType<Position>, cursor?: string): Position | undefined {
  if (cursor === undefined) return undefined;
  try {
    const [name, ...position] = JSON.parse(Buffer.from(cursor, "base64url").toString()) as unknown[];
    if (name === list) return shape.parse(position);
  } catch {
    // Refused below, as a cursor of another list is.
  }
  throw invalidField("cursor", "not_valid");
}

export function pageOf<Row, Item>(
  list: string,
  rows: Row[],
  itemOf: (row: Row) => Item,
  positionOf: (row: Row) => (string | number)[],
): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE).map(itemOf), nextCursor: last ? writeCursor(list, positionOf(last)) : null };
}
