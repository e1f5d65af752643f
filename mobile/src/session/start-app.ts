import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { sessionRefusal } from "@/api/http";
import { API_URL } from "@/config/server-address";
import { restoreLanguage } from "@/i18n";
import { accountCache } from "@/queries/account-cache";
import { editMe } from "@/queries/me";
import { currentSession, watchStoredSession } from "@/storage/session-store";
import { loadFonts } from "@/theme/font-files";

import { checkAskedDeletions, explainEndedSession } from "./delete-account";
import { endSession, rereadSession, restoreSession } from "./switch-session";

async function handleRefusal(): Promise<void> {
  const refusal = sessionRefusal.get();
  const session = currentSession.get();
  if (refusal?.code === "banned") editMe(accountCache.get().client, { bannedUntil: refusal.details.bannedUntil });
  if (refusal?.code === "unauthenticated" && session && (await endSession(session))) await explainEndedSession(session);
}

/** Follows the connection, the app's state, other tabs and the server's refusals, until the returned function is called. */
export function subscribeToEvents(): () => void {
  // NetInfo would otherwise ask Google whether we are online.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.status === 200,
  });
  const appState = AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
  const stops = [
    () => appState.remove(),
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
    ),
    onlineManager.subscribe((isOnline) => isOnline && void checkAskedDeletions()),
    focusManager.subscribe((isFocused) => isFocused && void checkAskedDeletions()),
    sessionRefusal.subscribe(() => void handleRefusal()),
    watchStoredSession(() => void rereadSession()),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Whatever cannot be restored has a default: a guest, English, the system's font. */
export async function restoreApp(): Promise<void> {
  await Promise.allSettled([restoreSession(), restoreLanguage(), loadFonts()]);
  void checkAskedDeletions();
}
