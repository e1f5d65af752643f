/** A phone runs one copy of the app, so nobody else writes to its store. */
export function watchOtherWindows(_onWrite: (key: string | null) => void): () => void {
  return () => undefined;
}
