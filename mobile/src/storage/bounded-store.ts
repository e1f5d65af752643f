import AsyncStorage from "@react-native-async-storage/async-storage";
import type { AsyncStorage as PersisterStorage } from "@tanstack/query-persist-client-core";

import { keysStartingWith } from "./device-store";

/** About 2 MB of Cyrillic, a third of what Android gives the whole app. */
const TOTAL_CHARACTERS = 1_000_000;
const VALUE_CHARACTERS = TOTAL_CHARACTERS / 4;
const MOST_KEYS = 150;

/**
 * The part of the device's store under one prefix, for values that can be fetched again. So the oldest give way to new
 * ones, nothing else gives way to them, and a failure is no error.
 */
export class BoundedStore implements PersisterStorage {
  /** Oldest first. */
  private readonly sizes = new Map<string, number>();
  private closed = false;

  /** `writtenAt` tells the age of a value that an earlier run stored. */
  constructor(
    private readonly prefix: string,
    private readonly writtenAt: (value: string) => number,
  ) {}

  /** Nothing is written from now on. */
  close(): void {
    this.closed = true;
  }

  async entries(): Promise<[string, string][]> {
    const rows = await AsyncStorage.multiGet(await keysStartingWith(this.prefix));
    const found = rows.flatMap(([key, value]) => (value === null ? [] : [{ key, value, at: this.writtenAt(value) }]));
    for (const { key, value } of found.sort((one, other) => one.at - other.at)) this.sizes.set(key, value.length);
    return found.map(({ key, value }) => [key, value]);
  }

  async getItem(key: string): Promise<string | null> {
    return this.sizes.has(key) ? AsyncStorage.getItem(key) : null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.closed) return;
    if (value.length > VALUE_CHARACTERS) return this.removeItem(key);
    this.sizes.delete(key);
    this.sizes.set(key, value.length);
    this.dropOldest();
    await AsyncStorage.setItem(key, value).catch(() => this.removeItem(key));
  }

  async removeItem(key: string): Promise<void> {
    if (this.sizes.delete(key)) await AsyncStorage.removeItem(key).catch(() => undefined);
  }

  private dropOldest(): void {
    let total = [...this.sizes.values()].reduce((sum, size) => sum + size, 0);
    for (const [key, size] of this.sizes) {
      if (total <= TOTAL_CHARACTERS && this.sizes.size <= MOST_KEYS) return;
      total -= size;
      void this.removeItem(key);
    }
  }
}
