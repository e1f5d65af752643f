import AsyncStorage from "@react-native-async-storage/async-storage";

import { expendableKeys } from "./expendable-keys";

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

/** Stores a value. When the store is full, what matters less gives way. */
export async function writeMakingRoom(key: string, value: string): Promise<void> {
  if (!fitsOneKey(value)) throw new ValueTooLarge();
  let steps: string[][] | undefined;
  for (;;) {
    try {
      return await AsyncStorage.setItem(key, value);
    } catch (error) {
      if (saveProblemOf(error) !== "full") throw error;
      steps ??= expendableKeys(await AsyncStorage.getAllKeys(), key);
      const step = steps.shift();
      if (!step) throw error;
      await removeKeys(step);
    }
  }
}

/** Gives a value another key, also in a store that has no room for it twice. If that fails, it keeps the old one. */
export async function moveValue(from: string, to: string, value: string): Promise<void> {
  try {
    await AsyncStorage.setItem(to, value);
  } catch (error) {
    if (saveProblemOf(error) !== "full") throw error;
    const stored = await AsyncStorage.getItem(from);
    await AsyncStorage.removeItem(from);
    return writeMakingRoom(to, value).catch(async (stillFull: unknown) => {
      if (stored !== null) await AsyncStorage.setItem(from, stored);
      throw stillFull;
    });
  }
  await AsyncStorage.removeItem(from);
}

/** Null for anything that is not JSON, which no schema of a stored record accepts. */
export function parseStored(stored: string | null): unknown {
  try {
    return JSON.parse(stored ?? "");
  } catch {
    return null;
  }
}
