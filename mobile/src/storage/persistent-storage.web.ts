let asked = false;

/** Asks the browser not to clear this site's storage by itself. Once a visit, since Firefox asks the user in turn. */
export function askForPersistentStorage(): void {
  if (asked) return;
  asked = true;
  // Absent on a page that is served without TLS.
  navigator.storage?.persist?.().catch(() => undefined);
}
