import { pictureSchema } from "@tenvotes/contract";
import * as z from "zod";

import { parseStored } from "@/storage/device-store";

import { textOf, type Draft, type DraftText } from "./draft";

/** A release that changes the meaning of what is stored raises this, and goes on reading every earlier format. */
const FORMAT = 1;

/** Tells one write from another, so that a window notices that it is not the only one. */
export interface WriteStamp {
  writer: string;
  serial: number;
}

export interface StoredDraft {
  draft: Draft;
  stamp: WriteStamp;
}

// Tags are stored as typed between the commas, so that joining them gives the field back.
const storedTextSchema = z.object({
  format: z.literal(FORMAT),
  title: z.string(),
  body: z.string(),
  tags: z.array(z.string()).transform((tags) => tags.join(",")),
});

const storedDraftSchema = storedTextSchema.extend({
  id: z.string(),
  articleId: z.string().nullable(),
  baseRevision: z.int().nullable(),
  caret: z.object({ start: z.int().min(0), end: z.int().min(0) }),
  uploads: z.array(z.object({ id: z.string(), name: z.string(), picture: pictureSchema.nullable() })),
  publishKey: z.string(),
  unanswered: z.array(z.string()),
  published: z.boolean().default(false),
  updatedAt: z.int().min(0).max(8.64e15),
  stamp: z.object({ writer: z.string(), serial: z.int() }),
});

function encode(record: DraftText): string {
  return JSON.stringify({ format: FORMAT, ...record, tags: record.tags === "" ? [] : record.tags.split(",") });
}

export function encodeDraft({ draft, stamp }: StoredDraft): string {
  const record = { ...draft, stamp };
  return encode(record);
}

/** Undefined for a record that is damaged, or that a later release wrote. */
export function decodeDraft(stored: string | null): StoredDraft | undefined {
  const record = storedDraftSchema.safeParse(parseStored(stored)).data;
  if (!record) return undefined;
  const { format, stamp, ...draft } = record;
  return { draft, stamp };
}

export function encodeVersion(text: DraftText): string {
  return encode(textOf(text));
}

export function decodeVersion(stored: string | null): DraftText | undefined {
  const record = storedTextSchema.safeParse(parseStored(stored)).data;
  return record && textOf(record);
}
