import AsyncStorage from "@react-native-async-storage/async-storage";

import { leastValuableFirst, QUERY_KEYS, VERSION_KEYS, versionLabelOf } from "./device-store-keys";

/** Android accepts a larger value and then cannot read it back, which would make "Saved" a lie. */
const VALUE_BYTES = 1_900_000;

export type SaveProblem = "full" | "too_large" | "unavailable";

class ValueTooLarge extends Error {}

export function saveProblemOf(error: unknown): SaveProblem {
  if (error instanceof ValueTooLarge) return "too_large";
  // SQLite says "disk is full", iOS "No space left", and browsers name their quota.
  return /full|space|quota/i.test(String(error)) ? "full" : "unavailable";
}

function fitsOneKey(value: string): boolean {
  return value.length * 3 <= VALUE_BYTES || new TextEncoder().encode(value).length <= VALUE_BYTES;
}

export async function keysStartingWith(...prefixes: string[]): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** What may be given up for a writer's words, step by step. Drafts and unsent comments never are. */
async function expendableKeys(forKey: string): Promise<string[][]> {
  const cached = await keysStartingWith(QUERY_KEYS);
  const versions = (await keysStartingWith(VERSION_KEYS)).map(versionLabelOf).sort(leastValuableFirst);
  const forRoutine = forKey.startsWith(VERSION_KEYS) && versionLabelOf(forKey).reason === "routine";
  return [cached, ...versions.filter(({ reason }) => !forRoutine || reason === "routine").map(({ key }) => [key])];
}

/** Stores a value. When the store is full, the query cache gives way, and then earlier versions do. */
export async function writeMakingRoom(key: string, value: string): Promise<void> {
  if (!fitsOneKey(value)) throw new ValueTooLarge();
  let steps: string[][] | undefined;
  for (;;) {
    try {
      return await AsyncStorage.setItem(key, value);
    } catch (error) {
      if (saveProblemOf(error) !== "full") throw error;
      steps ??= await expendableKeys(key);
      const step = steps.shift();
      if (!step) throw error;
      await removeKeys(step);
    }
  }
}

/** Null for anything that is not JSON, which no schema of a stored record accepts. */
export function parseStored(stored: string | null): unknown {
  try {
    return JSON.parse(stored ?? "");
  } catch {
    return null;
  }
}
