import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { sessionRefusal } from "@/api/http";
import { queryClient } from "@/api/query-client";
import { API_URL } from "@/config/server-address";
import { editMe } from "@/hooks/use-me";
import { i18n, restoreLanguage } from "@/i18n";
import { persistQueries, restoreQueries } from "@/storage/query-persistence";
import { currentSession, readStoredSession, watchStoredSession } from "@/storage/session-store";
import { loadFonts } from "@/theme/font-files";
import { showToast } from "@/utils/toasts";

import { actAs, dropSession } from "./switch-session";

function heedRefusal(): void {
  const refusal = sessionRefusal.get();
  if (refusal?.code === "banned") editMe({ bannedUntil: refusal.details.bannedUntil });
  if (refusal?.code !== "unauthenticated") return;
  showToast({ tone: "warning", text: i18n.t("account.sessionEnded") });
  void dropSession();
}

/** Keeps the app in step with the device and the server, until the returned function is called. */
export function followSurroundings(): () => void {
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
    sessionRefusal.subscribe(heedRefusal),
    persistQueries(queryClient),
    watchStoredSession(() => void readStoredSession().then(actAs)),
  ];
  return () => stops.forEach((stop) => stop());
}

async function restoreAccount(): Promise<void> {
  currentSession.set(await readStoredSession());
  await restoreQueries(queryClient);
}

/** Whatever cannot be restored has a default: a guest, English, the system's font. */
export async function restoreApp(): Promise<void> {
  await Promise.allSettled([restoreAccount(), restoreLanguage(), loadFonts()]);
}
