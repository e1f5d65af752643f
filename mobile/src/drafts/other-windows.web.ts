/** Reports each key that another tab writes or removes, and null when it clears them all. */
export function watchOtherWindows(onWrite: (key: string | null) => void): () => void {
  const report = (event: StorageEvent): void => onWrite(event.key);
  window.addEventListener("storage", report);
  return () => window.removeEventListener("storage", report);
}
