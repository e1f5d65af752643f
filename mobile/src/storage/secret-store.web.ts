import type { SecretStore } from "./secret-store";

// Browsers have no keychain. The content policy keeps foreign script away from this origin's storage.
export const secretStore: SecretStore = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  erase: async (key) => localStorage.removeItem(key),
  watch(key, onChange) {
    function onStorage(event: StorageEvent): void {
      if (event.key === key) onChange();
    }
    window.addEventListener("storage", onStorage);
    return () => window.removeEventListener("storage", onStorage);
  },
};
