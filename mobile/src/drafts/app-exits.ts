import { AppState } from "react-native";

export interface ExitWatcher {
  /** The last moment at which the app is sure to be running. */
  onExit(): void;
  wouldLoseText(): boolean;
}

/** iOS reports "inactive" for its app switcher, from which an app is killed with no further event. */
export function watchAppExits({ onExit }: ExitWatcher): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "active") onExit();
  });
  return () => subscription.remove();
}
