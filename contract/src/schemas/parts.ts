import * as z from "zod";

import type { FieldProblem } from "../field-problems";
import { countCodePoints, isBlankText } from "../text";

export const idSchema = z.string();
export const timeSchema = z.iso.datetime();

/** Makes a failed check report this problem and nothing after it. */
export function problem(error: FieldProblem): { error: FieldProblem; abort: true } {
  return { error, abort: true };
}

interface TextRules {
  clean: (typed: string) => string;
  max: number;
  empty: FieldProblem;
  tooLong: FieldProblem;
}

export function userText({ clean, max, empty, tooLong }: TextRules): z.ZodString {
  return z
    .string()
    .overwrite(clean)
    .refine((text) => !isBlankText(text), problem(empty))
    .refine((text) => countCodePoints(text) <= max, problem(tooLong))
    .refine((text) => !text.includes("\0"), problem("has_nul"))
    .meta({ minLength: 1, maxLength: max });
}

/** A query parameter, where an empty value counts as absent. */
export function queryValue<Value extends z.ZodType>(
  value: Value,
): z.ZodOptional<z.ZodType<z.output<Value> | undefined>> {
  return z.preprocess((given) => (given === "" ? undefined : given), value.optional()).optional();
}

export const pageQuerySchema = z.object({ cursor: queryValue(z.string()) });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
