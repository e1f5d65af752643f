import * as SecureStore from "expo-secure-store";

export interface SecretStore {
  read: (key: string) => Promise<string | null>;
  write: (key: string, value: string) => Promise<void>;
  erase: (key: string) => Promise<void>;
  /** Calls back when another copy of the app, a browser tab, changes the key. */
  watch: (key: string, onChange: () => void) => () => void;
}

export const secretStore: SecretStore = {
  read: (key) => SecureStore.getItemAsync(key),
  write: (key, value) => SecureStore.setItemAsync(key, value),
  erase: (key) => SecureStore.deleteItemAsync(key),
  watch: () => () => undefined,
};
