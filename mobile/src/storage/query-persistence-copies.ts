import AsyncStorage from "@react-native-async-storage/async-storage";
import * as z from "zod";

import { keysStartingWith, parseStored, removeKeys } from "./device-store";
import { QUERY_KEYS } from "./device-store-keys";

/** About 2 MB of Cyrillic, a third of what Android gives the whole app. */
const TOTAL_CHARACTERS = 1_000_000;
const COPY_CHARACTERS = TOTAL_CHARACTERS / 4;
const COPIES = 150;

/** Raise this when an answer of the server changes shape: older copies are then dropped at start. */
const FORMAT = 1;

const copySchema = z.object({
  format: z.literal(FORMAT),
  queryKey: z.array(z.unknown()).readonly(),
  updatedAt: z.number(),
  data: z.unknown(),
});
export type QueryCopy = Omit<z.infer<typeof copySchema>, "format">;

/** The stored copies by query hash, oldest first. */
const copies = new Map<string, string>();
let writes = Promise.resolve();

/** A copy can be fetched again, so a failed write is no error, and it never takes room from anything else. */
function inOrder(write: () => Promise<void>): void {
  writes = writes.then(write).catch(() => undefined);
}

function parseCopy(stored: string | null): QueryCopy | undefined {
  return copySchema.safeParse(parseStored(stored)).data;
}

function dropOldestCopies(): void {
  let total = 0;
  for (const stored of copies.values()) total += stored.length;
  for (const [hash, stored] of copies) {
    if (total <= TOTAL_CHARACTERS && copies.size <= COPIES) return;
    total -= stored.length;
    dropCopy(hash);
  }
}

export function hasCopy(hash: string): boolean {
  return copies.has(hash);
}

export function readCopy(hash: string): QueryCopy | undefined {
  return hasCopy(hash) ? parseCopy(copies.get(hash) ?? null) : undefined;
}

export function dropCopy(hash: string): void {
  if (copies.delete(hash)) inOrder(() => AsyncStorage.removeItem(QUERY_KEYS + hash));
}

export function keepCopy(hash: string, copy: QueryCopy): void {
  const stored = JSON.stringify({ format: FORMAT, ...copy });
  if (stored.length > COPY_CHARACTERS) return dropCopy(hash);
  copies.delete(hash);
  copies.set(hash, stored);
  dropOldestCopies();
  inOrder(async () => {
    if (copies.get(hash) === stored) await AsyncStorage.setItem(QUERY_KEYS + hash, stored);
  });
}

export async function loadCopies(): Promise<QueryCopy[]> {
  await writes;
  const rows = await AsyncStorage.multiGet(await keysStartingWith(QUERY_KEYS));
  const found = rows.map(([key, stored]) => ({ key, stored, copy: parseCopy(stored) }));
  found.sort((one, other) => (one.copy?.updatedAt ?? 0) - (other.copy?.updatedAt ?? 0));
  copies.clear();
  for (const { key, stored, copy } of found) {
    if (stored && copy) copies.set(key.slice(QUERY_KEYS.length), stored);
    else inOrder(() => AsyncStorage.removeItem(key));
  }
  dropOldestCopies();
  return found.flatMap(({ copy }) => copy ?? []);
}

export function dropAllCopies(): Promise<void> {
  copies.clear();
  inOrder(async () => removeKeys(await keysStartingWith(QUERY_KEYS)));
  return writes;
}
