import AsyncStorage from "@react-native-async-storage/async-storage";
import pLimit from "p-limit";
import { useSyncExternalStore } from "react";
import * as z from "zod";

import { observable, useObservable } from "@/utils/observable";

import { parseStored } from "./device-store";
import { READING_KEYS } from "./device-store-keys";

export const MOST_ARTICLES = 500;

/** The block at the top of the screen, the share of it that has scrolled past, and what finds it after an edit. */
const placeSchema = z.object({ block: z.int().min(0), depth: z.number(), marks: z.array(z.string()) });
export type ReadingPlace = z.infer<typeof placeSchema>;

/** Opened articles by their ids, the latest last. One that is not half read has no place. */
type Entries = Map<string, ReadingPlace | null>;
const storedSchema = z.array(z.tuple([z.string(), placeSchema.nullable()])).catch([]);

const oneAtATime = pLimit(1);

async function readEntries(key: string): Promise<Entries> {
  return new Map(storedSchema.parse(parseStored(await AsyncStorage.getItem(key))));
}

function withEntry(entries: Entries, id: string, place = entries.get(id) ?? null): Entries {
  return new Map([...[...entries].filter(([other]) => other !== id), [id, place] as const].slice(-MOST_ARTICLES));
}

/** What one account, or the guest, has opened on this device. A store that is full or fails only makes it forget. */
export class ReadingLog {
  readonly entries = observable<Entries>(new Map());
  private readonly key: string;

  constructor(owner: string) {
    this.key = READING_KEYS + owner;
  }

  async load(): Promise<ReadingLog> {
    await oneAtATime(() => readEntries(this.key)).then(this.entries.set, () => undefined);
    return this;
  }

  /** Without a place, the article keeps the one that it has. */
  record(articleId: string, place?: ReadingPlace | null): void {
    this.entries.set(withEntry(this.entries.get(), articleId, place));
    // Read anew, since another tab may have added to it.
    oneAtATime(async () => {
      const entries = withEntry(await readEntries(this.key), articleId, place);
      await AsyncStorage.setItem(this.key, JSON.stringify([...entries]));
    }).catch(() => undefined);
  }

  erase(): Promise<void> {
    return oneAtATime(() => AsyncStorage.removeItem(this.key));
  }
}

/** That of whoever uses the app. */
export const readingLog = observable(new ReadingLog("guest"));

export function useWasOpened(articleId: string): boolean {
  const { entries } = useObservable(readingLog);
  return useSyncExternalStore(entries.subscribe, () => entries.get().has(articleId));
}
