import * as z from "zod";

/** In UTF-16 units. Enough for any id, token or address, and so little that even normalising it costs nothing. */
const PLAIN_FIELD_SIZE = 1024;
/** What an item of an array or object counts beside its text, which bounds their number and depth. */
const ITEM_SIZE = 8;
/** A megabyte of tiny values takes many times longer to parse than a megabyte of text. */
const MOST_JSON_VALUES = 2000;

const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Buffer.from('"\\,[{');

/** Counts without parsing. */
export function hasTooManyValues(json: Buffer): boolean {
  if (json.length < MOST_JSON_VALUES) return false;
  let values = 0;
  let isInString = false;
  for (let index = 0; index < json.length && values <= MOST_JSON_VALUES; index++) {
    const byte = json[index];
    if (byte === BACKSLASH) index++;
    else if (byte === QUOTE) isInString = !isInString;
    else if (!isInString && (byte === COMMA || byte === BRACKET || byte === BRACE)) values++;
  }
  return values > MOST_JSON_VALUES;
}

/** Negative if the value does not fit. It looks no further than that. */
function roomAfter(value: unknown, room: number): number {
  if (typeof value === "string") return room - value.length;
  if (typeof value !== "object" || value === null) return room;
  for (const [key, item] of Object.entries(value)) {
    if (room < 0) break;
    room = roomAfter(item, room - key.length - ITEM_SIZE);
  }
  return room;
}

/** A character may arrive as two units, as a surrogate pair or CRLF, and cleaning may trim some more away. */
function allowedSize(field: z.core.JSONSchema._JSONSchema | undefined): number {
  if (typeof field !== "object") return PLAIN_FIELD_SIZE;
  const { anyOf, properties, items, maxItems, maxLength = 0 } = field;
  if (anyOf) return Math.max(...anyOf.map(allowedSize));
  if (properties) return Object.values(properties).reduce((sum: number, part) => sum + allowedSize(part), 0);
  if (maxItems && !Array.isArray(items)) return maxItems * allowedSize(items);
  return 2 * maxLength + PLAIN_FIELD_SIZE;
}

const allowedSizes = new WeakMap<z.ZodType, number>();

/** The size that the value is past, if it is. A field that needs more than the plain size states a maximum length. */
export function exceededSize(field: z.ZodType, value: unknown): number | undefined {
  if (roomAfter(value, PLAIN_FIELD_SIZE) >= 0) return undefined;
  const size = allowedSizes.get(field) ?? allowedSize(z.toJSONSchema(field, { unrepresentable: "any" }));
  allowedSizes.set(field, size);
  return roomAfter(value, size) < 0 ? size : undefined;
}
