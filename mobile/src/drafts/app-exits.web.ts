import type { ExitWatcher } from "./app-exits";

/** The web's store writes within the event's own task, so a save begun here ends before the page does. */
export function watchAppExits({ onExit, wouldLoseText }: ExitWatcher): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal };
  function beforeUnload(event: BeforeUnloadEvent): void {
    onExit();
    if (wouldLoseText()) event.preventDefault();
  }
  document.addEventListener("visibilitychange", onExit, options);
  window.addEventListener("pagehide", onExit, options);
  window.addEventListener("blur", onExit, options);
  window.addEventListener("beforeunload", beforeUnload, options);
  return () => watching.abort();
}
